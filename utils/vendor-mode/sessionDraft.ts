import { addHours } from 'date-fns/addHours';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { subHours } from 'date-fns/subHours';
import type { NewSessions, OwnSession } from '@trundle/shared/api/trader';
import { LIMITS } from '@trundle/shared/limits';
import { formatTime, londonDay, londonInstant } from '@trundle/shared/londonTime';
import type { Hours } from '@trundle/shared/trading';

const DEFAULT_DURATION_HOURS = 3;
const DEFAULT_WEEK_COUNT = 12;

/** The session form's values. `pitchId` is empty when unselected, or when the pitch was removed. */
export interface SessionDraft extends NewSessions {
  repeats: boolean;
}

export const toSessionDraft = (session: Hours & Pick<OwnSession, 'pitchId'>): SessionDraft => ({
  pitchId: session.pitchId ?? '',
  day: londonDay(session.startsAt),
  startTime: formatTime(session.startsAt),
  endTime: formatTime(session.endsAt),
  acceptingOrders: session.acceptingOrders,
  repeats: false,
  weeks: DEFAULT_WEEK_COUNT,
});

/** Starts at the slot boundary before `now`, so that saving the defaults opens the vendor. */
export function createSessionDraft(now: number, pitchId: string | null): SessionDraft {
  const slotStart = roundToNearestMinutes(now, {
    nearestTo: LIMITS.slotMinutes,
    roundingMethod: 'floor',
  });
  // A time in autumn's repeated hour resolves to its second occurrence, which may be after `now`.
  const resolvesToFuture = londonInstant(londonDay(slotStart), formatTime(slotStart)) > now;
  return toSessionDraft({
    pitchId,
    startsAt: resolvesToFuture ? subHours(slotStart, 1) : slotStart,
    endsAt: addHours(slotStart, DEFAULT_DURATION_HOURS),
    acceptingOrders: true,
  });
}
