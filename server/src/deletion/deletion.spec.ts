import type { StatusMove } from '@trundle/shared/api/board';
import type { OrderRequest } from '@trundle/shared/api/checkout';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startGorush } from '../../../test/stand-ins/gorush';
import { uniqueEmail, type ApiClient } from '../../../test/support/api-client';
import { orderRequest, placeOrder, startOrder } from '../../../test/support/customer';
import { addSession, setUpTrader } from '../../../test/support/trader';
import { dumpDatabase } from '../../test/database-dump';
import { useServer } from '../../test/harness';
import { sha256 } from '../common/hashing';

const gorush = await startGorush();
afterAll(() => gorush.stop());

const server = useServer({ GORUSH_URL: gorush.url, GORUSH_TOPIC: 'uk.trundle.app' });

const newStall = async () =>
  setUpTrader(await server.signedIn(), { vendor: { deliveryEnabled: true } });

const erase = (client: ApiClient, confirmed?: boolean) =>
  client.call('POST /v1/deletion', { body: { confirmed } });

async function move(trader: ApiClient, id: string, ...steps: StatusMove['to'][]) {
  for (const to of steps)
    await trader.call('POST /v1/trader/orders/:id/status', { id, body: { to, allergySeen: true } });
}

const details = (email: string): Partial<OrderRequest> => ({
  email,
  customerName: 'Erasable Sample',
  phone: '07700 900777',
  note: 'Ring the green bell',
  fulfilment: 'delivery',
  address: { line1: '7 Vanishing Row', town: 'Manchester', postcode: 'M2 5DB' },
  allergy: { allergens: ['lupin'], details: 'Carries adrenaline', consent: true },
});

/** Which of these appear anywhere in the database, jobs and queued messages included. */
async function found(traces: string[]) {
  const dump = await dumpDatabase(server);
  expect(Object.keys(dump)).toEqual(expect.arrayContaining(['pgboss.job', 'public.rate_limits']));
  return traces.filter(trace => JSON.stringify(dump).includes(trace));
}

test.each(['account', 'guest'])('leaves no trace of the %s in any table', async kind => {
  const [stall, email, phone] = [await newStall(), uniqueEmail(), server.client()];
  const token = sha256(email + 'token');
  const traces = ['Erasable', '900777', 'green bell', 'Vanishing', 'M2 5DB', 'lupin', 'adrenaline'];
  await phone.call('PUT /v1/push/token', { body: { token } });
  if (kind === 'account') {
    const [{ profile }, tablet] = [await phone.signIn(email), await server.signedIn(email)];
    const { customerName: name, address: defaultAddress } = details(email);
    await phone.call('PATCH /v1/profile', { body: { name, defaultAddress, nearbyAlerts: true } });
    await phone.call('PUT /v1/favourites/:id', { id: stall.vendor.id, body: {} });
    const body = { placeLabel: 'The Quay', postcode: 'M3 4FP' };
    const pitch = await stall.client.call('POST /v1/trader/pitches', { body });
    await addSession(stall.client, pitch.id, -5, 120);
    await server.drain();
    expect((await tablet.call('GET /v1/push/messages')).messages[0].kind).toBe('nearby');
    traces.push(profile.id, sha256(tablet.deviceId));
  }

  // With the mail server away, jobs about this person stay queued.
  await server.inbox.stop();
  onTestFinished(server.inbox.start);
  const past = await placeOrder(phone, stall, details(email));
  await move(stall.client, past.id, 'accepted', 'out_for_delivery', 'completed');
  await placeOrder(phone, stall, details(email));
  await startOrder(phone, orderRequest(stall, details(email)));
  traces.push(email, token, sha256(phone.deviceId), String(past.address!.lng));
  await server.drain();
  expect(await found(traces)).toEqual(traces);

  await erase(phone, true);
  expect(await found(traces)).toEqual([]);

  await server.drain();
  await server.inbox.start();
  const since = server.inbox.mails.length;
  await server.advance(5 * 60_000);
  expect(await found(traces)).toEqual([]);
  expect(server.inbox.mails.slice(since).map(mail => mail.to)).not.toContain(email);
  const { orders } = await stall.client.call('GET /v1/trader/sessions/:id/orders', {
    id: stall.session.id,
    query: {},
  });
  const blank = { customerName: '', phone: '', email: '', address: null, lines: past.lines };
  expect(orders.sort((a, b) => a.status.localeCompare(b.status))).toMatchObject([
    { ...blank, status: 'cancelled', money: 'returned' },
    { ...blank, status: 'completed', money: 'paid' },
  ]);
});

test('signs every device out, and the next sign-in starts an empty profile', async () => {
  const phone = await server.signedIn();
  const { id, email } = await phone.call('PATCH /v1/profile', { body: { name: 'Sample' } });
  const tablet = await server.signedIn(email);
  await erase(phone);
  for (const device of [phone, tablet])
    await expect(device.call('GET /v1/profile')).rejects.toMatchObject({ status: 401 });
  const { profile } = await server.signedIn(email);
  expect(profile.name).toBe('');
  expect(profile.id).not.toBe(id);
});

test('asks before cancelling an order, and waits for one that is being made', async () => {
  const [stall, guest] = [await newStall(), server.client()];
  const { id } = await placeOrder(guest, stall);
  const preview = () => guest.call('GET /v1/deletion');
  expect(await preview()).toEqual({ ordersToCancel: 1, ordersInProgress: 0, vendor: null });
  await expect(erase(guest)).rejects.toMatchObject({ code: 'has_live_orders', liveOrders: 1 });

  await move(stall.client, id, 'accepted');
  expect(await preview()).toMatchObject({ ordersToCancel: 0, ordersInProgress: 1 });
  await expect(erase(guest, true)).rejects.toMatchObject({ code: 'conflict' });
  expect((await guest.call('GET /v1/orders/:id', { id })).customerName).toBe('Test Customer');
});

test("closes an owner's vendor down and refunds its customers", async () => {
  const [stall, guest] = [await newStall(), server.client()];
  const { client: trader, vendor } = stall;
  const { id } = await placeOrder(guest, stall);
  await move(trader, id, 'accepted');
  const preview = await trader.call('GET /v1/deletion');
  expect(preview.vendor).toEqual({ name: vendor.name, liveOrders: 1 });
  await expect(erase(trader)).rejects.toMatchObject({ code: 'has_live_orders' });

  await erase(trader, true);
  await server.drain();
  expect(await guest.call('GET /v1/orders/:id', { id })).toMatchObject({
    cancelCause: 'vendor_closed',
    money: 'returned',
    customerName: 'Test Customer',
    vendor: { phone: '' },
  });
  expect(await found([trader.profile.id, trader.profile.email, sha256(trader.deviceId)])).toEqual(
    [],
  );
});

test("a guest on a shared phone cannot erase an account's orders", async () => {
  const [stall, phone] = [await newStall(), await server.signedIn()];
  const order = await placeOrder(phone, stall);
  await phone.signOut();
  await erase(phone, true);
  await phone.signIn(phone.profile.email);
  const { orders } = await phone.call('GET /v1/orders');
  expect(orders).toMatchObject([{ id: order.id, status: 'placed', email: order.email }]);
});
