import type {
  NearbyQuery,
  VendorListing,
  VendorRoutes,
  VendorSummary,
} from '@trundle/shared/api/vendors';
import { compareListings, featuredSession, searchKey } from '@trundle/shared/discovery';
import { distanceKm } from '@trundle/shared/distance';
import { FIELDS } from '@trundle/shared/fields';
import { LIMITS } from '@trundle/shared/limits';
import { toIso } from '@trundle/shared/londonTime';
import { isListed, isOpen, readySlots } from '@trundle/shared/trading';
import { page } from './paging';
import { byId, clean } from './refusals';
import { isSlotFull } from './sales';
import {
  type Caller,
  type Handlers,
  now,
  sessionsOf,
  signedIn,
  type Stall,
  stallOf,
} from './world';

export function summaryOf({ vendor }: Stall): VendorSummary {
  const { phone, crossContact, autoAcceptAdvance, ...summary } = vendor;
  return summary;
}

export const listedSessions = (stall: Stall) =>
  sessionsOf(stall).filter(session => stall.vendor.active && isListed(session, now()));

function search(call: Caller & { query: NearbyQuery }): VendorListing[] {
  const { lat, lng, search: q, searchRadiusKm: radiusKm } = FIELDS;
  const query = clean(call.query, { lat, lng, q, radiusKm });
  const only = query.favourites ? signedIn(call).favourites : null;
  return call.world.stalls
    .filter(
      ({ vendor }) =>
        searchKey(vendor.name).includes(searchKey(query.q ?? '')) &&
        (!query.cuisine || vendor.cuisines.includes(query.cuisine)) &&
        (!query.delivers || vendor.deliveryEnabled) &&
        (!only || only.has(vendor.id)),
    )
    .flatMap(stall => {
      const near = listedSessions(stall).filter(
        each => distanceKm(query, each) <= (query.radiusKm ?? LIMITS.searchRadiusKm),
      );
      const session = featuredSession(near, now());
      if (!session) return [];
      return {
        ...summaryOf(stall),
        session,
        openNow: isOpen(session, now()),
        distanceKm: distanceKm(query, session),
      };
    })
    .sort(compareListings);
}

export const vendors: Handlers<VendorRoutes> = {
  'GET /v1/vendors'(call) {
    const { rows, nextCursor } = page(search(call), call.query.cursor);
    return { vendors: rows, nextCursor, now: now() };
  },
  'GET /v1/vendor-pins': call => ({
    pins: search(call)
      .slice(0, LIMITS.mapPins)
      .map(({ id, name, openNow, session }) => ({
        vendorId: id,
        sessionId: session.id,
        name,
        openNow,
        lat: session.lat,
        lng: session.lng,
      })),
  }),
  'GET /v1/vendors/:id'({ world, id }) {
    const stall = stallOf(world, id);
    return { vendor: stall.vendor, sessions: listedSessions(stall), now: now() };
  },
  'GET /v1/sessions/:id/slots'({ world, id }) {
    const session = byId(world.stalls.flatMap(sessionsOf), id);
    const stall = stallOf(world, session.vendorId);
    const slots = readySlots(stall.vendor, session, now());
    return {
      slots: slots.map(at => ({ at: toIso(at), full: isSlotFull(world, stall, id, at) })),
      now: now(),
    };
  },
};
