import { View } from 'react-native';
import { toMs } from '@trundle/shared/londonTime';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { listLines } from '../../components/orders/orderPhrases';
import Text from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useOrderAgain } from '../../hooks/useOrderAgain';
import { useAppSelector } from '../../hooks/useStore';
import { selectLiveOrders, selectUsual } from '../../store/keptOrders';
import { useOrderHistoryInfiniteQuery } from '../../store/orderApi';
import { selectPaymentStage } from '../../store/payment';
import { selectSignedIn } from '../../store/session';
import OrderCard from './OrderCard';
import PaymentCheckBanner from './PaymentCheckBanner';

/** What a returning customer most likely came for: the next order due, or the last one again. */
export default function UsualStrip() {
  const now = useNow();
  const live = useAppSelector(selectLiveOrders);
  const usual = useAppSelector(selectUsual);
  const signedIn = useAppSelector(selectSignedIn);
  const stage = useAppSelector(selectPaymentStage);
  const { orderAgain, busyOrderId } = useOrderAgain();
  // On a new phone, the usual comes from the account.
  useOrderHistoryInfiniteQuery(undefined, { skip: !signedIn || !!usual });

  if (stage === 'checking') return <PaymentCheckBanner />;
  const [next] = [...live].sort((a, b) => toMs(a.readyAt) - toMs(b.readyAt));
  if (next) return <OrderCard order={next} now={now} />;
  if (!usual) return null;
  return (
    <Card flush className="flex-row flex-wrap items-center gap-x-3 gap-y-2 px-4 py-3">
      <View accessible className="min-w-32 flex-1">
        <Text variant="tag" tone="bottle">
          Your usual
        </Text>
        <Text variant="strong" numberOfLines={2}>
          {listLines(usual.lines)}
        </Text>
        <Text variant="small" numberOfLines={1}>
          from {usual.vendor.name}
        </Text>
      </View>
      <Button
        label="Order again"
        size="small"
        busy={!!busyOrderId}
        onPress={() => orderAgain(usual.id)}
      />
    </Card>
  );
}
