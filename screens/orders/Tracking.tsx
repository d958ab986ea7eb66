import type { Order } from '@trundle/shared/api/orders';
import { isLive, mayMove } from '@trundle/shared/orderStatus';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import { useOrderAgain } from '../../hooks/useOrderAgain';
import type { ReactNode } from 'react';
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
  const cancellable = mayMove(order, 'cancelled', 'customer');
  const forRefund = { label: 'Cancel for a full refund', onPress: cancel, busy: cancelling };

  return (
    <Screen
      title={order.vendor.name}
      actions={!live && <Heart vendor={order.vendor} />}
      footer={
        !live && (
          <Button label="Order again" busy={!!busyOrderId} onPress={() => orderAgain(order)} />
        )
      }
    >
      {warning}
      <OrderNews order={order} cancel={cancellable ? forRefund : undefined} />
      <StatusTicket order={order} now={now} />
      <AllergyReceipt order={order} now={now} />
      {live && (
        <NotificationsBanner detail="This screen still updates, but we can't alert you when it's closed." />
      )}
      <Timeline order={order} now={now} />
      <OrderDetails order={order} now={now} />
      {cancellable && (
        <Button label="Cancel order" look="quietDanger" busy={cancelling} onPress={cancel} />
      )}
    </Screen>
  );
}
