import { View } from 'react-native';
import { combineAllergens, type Allergen } from '@trundle/shared/allergens';
import type { AllergenCorrection, OrderLine } from '@trundle/shared/api/orders';
import { correctedAllergens } from '@trundle/shared/orderLines';
import AllergenTags from '../allergens/AllergenTags';
import Text from '../Text';

const TITLE = 'Allergens in this order';

interface Props {
  lines: OrderLine[];
  corrections?: AllergenCorrection[];
  avoided?: readonly Allergen[];
}

/** Sits under an order's lines, and brings its own rule. */
export default function OrderAllergens({ lines, corrections = [], avoided }: Props) {
  const info = combineAllergens(correctedAllergens({ lines, corrections }));
  return (
    <View role="group" aria-label={TITLE} className="gap-1.5 border-t border-rule py-3">
      <Text variant="label">{TITLE}</Text>
      <AllergenTags info={info} avoided={avoided} />
    </View>
  );
}
