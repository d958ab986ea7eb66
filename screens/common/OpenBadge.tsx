import type { Vendor } from '@trundle/shared/api/vendors';
import { MESSAGES } from '@trundle/shared/messages';
import { isOpen, isPaused, type Hours } from '@trundle/shared/trading';
import Badge from '../../components/Badge';

interface Props {
  vendor: Pick<Vendor, 'active' | 'pausedUntil'>;
  /** The session being spoken of, if the vendor has one. */
  session: Hours | undefined;
  now: number;
}

export default function OpenBadge({ vendor, session, now }: Props) {
  if (!vendor.active) return <Badge label="Closed down" tone="chilli" />;
  if (!session) return <Badge label="No dates yet" />;
  if (isOpen(session, now))
    return isPaused(vendor, session, now) ? (
      <Badge label="Open, orders paused" tone="amber" />
    ) : (
      <Badge label="Open" tone="bottle" solid />
    );
  const underWay = isOpen({ ...session, acceptingOrders: true }, now);
  return <Badge label={underWay ? MESSAGES.notTakingOrders : 'Closed now'} />;
}
