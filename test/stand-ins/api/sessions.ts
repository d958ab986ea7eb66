import { randomUUID } from 'node:crypto';
import type { OwnSession, SessionInput, TraderRoutes } from '@trundle/shared/api/trader';
import type { TradingSession } from '@trundle/shared/api/vendors';
import { FIELDS } from '@trundle/shared/fields';
import { fitsMovedSession } from '@trundle/shared/orderRecheck';
import { samePitch, sessionSpan } from '@trundle/shared/trading';
import { page } from './paging';
import { byId, clean, found, refuse } from './refusals';
import { askFirst, cancelAll, live, ordersIn, salesAt, tellCustomer } from './sales';
import { type Handlers, now, ownStall, sessionsOf, type Stall, type World } from './world';

const HOURS = { day: FIELDS.day, startTime: FIELDS.clockTime, endTime: FIELDS.clockTime };

const dateOf = (stall: Stall, id: string) =>
  found(stall.dates.find(date => date.session.id === id));

const hoursOf = (input: SessionInput, weeksLater = 0) => ({
  ...sessionSpan(clean(input, HOURS), weeksLater),
  acceptingOrders: input.acceptingOrders,
});

function ownSession(world: World, stall: Stall, id: string): OwnSession {
  const { session, ...links } = dateOf(stall, id);
  const sales = salesAt(world, stall, [id]);
  const paid = ordersIn(sales).filter(order => order.money === 'paid');
  return {
    ...session,
    ...links,
    liveOrders: live(sales).length,
    completedOrders: paid.filter(order => order.status === 'completed').length,
    takingsPence: paid.reduce((sum, order) => sum + order.totalPence, 0),
  };
}

function refuseOverlap(stall: Stall, session: TradingSession) {
  const overlaps = (other: TradingSession) =>
    other.id !== session.id &&
    samePitch(other, session) &&
    other.startsAt < session.endsAt &&
    session.startsAt < other.endsAt;
  if (sessionsOf(stall).some(overlaps)) refuse('conflict', 'You already trade there at that time');
}

export const sessions = {
  'GET /v1/trader/sessions'(call) {
    const stall = ownStall(call);
    const past = call.query.when === 'past';
    const wanted = sessionsOf(stall).filter(({ endsAt }) =>
      past ? endsAt <= now() : endsAt > now(),
    );
    const { rows, nextCursor } = page(past ? wanted.reverse() : wanted, call.query.cursor);
    return {
      sessions: rows.map(({ id }) => ownSession(call.world, stall, id)),
      nextCursor,
      now: now(),
    };
  },
  'POST /v1/trader/sessions'(call) {
    const stall = ownStall(call);
    const { pitchId, weeks } = clean(call.body, { weeks: FIELDS.weeks });
    const seriesId = weeks > 1 ? randomUUID() : null;
    const added = Array.from({ length: weeks }, (_, week) => ({
      ...byId(stall.pitches, pitchId),
      ...hoursOf(call.body, week),
      id: randomUUID(),
      vendorId: stall.vendor.id,
    }));
    added.forEach(session => refuseOverlap(stall, session));
    stall.dates.push(...added.map(session => ({ session, pitchId, seriesId })));
    return { sessions: added.map(({ id }) => ownSession(call.world, stall, id)) };
  },
  async 'PUT /v1/trader/sessions/:id'(call) {
    const { world, id, body } = call;
    const stall = ownStall(call);
    const date = dateOf(stall, id);
    const next = {
      ...date.session,
      ...(body.pitchId && byId(stall.pitches, body.pitchId)),
      ...hoursOf(body),
      id,
    };
    refuseOverlap(stall, next);
    const { startsAt, endsAt } = date.session;
    const stays =
      samePitch(next, date.session) && next.startsAt <= startsAt && next.endsAt >= endsAt;
    const affected = stays ? [] : live(salesAt(world, stall, [id]));
    askFirst(affected, body.confirmed);

    Object.assign(date.session, next);
    date.pitchId = body.pitchId ?? date.pitchId;
    const misfits = affected.filter(
      ({ order, request }) =>
        !fitsMovedSession({ ...order, pitch: request.pitch }, stall.vendor.deliveryRadiusKm),
    );
    await cancelAll(world, misfits, 'session_moved');
    for (const sale of live(affected)) {
      sale.order.sessionMovedAt = now();
      tellCustomer(world, sale, 'session_moved', 'The pitch or hours have changed');
    }
    return ownSession(world, stall, id);
  },
  async 'POST /v1/trader/sessions/:id/cancel'(call) {
    const stall = ownStall(call);
    const { session, seriesId } = dateOf(stall, call.id);
    const series = stall.dates.filter(
      date => call.body.andLater && seriesId && date.seriesId === seriesId,
    );
    const later = series.filter(date => date.session.startsAt > session.startsAt);
    const ids = [call.id, ...later.map(date => date.session.id)];
    const sales = salesAt(call.world, stall, ids);
    askFirst(sales, call.body.confirmed);
    await cancelAll(call.world, sales, 'session_cancelled');
    stall.dates = stall.dates.filter(date => !ids.includes(date.session.id));
  },
} satisfies Partial<Handlers<TraderRoutes>>;
