import Bike from 'lucide-react-native/icons/bike';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { distanceKm, formatDistance } from '@trundle/shared/distance';
import { formatPence } from '@trundle/shared/money';
import Banner from '../../components/Banner';
import Fact from '../../components/Fact';
import type { Basket } from '../../store/basketRules';
import PositionPrompt from '../common/PositionPrompt';
import type { Delivery } from './useDelivery';

/** The result of checking the typed postcode against the delivery radius. */
export default function DeliveryStatus({
  basket,
  delivery,
}: {
  basket: Basket;
  delivery: Delivery;
}) {
  const { vendor, session } = basket;
  const { place, errorMessage, selectFulfilment } = delivery;
  if (errorMessage) {
    const action = { label: 'Collect instead', onPress: () => selectFulfilment('collection') };
    return (
      <Banner tone="amber" title="Delivery isn't available" detail={errorMessage} action={action} />
    );
  }
  if (place.unknown) return <PositionPrompt {...place} />;

  const fee = vendor.deliveryFeePence > 0 ? formatPence(vendor.deliveryFeePence) : 'free';
  if (!place.point) {
    if (place.isChecking) return <Fact icon={Bike}>Checking your postcode…</Fact>;
    if (place.hasLookupFailed) {
      return (
        <Fact icon={CloudAlert} tone="amber">
          We couldn't check your postcode. We'll check it when you pay.
        </Fact>
      );
    }
    return (
      <Fact icon={Bike}>
        Delivery is {fee}, up to {formatDistance(vendor.deliveryRadiusKm)} from {session.placeLabel}
        .
      </Fact>
    );
  }
  return (
    <Fact icon={CircleCheck} tone="bottle">
      {formatDistance(distanceKm(session, place.point))} from {session.placeLabel}. Delivery is{' '}
      {fee}.
    </Fact>
  );
}
