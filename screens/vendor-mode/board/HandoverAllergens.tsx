import { View } from 'react-native';
import { combineAllergens } from '@trundle/shared/allergens';
import type { Order } from '@trundle/shared/api/orders';
import { correctedAllergens } from '@trundle/shared/orderLines';
import AllergenTags from '../../../components/allergens/AllergenTags';
import Text from '../../../components/Text';

/** Allergens must be repeated at handover. A delivery shows them from `accepted`, for packing. */
export default function HandoverAllergens({ order }: { order: Order }) {
  const isPreparing = order.status === 'accepted';
  if (order.status === 'placed' || (isPreparing && order.fulfilment === 'collection')) return null;
  const title = isPreparing ? 'Send in writing with the food' : 'Tell them as you hand it over';
  return (
    <View
      role="group"
      aria-label={title}
      className="gap-1.5 rounded-field border-2 border-saffron p-3"
    >
      <Text variant="label">{title}</Text>
      <AllergenTags
        info={combineAllergens(correctedAllergens(order))}
        avoided={order.allergy?.allergens}
      />
    </View>
  );
}
