import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import Timer from 'lucide-react-native/icons/timer';
import type { IsoTime } from '@trundle/shared/api/common';
import type { Order } from '@trundle/shared/api/orders';
import { formatLondon, toMs } from '@trundle/shared/londonTime';
import Badge from '../../../components/Badge';
import OrderStatusBadge from '../../../components/orders/OrderStatusBadge';
import { useNow } from '../../../hooks/useNow';

const URGENT_THRESHOLD_MS = 3 * millisecondsInMinute;

function CountdownBadge({ expiresAt }: { expiresAt: IsoTime }) {
  const remainingMs = toMs(expiresAt) - useNow(1000);
  const isUrgent = remainingMs < URGENT_THRESHOLD_MS;
  const label =
    remainingMs > 0 ? `${formatLondon(remainingMs, 'm:ss')} to accept` : 'Too late to accept';
  return <Badge icon={Timer} label={label} tone={isUrgent ? 'chilli' : 'amber'} solid={isUrgent} />;
}

function DueBadge({ readyAt }: { readyAt: IsoTime }) {
  const minutes = Math.ceil((toMs(readyAt) - useNow()) / millisecondsInMinute);
  if (minutes > minutesInHour) return null;
  if (minutes > 0) return <Badge icon={Timer} label={`Due in ${minutes} min`} tone="bottle" />;
  return (
    <Badge
      icon={Timer}
      label={minutes < 0 ? `${-minutes} min late` : 'Due now'}
      tone="chilli"
      solid
    />
  );
}

/** The acceptance countdown while `placed`, the time until `readyAt` while `accepted`, else the status. */
export default function TicketTimer({ order: { status, expiresAt, readyAt } }: { order: Order }) {
  if (expiresAt) return <CountdownBadge expiresAt={expiresAt} />;
  return status === 'accepted' ? (
    <DueBadge readyAt={readyAt} />
  ) : (
    <OrderStatusBadge status={status} />
  );
}
