import { randomUUID } from 'node:crypto';
import type { Checkout, OrderRequest } from '@trundle/shared/api/checkout';
import type { MenuItem } from '@trundle/shared/api/menu';
import type { TradingSession, Vendor } from '@trundle/shared/api/vendors';
import { toIso } from '@trundle/shared/londonTime';
import { totalsOf } from '@trundle/shared/money';
import { buildLine } from '@trundle/shared/orderLines';
import { pitchOf, readySlots } from '@trundle/shared/trading';
import { payByCard } from '../stand-ins/switch';
import { uniqueEmail, type ApiClient } from './api-client';

interface Stall {
  vendor: Vendor;
  session: TradingSession;
  items: MenuItem[];
}

/** What the app would send: by default, one of the first item for collection. */
export function orderRequest(stall: Stall, given: Partial<OrderRequest> = {}): OrderRequest {
  const { vendor, session, items } = stall;
  const { lines = [buildLine(items[0]!, [], 1)], fulfilment = 'collection' } = given;
  const { deliveryFeePence, totalPence } = totalsOf(lines, fulfilment, vendor.deliveryFeePence);
  return {
    idempotencyKey: randomUUID(),
    sessionId: session.id,
    pitch: pitchOf(session),
    lines,
    fulfilment,
    // The earliest slot could lapse while a test runs.
    readyAt: given.readyAt ?? toIso(readySlots(vendor, session, Date.now())[1]!),
    note: '',
    customerName: 'Test Customer',
    phone: '07700 900123',
    email: uniqueEmail(),
    deliveryFeePence,
    totalPence,
    ...given,
  };
}

function inState<State extends Checkout['state']>(checkout: Checkout, state: State) {
  if (checkout.state !== state) throw new Error(`Not ${state}: ${JSON.stringify(checkout)}`);
  return checkout as Extract<Checkout, { state: State }>;
}

/** Creates an order and leaves it unpaid. */
export const startOrder = async (client: ApiClient, body: OrderRequest) =>
  inState(await client.call('POST /v1/orders', { body }), 'unpaid');

export async function placeOrder(client: ApiClient, stall: Stall, given?: Partial<OrderRequest>) {
  const { orderId: id, payment } = await startOrder(client, orderRequest(stall, given));
  await payByCard(payment);
  return inState(await client.call('POST /v1/orders/:id/confirm', { id }), 'placed').order;
}
