import { formatHours } from '@trundle/shared/londonTime';
import { MESSAGES } from '@trundle/shared/messages';
import { isOpen } from '@trundle/shared/trading';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import type { TimetableEntry } from '../../utils/favouriteViews';
import { takesOrders } from '../../utils/sessionChoice';
import VendorRow from '../common/VendorRow';

interface Props {
  entry: TimetableEntry;
  now: number;
}

function OrderBadge({ entry: { vendor, session }, now }: Props) {
  if (!takesOrders(vendor, session, now)) return <Badge label={MESSAGES.notTakingOrders} />;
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
