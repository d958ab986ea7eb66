import { UTCDateMini } from '@date-fns/utc/date/mini';
import { millisecondsInHour } from 'date-fns/constants';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { previousSunday } from 'date-fns/previousSunday';

/** An ISO 8601 string, milliseconds since 1970, or a Date. */
export type Instant = string | number | Date;

export const toMs = (instant: Instant) =>
  typeof instant === 'string' ? Date.parse(instant) : +instant;

export const toIso = (instant: Instant) => new Date(instant).toISOString();

/**
 * British Summer Time runs from 01:00 UTC on March's last Sunday to 01:00 UTC on October's.
 * The rule is stated here because Hermes lacks the Intl features that zone libraries need.
 */
function offsetMs(ms: number): number {
  const year = new Date(ms).getUTCFullYear();
  const lastSundayBefore = (month: number) => +previousSunday(new UTCDateMini(year, month, 1, 1));
  return ms >= lastSundayBefore(3) && ms < lastSundayBefore(10) ? millisecondsInHour : 0;
}

/** Formats with a date-fns pattern as a London clock reads, whatever the zone of this process. */
export function formatLondon(instant: Instant, pattern: string): string {
  const ms = toMs(instant);
  return format(new UTCDateMini(ms + offsetMs(ms)), pattern);
}

/** The London calendar day, as `2027-03-26`. */
export const londonDay = (instant: Instant) => formatLondon(instant, 'yyyy-MM-dd');

export const shiftDay = (day: string, days: number) =>
  format(addDays(new UTCDateMini(day), days), 'yyyy-MM-dd');

/**
 * The instant at which London clocks read `time` (`12:00`) on `day`. A time skipped in spring
 * lands an hour later; one repeated in autumn means its second occurrence.
 */
export function londonInstant(day: string, time: string): number {
  const asUtc = Date.parse(`${day}T${time}:00Z`);
  return asUtc - Math.min(offsetMs(asUtc), offsetMs(asUtc - millisecondsInHour));
}

export const formatTime = (instant: Instant) => formatLondon(instant, 'HH:mm');

export const formatDate = (instant: Instant) => formatLondon(instant, 'EEE d MMM');

/** `Today`, `Tomorrow` or `Fri 26 Mar`. */
export function formatDay(instant: Instant, now: Instant): string {
  const day = londonDay(instant);
  const today = londonDay(now);
  if (day === today) return 'Today';
  return day === shiftDay(today, 1) ? 'Tomorrow' : formatDate(instant);
}

export const formatHours = (span: { startsAt: Instant; endsAt: Instant }) =>
  `${formatTime(span.startsAt)}–${formatTime(span.endsAt)}`;
