import type { TradingSession } from '@trundle/shared/api/vendors';
import { formatTime, toMs } from '@trundle/shared/londonTime';
import { dayAndHours } from './sessionChoice';

/** `Until 14:30` once `session` has started, otherwise `Tomorrow 11:30–14:30`. */
export function formatSessionTime(session: TradingSession, now: number) {
  if (toMs(session.startsAt) <= now) return `Until ${formatTime(session.endsAt)}`;
  return dayAndHours(session, now);
}
