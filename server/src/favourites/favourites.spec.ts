import { randomUUID } from 'node:crypto';
import { LIMITS } from '@trundle/shared/limits';
import { expect, test } from 'vitest';
import type { ApiClient } from '../../../test/support/api-client';
import { placeOrder } from '../../../test/support/customer';
import { addSession, setUpTrader, vendorInput } from '../../../test/support/trader';
import { useServer } from '../../test/harness';

const server = useServer();

const newStall = async () => setUpTrader(await server.signedIn());

const save = (client: ApiClient, id: string, body = {}) =>
  client.call('PUT /v1/favourites/:id', { id, body });

const list = async (client: ApiClient) => (await client.call('GET /v1/favourites')).favourites;

test('saving and removing are safe to repeat, and follow the account across devices', async () => {
  const { vendor, client: trader } = await newStall();
  const phone = await server.signedIn();
  const tablet = await server.signedIn(phone.profile.email);
  await Promise.all([phone, phone, tablet].map(device => save(device, vendor.id)));
  expect(await list(tablet)).toMatchObject([{ vendor: { id: vendor.id }, muted: false }]);
  expect((await trader.call('GET /v1/trader/vendor')).followerCount).toBe(1);

  for (const device of [tablet, phone])
    await device.call('DELETE /v1/favourites/:id', { id: vendor.id });
  expect(await list(phone)).toEqual([]);
});

test('saving again leaves a vendor muted', async () => {
  const [{ vendor }, fan] = [await newStall(), await server.signedIn()];
  await save(fan, vendor.id, { muted: true });
  expect((await save(fan, vendor.id)).muted).toBe(true);
  expect((await save(fan, vendor.id, { muted: false })).muted).toBe(false);
});

test("gives the week's sessions however far away, and keeps a vendor that has closed down", async () => {
  const [{ vendor, client, session }, fan] = [await newStall(), await server.signedIn()];
  const body = { placeLabel: 'The Mall', postcode: 'SW1A 1AA' };
  const london = await client.call('POST /v1/trader/pitches', { body });
  const inTwoDays = await addSession(client, london.id, 2 * 1440, 2 * 1440 + 120);
  await addSession(client, london.id, 9 * 1440, 9 * 1440 + 120);
  const { sessions } = await save(fan, vendor.id);
  expect(sessions.map(({ id }) => id)).toEqual([session.id, inTwoDays.id]);

  await client.call('PUT /v1/trader/vendor', { body: vendorInput({ active: false }) });
  expect(await list(fan)).toMatchObject([{ vendor: { active: false }, sessions: [] }]);
});

test('offers the latest completed order again, one placed as a guest included', async () => {
  const [stall, fan] = [await newStall(), server.client()];
  const orders = [];
  while (orders.length < 3) orders.push(await placeOrder(fan, stall));
  for (const { id } of orders.slice(0, 2))
    for (const to of ['accepted', 'ready', 'completed'] as const)
      await stall.client.call('POST /v1/trader/orders/:id/status', { id, body: { to } });
  expect((await save(await fan.signIn(), stall.vendor.id)).lastOrderId).toBe(orders[1].id);
  expect((await save(await server.signedIn(), stall.vendor.id)).lastOrderId).toBeNull();
});

test('refuses an unknown vendor', async () => {
  await expect(save(await server.signedIn(), randomUUID())).rejects.toMatchObject({ status: 404 });
});

test('holds its limit when the last places are taken at once', async () => {
  const [{ vendor }, fan] = [await newStall(), await server.signedIn()];
  const copies = await server.sql(
    `INSERT INTO vendors SELECT copy.* FROM vendors v, generate_series(1, $2) n, jsonb_populate_record(
       v, jsonb_build_object('id', md5(n::text)::uuid, 'owner_user_id', NULL)) copy
     WHERE v.id = $1 RETURNING id`,
    [vendor.id, LIMITS.favourites + 3],
  );
  const ids = copies.map(({ id }) => id);
  await server.sql('INSERT INTO favourites (user_id, vendor_id) SELECT $1, unnest($2::uuid[])', [
    fan.profile.id,
    ids.slice(4),
  ]);
  const outcomes = await Promise.all(
    ids.slice(0, 4).map(id => save(fan, id).catch(error => error)),
  );
  expect(outcomes.filter(({ code }) => code === 'conflict')).toHaveLength(3);
  expect(await list(fan)).toHaveLength(LIMITS.favourites);
});
