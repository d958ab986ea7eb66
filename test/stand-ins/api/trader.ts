import { randomUUID } from 'node:crypto';
import type { OwnVendor, TraderRoutes } from '@trundle/shared/api/trader';
import { FIELDS } from '@trundle/shared/fields';
import { toIso } from '@trundle/shared/londonTime';
import { locate } from './places';
import { byId, clean } from './refusals';
import { askFirst, cancelAll, salesAt } from './sales';
import { sessions } from './sessions';
import { type Caller, type Handlers, ownStall, signedIn } from './world';

function ownVendor(caller: Caller): OwnVendor {
  const { vendor, ordersPerSlot } = ownStall(caller);
  const followers = [...caller.world.accounts.values()].filter(each =>
    each.favourites.has(vendor.id),
  );
  return { ...vendor, ordersPerSlot, followerCount: followers.length };
}

export const trader: Handlers<TraderRoutes> = {
  ...sessions,
  'GET /v1/trader/vendor': ownVendor,
  async 'PUT /v1/trader/vendor'(call) {
    const owner = signedIn(call);
    const { name, description, phone, crossContact, prepMinutes, deliveryRadiusKm, price } = FIELDS;
    const { confirmed, ...input } = clean(call.body, {
      name,
      description,
      phone,
      crossContact,
      prepMinutes,
      deliveryRadiusKm,
      deliveryFeePence: price,
      minOrderPence: price,
    });
    if (owner.profile.vendorId) {
      const stall = ownStall(call);
      const ended = input.active ? [] : salesAt(call.world, stall);
      askFirst(ended, confirmed);
      await cancelAll(call.world, ended, 'vendor_closed');
      Object.assign(stall.vendor, input);
    } else {
      const id = (owner.profile.vendorId = randomUUID());
      const vendor = { ...input, id, pausedUntil: null };
      const menu = { vendorId: id, sections: [], allergensConfirmedAt: null };
      call.world.stalls.push({ vendor, owner, menu, ordersPerSlot: null, pitches: [], dates: [] });
    }
    return ownVendor(call);
  },
  'PATCH /v1/trader/rush'(call) {
    const stall = ownStall(call);
    const { ordersPerSlot, pauseMinutes } = clean(call.body, {
      ordersPerSlot: FIELDS.ordersPerSlot,
      pauseMinutes: FIELDS.pauseMinutes,
    });
    if (ordersPerSlot !== undefined) stall.ordersPerSlot = ordersPerSlot;
    if (pauseMinutes !== undefined) {
      stall.vendor.pausedUntil = pauseMinutes ? toIso(Date.now() + pauseMinutes * 60_000) : null;
    }
    return ownVendor(call);
  },
  'GET /v1/trader/pitches': call => ({ pitches: ownStall(call).pitches }),
  'POST /v1/trader/pitches'(call) {
    const { pitches } = ownStall(call);
    const { placeLabel, postcode, position } = clean(call.body, {
      placeLabel: FIELDS.name,
      postcode: FIELDS.postcode,
    });
    const pitch = {
      id: randomUUID(),
      placeLabel,
      postcode: postcode ?? null,
      ...(position ?? locate(postcode)),
    };
    pitches.push(pitch);
    return pitch;
  },
  'DELETE /v1/trader/pitches/:id'(call) {
    const { pitches, dates } = ownStall(call);
    pitches.splice(pitches.indexOf(byId(pitches, call.id)), 1);
    for (const date of dates) if (date.pitchId === call.id) date.pitchId = null;
  },
};
