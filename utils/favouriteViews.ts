import type { Favourite } from '@trundle/shared/api/favourites';
import { featuredSession } from '@trundle/shared/discovery';
import { distanceKm, type Point } from '@trundle/shared/distance';
import { formatDay, toMs } from '@trundle/shared/londonTime';
import { isListed, isOpen } from '@trundle/shared/trading';

export type RankedFavourite = ReturnType<typeof rankFavourites>[number];
export type TimetableEntry = ReturnType<typeof buildTimetable>[number];

/** The open ones, nearest first; then by who trades soonest; then those with no dates; then the closed down. */
export function rankFavourites(favourites: readonly Favourite[], from: Point, now: number) {
  const placed = favourites.map(favourite => {
    const session = featuredSession(favourite.sessions, now);
    const opensAt = !session
      ? Number.MAX_SAFE_INTEGER
      : isOpen(session, now)
        ? 0
        : toMs(session.startsAt);
    return { ...favourite, session, opensAt, distanceKm: session && distanceKm(from, session) };
  });
  return placed.sort(
    (a, b) =>
      Number(b.vendor.active) - Number(a.vendor.active) ||
      a.opensAt - b.opensAt ||
      (a.distanceKm ?? 0) - (b.distanceKm ?? 0) ||
      a.vendor.name.localeCompare(b.vendor.name),
  );
}

/** All listed sessions of `favourites`, sorted by start time and then by distance. */
export function buildTimetable(favourites: readonly Favourite[], from: Point, now: number) {
  return favourites
    .flatMap(({ vendor, sessions }) =>
      sessions
        .filter(session => isListed(session, now))
        .map(session => ({
          vendor,
          session,
          distanceKm: distanceKm(from, session),
          // A session that started before midnight and is still running is listed under today.
          day: formatDay(Math.max(toMs(session.startsAt), now), now),
        })),
    )
    .sort(
      (a, b) => toMs(a.session.startsAt) - toMs(b.session.startsAt) || a.distanceKm - b.distanceKm,
    )
    .map((entry, index, all) => ({ ...entry, isFirstOfDay: entry.day !== all[index - 1]?.day }));
}
