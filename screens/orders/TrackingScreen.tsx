import { useIsFocused } from '@react-navigation/native';
import Banner from '../../components/Banner';
import Pending from '../../components/Pending';
import Screen from '../../components/Screen';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectOnline } from '../../store/connection';
import { selectLiveOrders } from '../../store/keptOrders';
import { useOrderQuery } from '../../store/orderApi';
import OfflineBanner from '../common/OfflineBanner';
import { pollWhile } from './pollWhile';
import Tracking from './Tracking';

const STALE_MESSAGE = "This may be out of date. We'll keep trying.";

export default function TrackingScreen({ route }: ScreenProps<'Tracking'>) {
  const id = route.params.orderId;
  const online = useAppSelector(selectOnline);
  const query = useOrderQuery({ id }, pollWhile(useIsFocused()));
  const kept = useAppSelector(selectLiveOrders).find(each => each.id === id);

  const order = kept ?? query.currentData;
  if (!order)
    return (
      <Screen title="Your order">
        <Pending what="your order" query={query} />
      </Screen>
    );
  const warning =
    online && query.error ? (
      <Banner tone="amber" title="Not updating" detail={STALE_MESSAGE} />
    ) : (
      <OfflineBanner detail={STALE_MESSAGE} />
    );
  return <Tracking key={id} order={order} warning={warning} />;
}
