import type { TradingSession, Vendor, VendorSummary } from '@trundle/shared/api/vendors';
import { formatDay, formatHours, type Instant } from '@trundle/shared/londonTime';
import { readySlots } from '@trundle/shared/trading';

export const takesOrders = (vendor: VendorSummary, session: TradingSession, now: Instant) =>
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

/** `Tomorrow 12:00–14:00`. */
export const dayAndHours = (session: TradingSession, now: Instant) =>
  `${formatDay(session.startsAt, now)} ${formatHours(session)}`;
