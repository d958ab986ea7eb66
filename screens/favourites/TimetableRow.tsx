import { formatHours } from '@trundle/shared/londonTime';
import { MESSAGES } from '@trundle/shared/messages';
import { isOpen, readySlots } from '@trundle/shared/trading';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import type { TimetableEntry } from '../../utils/favouriteViews';
import VendorRow from '../common/VendorRow';

interface Props {
  entry: TimetableEntry;
  now: number;
}

function OrderBadge({ entry: { vendor, session }, now }: Props) {
  if (readySlots(vendor, session, now).length === 0)
    return <Badge label={MESSAGES.notTakingOrders} />;
  const open = isOpen(session, now);
  return <Badge label={open ? 'Order now' : 'Order ahead'} tone="bottle" solid={open} />;
}

export default function TimetableRow({ entry, now }: Props) {
  return (
    <Card flush>
      <VendorRow
        vendor={entry.vendor}
        session={entry.session}
        distanceKm={entry.distanceKm}
        time={formatHours(entry.session)}
        badge={<OrderBadge entry={entry} now={now} />}
      />
    </Card>
  );
}
