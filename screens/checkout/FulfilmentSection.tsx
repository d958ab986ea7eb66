import Bike from 'lucide-react-native/icons/bike';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { memo, type Ref } from 'react';
import { View } from 'react-native';
import { pitchWords } from '@trundle/shared/orderWords';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Segmented from '../../components/Segmented';
import type { Basket } from '../../store/basketRules';
import type { CheckoutAnswers } from '../../store/checkoutDraft';
import AddressFields from '../common/AddressFields';
import DeliveryStatus from './DeliveryStatus';
import type { AnswersForm } from './useAnswers';
import type { Delivery } from './useDelivery';

const FULFILMENT_OPTIONS = [
  { value: 'collection', label: 'Collection', icon: ShoppingBag },
  { value: 'delivery', label: 'Delivery', icon: Bike },
] as const;

const MemoisedAddressFields = memo(AddressFields<CheckoutAnswers>);

interface Props {
  form: AnswersForm;
  basket: Basket;
  delivery: Delivery;
  /** Attached to the view around DeliveryStatus. */
  statusRef: Ref<View>;
}

export default function FulfilmentSection({ form, basket, delivery, statusRef }: Props) {
  const { name, deliveryEnabled } = basket.vendor;
  return (
    <View className="gap-3">
      {deliveryEnabled && (
        <Segmented
          label="Collection or delivery"
          options={FULFILMENT_OPTIONS}
          value={delivery.fulfilment}
          onChange={delivery.selectFulfilment}
        />
      )}
      {delivery.fulfilment === 'collection' ? (
        <RowGroup>
          <Row icon={MapPin} title={`Collect from ${name}`} detail={pitchWords(basket)} />
        </RowGroup>
      ) : (
        <>
          {deliveryEnabled && <MemoisedAddressFields form={form} />}
          <View ref={statusRef} collapsable={false}>
            <DeliveryStatus basket={basket} delivery={delivery} />
          </View>
        </>
      )}
    </View>
  );
}
