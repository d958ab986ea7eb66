import Bike from 'lucide-react-native/icons/bike';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { View } from 'react-native';
import { distanceKm, formatDistance } from '@trundle/shared/distance';
import { formatPence } from '@trundle/shared/money';
import { pitchWords } from '@trundle/shared/orderWords';
import Banner from '../../components/Banner';
import Fact from '../../components/Fact';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Segmented from '../../components/Segmented';
import type { Basket } from '../../store/basketRules';
import AddressFields from '../common/AddressFields';
import PositionPrompt from '../common/PositionPrompt';
import type { AnswersForm } from './useAnswers';
import type { Delivery } from './useDelivery';

const WAYS = [
  { value: 'collection', label: 'Collection', icon: ShoppingBag },
  { value: 'delivery', label: 'Delivery', icon: Bike },
] as const;

interface Props {
  form: AnswersForm;
  basket: Basket;
  delivery: Delivery;
}

function Reach({
  basket: { vendor, session },
  delivery: { place, problem, choose },
}: Omit<Props, 'form'>) {
  if (problem) {
    const action = { label: 'Collect instead', onPress: () => choose('collection') };
    return (
      <Banner tone="amber" title="Delivery isn't available" detail={problem} action={action} />
    );
  }
  if (place.unknown) return <PositionPrompt {...place} />;
  const fee = vendor.deliveryFeePence > 0 ? formatPence(vendor.deliveryFeePence) : 'free';
  return place.point ? (
    <Fact icon={CircleCheck} tone="bottle">
      {formatDistance(distanceKm(session, place.point))} from {session.placeLabel}. Delivery is{' '}
      {fee}.
    </Fact>
  ) : (
    <Fact icon={Bike}>
      Delivery is {fee}, up to {formatDistance(vendor.deliveryRadiusKm)} from {session.placeLabel}.
    </Fact>
  );
}

export default function FulfilmentSection({ form, basket, delivery }: Props) {
  const { fulfilment, choose } = delivery;
  const { name, deliveryEnabled } = basket.vendor;
  return (
    <View className="gap-3">
      {deliveryEnabled && (
        <Segmented
          label="Collection or delivery"
          options={WAYS}
          value={fulfilment}
          onChange={choose}
        />
      )}
      {fulfilment === 'collection' ? (
        <RowGroup>
          <Row icon={MapPin} title={`Collect from ${name}`} detail={pitchWords(basket)} />
        </RowGroup>
      ) : (
        <>
          {deliveryEnabled && <AddressFields control={form.control} />}
          <Reach basket={basket} delivery={delivery} />
        </>
      )}
    </View>
  );
}
