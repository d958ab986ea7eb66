import type { TradingSession, Vendor } from '@trundle/shared/api/vendors';
import { formatTime, toMs } from '@trundle/shared/londonTime';
import { MESSAGES } from '@trundle/shared/messages';
import { isPaused } from '@trundle/shared/trading';
import Banner from '../../components/Banner';
import type { Offer } from '../../store/basketRules';
import { sessionToOrderFor, takesOrders } from '../../utils/sessionChoice';

function reason(vendor: Vendor, session: TradingSession | undefined, now: number) {
  if (!vendor.active) return `${vendor.name} has closed down.`;
  if (!session) return `${vendor.name} has no dates in the coming week.`;
  if (toMs(session.endsAt) <= now) return `They have finished at ${session.placeLabel}.`;
  if (!session.acceptingOrders) return `They aren't taking orders for ${session.placeLabel}.`;
  return vendor.pausedUntil && isPaused(vendor, session, now)
    ? `The kitchen is busy, and has paused orders until ${formatTime(vendor.pausedUntil)}.`
    : `It's too close to closing time at ${session.placeLabel}.`;
}

interface Props {
  offer: Pick<Offer, 'vendor' | 'sessions'>;
  session: TradingSession | undefined;
  now: number;
}

/** Nothing while the session takes orders. */
export default function NoOrdersBanner({ offer, session, now }: Props) {
  if (session && takesOrders(offer.vendor, session, now)) return null;
  const instead = sessionToOrderFor(offer, now) ? ' Pick another time below to order ahead.' : '';
  return (
    <Banner
      tone="amber"
      title={MESSAGES.notTakingOrders}
      detail={reason(offer.vendor, session, now) + instead}
    />
  );
}
