import type { TradingSession, Vendor } from '@trundle/shared/api/vendors';
import type { Instant } from '@trundle/shared/londonTime';
import { readySlots } from '@trundle/shared/trading';

export const takesOrders = (vendor: Vendor, session: TradingSession, now: Instant) =>
  readySlots(vendor, session, now).length > 0;

/** The earliest session that takes orders, from among the `preferred` if any of those does. */
export function sessionToOrderFor(
  { vendor, sessions }: { vendor: Vendor; sessions: readonly TradingSession[] },
  now: Instant,
  preferred: (session: TradingSession) => boolean = () => true,
): TradingSession | undefined {
  const open = sessions.filter(session => takesOrders(vendor, session, now));
  return open.find(preferred) ?? open[0];
}
