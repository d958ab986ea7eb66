import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Checkout, CheckoutRoutes, OrderRequest } from '@trundle/shared/api/checkout';
import { FIELDS } from '@trundle/shared/fields';
import { REFERENCE_ALPHABET, REFERENCE_LENGTH } from '@trundle/shared/fields/codes';
import { LIMITS } from '@trundle/shared/limits';
import { toIso } from '@trundle/shared/londonTime';
import { itemsOf } from '@trundle/shared/menuRules';
import { checkOrder } from '@trundle/shared/orderCheck';
import { changesWhilePaying } from '@trundle/shared/orderRecheck';
import { placeAddress } from './places';
import { notify } from './push';
import { byId, clean, Refusal, refuse, refuseField } from './refusals';
import { askSwitch, isSlotFull, move, purchases, saleIn, wasPlaced } from './sales';
import {
  type Caller,
  type Handlers,
  now,
  type Sale,
  sessionsOf,
  stallOf,
  type World,
} from './world';

const newReference = () =>
  Array.from(
    { length: REFERENCE_LENGTH },
    () => REFERENCE_ALPHABET[randomInt(REFERENCE_ALPHABET.length)],
  ).join('');

async function startSale({ world, account, deviceId }: Caller, request: OrderRequest) {
  const session = byId(world.stalls.flatMap(sessionsOf), request.sessionId);
  const stall = stallOf(world, session.vendorId);
  const { vendor } = stall;
  const { customerName, phone, email, fulfilment, readyAt, note, allergy } = request;
  const address =
    fulfilment === 'delivery'
      ? placeAddress(request.address ?? refuseField('address', 'Enter an address'))
      : null;
  const checked = checkOrder(request, {
    vendor,
    session,
    items: itemsOf(stall.menu),
    destination: address,
    slotFull: isSlotFull(world, stall, session.id, readyAt),
    now: now(),
  });
  if ('refusal' in checked) throw new Refusal(checked.refusal);

  const sale: Sale = {
    stall,
    request,
    account,
    devices: [deviceId],
    changes: [],
    payment: {
      switchUrl: world.paymentSwitch.url,
      publishableKey: world.paymentSwitch.publishableKey,
      paymentId: randomBytes(15).toString('hex'),
      clientSecret: '',
      returnUrl: `${world.url}/v1/payments/return`,
    },
    order: {
      id: randomUUID(),
      publicRef: newReference(),
      vendor: { id: vendor.id, name: vendor.name, phone: vendor.phone, cuisines: vendor.cuisines },
      session,
      customerName,
      phone,
      email,
      fulfilment,
      address,
      readyAt,
      note,
      slotAt: readyAt,
      lines: checked.lines,
      ...checked.totals,
      allergy: allergy ? { allergens: allergy.allergens, details: allergy.details } : null,
      allergySeenAt: null,
      sessionMovedAt: null,
      corrections: [],
      status: 'pending_payment',
      timeline: [],
      expiresAt: toIso(Date.now() + LIMITS.minutesToPay * 60_000),
      money: 'none',
      cancelCause: null,
      rejectReason: null,
      createdAt: now(),
      updatedAt: now(),
    },
  };
  world.sales.unshift(sale);
  const payment = await askSwitch(world, '/payments', {
    payment_id: sale.payment.paymentId,
    amount: sale.order.totalPence,
    currency: 'GBP',
    capture_method: 'manual',
    return_url: sale.payment.returnUrl,
  });
  sale.payment.clientSecret = payment.client_secret;
  return sale;
}

function standing(sale: Sale): Checkout {
  const { order, payment, changes } = sale;
  if (wasPlaced(sale)) return { state: 'placed', order };
  if (order.status === 'pending_payment') return { state: 'unpaid', orderId: order.id, payment };
  if (order.cancelCause === 'changed') return { state: 'changed', changes };
  return { state: order.cancelCause === 'declined' ? 'declined' : 'abandoned' };
}

/** Simpler than the server in one way: portions are taken here, and never held or given back. */
async function place(world: World, sale: Sale) {
  const { order, stall } = sale;
  order.money = 'held';
  sale.changes = changesWhilePaying(
    { ...order, pitch: sale.request.pitch },
    { vendor: stall.vendor, items: itemsOf(stall.menu), slotFull: false, now: now() },
  );
  if (sale.changes.length > 0) return move(world, sale, 'cancelled', 'system', 'changed');

  for (const line of order.lines) {
    const item = byId(itemsOf(stall.menu), line.itemId);
    if (item.portionsLeft !== null) item.portionsLeft -= line.qty;
  }
  await move(world, sale, 'placed', 'system');
  const target = { screen: 'board', orderId: order.id } as const;
  notify(
    world,
    { account: stall.owner },
    { kind: 'new_order', title: 'New order', body: order.publicRef, target },
  );
  if (stall.vendor.autoAcceptAdvance && order.session.startsAt > now())
    await move(world, sale, 'accepted', 'system');
}

async function confirm(world: World, sale: Sale): Promise<Checkout> {
  const { status } = await askSwitch(world, `/payments/${sale.payment.paymentId}`);
  if (sale.order.status === 'pending_payment') {
    if (status === 'processing') return { state: 'processing', orderId: sale.order.id };
    if (status === 'failed') await move(world, sale, 'cancelled', 'system', 'declined');
    if (status === 'requires_capture') await place(world, sale);
  }
  return standing(sale);
}

const attempt = ({ world, deviceId }: Caller, key: string) =>
  world.sales.find(sale => sale.devices[0] === deviceId && sale.request.idempotencyKey === key);

export const checkout: Handlers<CheckoutRoutes> = {
  async 'POST /v1/orders'(call) {
    const { name: customerName, instant: readyAt, phone, email, note } = FIELDS;
    const request = clean(call.body, { customerName, readyAt, phone, email, note });
    const earlier = attempt(call, request.idempotencyKey);
    if (earlier && !isDeepStrictEqual(earlier.request, request))
      refuse('key_reused', 'That order was already sent');
    return standing(earlier ?? (await startSale(call, request)));
  },
  'POST /v1/orders/:id/confirm': call => confirm(call.world, saleIn(purchases(call), call.id)),
  async 'POST /v1/checkouts/:id/settle'(call) {
    const sale = attempt(call, call.id);
    if (sale) {
      const outcome = await confirm(call.world, sale);
      if (outcome.state !== 'unpaid') return outcome;
      await move(call.world, sale, 'cancelled', 'system', 'unpaid');
    }
    return { state: 'abandoned' };
  },
};
