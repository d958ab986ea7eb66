import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { Pitch, Vendor } from './api/vendors';
import { distanceKm, type Point } from './distance';
import { LIMITS } from './limits';
import { londonInstant, shiftDay, toIso, toMs, type Instant } from './londonTime';

export interface Hours {
  startsAt: Instant;
  endsAt: Instant;
  acceptingOrders: boolean;
}

const SLOT_MS = LIMITS.slotMinutes * millisecondsInMinute;

/** Times in milliseconds since 1970. A search tests thousands of these, with no conversion. */
export interface HoursMs extends Hours {
  startsAt: number;
  endsAt: number;
}

export const toHoursMs = ({ startsAt, endsAt, acceptingOrders }: Hours): HoursMs => ({
  startsAt: toMs(startsAt),
  endsAt: toMs(endsAt),
  acceptingOrders,
});

export const isOpenMs = ({ acceptingOrders, startsAt, endsAt }: HoursMs, now: number) =>
  acceptingOrders && startsAt <= now && now < endsAt;

export const isOpen = (session: Hours, now: Instant) => isOpenMs(toHoursMs(session), toMs(now));

/** The latest end that a listed session may have. */
export const listingHorizon = (now: number) => now + LIMITS.daysAhead * millisecondsInDay;

/** Customers see, and can order for, sessions that end within the next 7 days. */
export const isListedMs = (endsAt: number, now: number) =>
  endsAt > now && endsAt <= listingHorizon(now);

export const isListed = (session: Pick<Hours, 'endsAt'>, now: Instant) =>
  isListedMs(toMs(session.endsAt), toMs(now));

/** A pause stops orders for the session under way, and leaves later ones open. */
export const isPaused = (
  { pausedUntil }: Pick<Vendor, 'pausedUntil'>,
  session: Hours,
  now: Instant,
) => pausedUntil !== null && Math.max(toMs(now), toMs(session.startsAt)) < toMs(pausedUntil);

/** Whether `readyAt` is a quarter hour inside the session, lapsed or not. */
export const isSessionSlot = (session: Hours, readyAt: Instant) =>
  toMs(readyAt) % SLOT_MS === 0 &&
  toMs(readyAt) >= toMs(session.startsAt) &&
  toMs(readyAt) <= toMs(session.endsAt);

/** The ready times on offer, in milliseconds. None means "Not taking orders now". */
export function readySlots(
  vendor: Pick<Vendor, 'active' | 'prepMinutes' | 'pausedUntil'>,
  session: Hours,
  now: Instant,
): number[] {
  if (
    !vendor.active ||
    !session.acceptingOrders ||
    !isListed(session, now) ||
    isPaused(vendor, session, now)
  )
    return [];
  const earliest = Math.max(
    toMs(session.startsAt),
    toMs(now) + vendor.prepMinutes * millisecondsInMinute,
  );
  const first = Math.ceil(earliest / SLOT_MS);
  const last = Math.floor(toMs(session.endsAt) / SLOT_MS);
  return Array.from(
    { length: Math.max(0, last - first + 1) },
    (_, index) => (first + index) * SLOT_MS,
  );
}

/** Delivery is measured from the pitch of the session ordered for. */
export const deliversTo = (
  vendor: Pick<Vendor, 'deliveryEnabled' | 'deliveryRadiusKm'>,
  pitch: Point,
  address: Point,
) => vendor.deliveryEnabled && distanceKm(pitch, address) <= vendor.deliveryRadiusKm;

export const pitchOf = ({ placeLabel, lat, lng }: Pitch): Pitch => ({ placeLabel, lat, lng });

export const samePitch = (a: Pitch, b: Pitch) =>
  a.placeLabel === b.placeLabel && a.lat === b.lat && a.lng === b.lng;

/** London clock times, `weeksLater` weeks on, as instants. An end at or before the start is on the next day. */
export function sessionSpan(
  hours: { day: string; startTime: string; endTime: string },
  weeksLater = 0,
) {
  const day = shiftDay(hours.day, weeksLater * 7);
  const endDay = hours.endTime > hours.startTime ? day : shiftDay(day, 1);
  return {
    startsAt: toIso(londonInstant(day, hours.startTime)),
    endsAt: toIso(londonInstant(endDay, hours.endTime)),
  };
}
