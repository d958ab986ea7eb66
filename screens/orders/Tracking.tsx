import { useEffect, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import type { Order } from '@trundle/shared/api/orders';
import { isLive, mayMove } from '@trundle/shared/orderStatus';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import { useOrderAgain } from '../../hooks/useOrderAgain';
import Heart from '../common/Heart';
import NotificationsBanner from '../common/NotificationsBanner';
import AllergyReceipt from './AllergyReceipt';
import OrderDetails from './OrderDetails';
import OrderNews from './OrderNews';
import StatusTicket from './StatusTicket';
import Timeline from './Timeline';
import { useCancelOrder } from './useCancelOrder';

export default function Tracking({ order, warning }: { order: Order; warning: ReactNode }) {
  const now = useNow();
  const { cancel, cancelling } = useCancelOrder(order);
  const { orderAgain, busyOrderId } = useOrderAgain();
  const live = isLive(order.status);
  const isCancellable = mayMove(order, 'cancelled', 'customer');
  const cancelAction = { label: 'Cancel for a full refund', onPress: cancel, busy: cancelling };

  // A correction, a moved session, a delay and the final status are all shown at the top.
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [order.corrections.length, order.sessionMovedAt, order.readyAt, live]);

  return (
    <Screen
      scrollRef={scrollRef}
      title={order.vendor.name}
      actions={!live && <Heart vendor={order.vendor} />}
      footer={
        !live && (
          <Button label="Order again" busy={!!busyOrderId} onPress={() => orderAgain(order)} />
        )
      }
    >
      {warning}
      <OrderNews order={order} cancel={isCancellable ? cancelAction : undefined} />
      <StatusTicket order={order} now={now} />
      <AllergyReceipt order={order} now={now} />
      {live && (
        <NotificationsBanner detail="This screen still updates, but we can't alert you when it's closed." />
      )}
      <Timeline order={order} now={now} />
      <OrderDetails order={order} now={now} />
      {isCancellable && (
        <Button label="Cancel order" look="quietDanger" busy={cancelling} onPress={cancel} />
      )}
    </Screen>
  );
}
