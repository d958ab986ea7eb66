import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { Order } from '@trundle/shared/api/orders';
import { formatTime } from '@trundle/shared/londonTime';
import { isLive, mayDelay } from '@trundle/shared/orderStatus';
import { movedTitle, movedWords } from '@trundle/shared/orderWords';
import Banner from '../../components/Banner';
import type { Action } from '../../components/Button';
import CorrectionAlert from './CorrectionAlert';

/** What has changed since the order was placed. The first change that allows it offers `cancel`. */
export default function OrderNews({ order, cancel }: { order: Order; cancel?: Action }) {
  const corrected = order.corrections.length > 0;
  const verb = order.fulfilment === 'delivery' ? 'leave' : 'be ready';
  return (
    <>
      {corrected && <CorrectionAlert order={order} cancel={cancel} />}
      {isLive(order.status) && !!order.sessionMovedAt && (
        <Banner
          tone="amber"
          icon={MapPin}
          title={movedTitle(order)}
          detail={movedWords(order)}
          action={corrected ? undefined : cancel}
        />
      )}
      {mayDelay(order.status) && order.readyAt !== order.slotAt && (
        <Banner
          tone="amber"
          icon={Clock}
          title="Running late"
          detail={`Your order will now ${verb} at ${formatTime(order.readyAt)}, not ${formatTime(order.slotAt)}.`}
        />
      )}
    </>
  );
}
