import { addHours } from 'date-fns/addHours';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import type { NewSessions, OwnSession } from '@trundle/shared/api/trader';
import { LIMITS } from '@trundle/shared/limits';
import { formatTime, londonDay } from '@trundle/shared/londonTime';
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
  const startsAt = roundToNearestMinutes(now, {
    nearestTo: LIMITS.slotMinutes,
    roundingMethod: 'floor',
  });
  return toSessionDraft({
    pitchId,
    startsAt,
    endsAt: addHours(startsAt, DEFAULT_DURATION_HOURS),
    acceptingOrders: true,
  });
}
