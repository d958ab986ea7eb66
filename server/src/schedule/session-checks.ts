import type { SessionInput } from '@trundle/shared/api/trader';
import type { Pitch } from '@trundle/shared/api/vendors';
import { formatDate, formatHours } from '@trundle/shared/londonTime';
import { samePitch, sessionSpan } from '@trundle/shared/trading';
import { ApiError, invalidField } from '../common/api-error';

interface Span {
  startsAt: Date;
  endsAt: Date;
}

export function spanOf(input: SessionInput, weeksLater = 0): Span {
  const { startsAt, endsAt } = sessionSpan(input, weeksLater);
  if (endsAt <= startsAt)
    throw invalidField(
      'startTime',
      `The clocks go forward on ${formatDate(startsAt)} and skip that time`,
    );
  return { startsAt: new Date(startsAt), endsAt: new Date(endsAt) };
}

export function requireUnfinished({ endsAt }: Span): void {
  if (endsAt <= new Date())
    throw invalidField('endTime', 'That time has passed. Pick a later day or time.');
}

/** Two pitches may trade at once, since a vendor can have two vans. */
export function requireNoOverlap(session: Pitch & Span, others: (Pitch & Span)[]): void {
  const clash = others.find(
    other =>
      samePitch(other, session) &&
      other.startsAt < session.endsAt &&
      session.startsAt < other.endsAt,
  );
  if (clash) {
    const when = `${formatDate(clash.startsAt)}, ${formatHours(clash)}`;
    throw new ApiError('conflict', `You already have a session at ${clash.placeLabel} on ${when}`);
  }
}

/** Longer hours at the same pitch change nothing for those who have ordered. */
export const affectsOrders = (before: Pitch & Span, after: Pitch & Span) =>
  !samePitch(before, after) || after.startsAt > before.startsAt || after.endsAt < before.endsAt;
