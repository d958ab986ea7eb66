import { expect, it } from 'vitest';
import { setUpTrader, vendorInput } from '../../../test/support/trader';
import { useServer } from '../../test/harness';

const server = useServer();
const save = (client, changes?) =>
  client.call('PUT /v1/trader/vendor', { body: vendorInput(changes) });

it('has no vendor until one is set up, and then only one however often Save is tapped', async () => {
  const client = await server.signedIn();
  await expect(client.call('GET /v1/trader/vendor')).rejects.toMatchObject({ status: 404 });
  await expect(server.client().call('GET /v1/trader/vendor')).rejects.toMatchObject({
    status: 401,
  });

  const saved = await Promise.all([save(client), save(client), save(client)]);
  const own = await client.call('GET /v1/trader/vendor');
  expect(own).toEqual({
    ...vendorInput(),
    id: own.id,
    pausedUntil: null,
    ordersPerSlot: null,
    followerCount: 0,
  });
  expect(saved).toEqual([own, own, own]);
});

it('shows an edit to customers, cleaned', async () => {
  const { client, vendor, session } = await setUpTrader(await server.signedIn());
  await save(client, { name: '  Bao   Bike ', phone: '07700 900123' });
  const detail = await server.client().call('GET /v1/vendors/:id', { id: vendor.id });
  expect(detail.vendor).toEqual({
    ...vendorInput({ name: 'Bao Bike', phone: '+447700900123' }),
    id: vendor.id,
    pausedUntil: null,
  });
  expect(detail.sessions.map(each => each.id)).toEqual([session.id]);
  const { vendors } = await client.call('GET /v1/vendors', {
    query: { lat: session.lat, lng: session.lng, q: 'bao' },
  });
  expect(vendors).toMatchObject([{ id: vendor.id }]);
});

it.each([
  ['name', ' '],
  ['phone', '123'],
  ['crossContact', ''],
  ['cuisines', []],
  ['cuisines', ['thai', 'pizza', 'greek', 'vegan']],
  ['deliveryRadiusKm', 16],
  ['minOrderPence', -1],
])('refuses %s of %j', async (field, value) => {
  await expect(save(await server.signedIn(), { [field]: value })).rejects.toMatchObject({
    status: 422,
    fields: { [field]: expect.any(String) },
  });
});

it('hides the sessions of a vendor who has closed down, until they reopen', async () => {
  const { client, vendor } = await setUpTrader(await server.signedIn());
  const detail = () => client.call('GET /v1/vendors/:id', { id: vendor.id });
  await save(client, { active: false });
  expect(await detail()).toMatchObject({ vendor: { active: false }, sessions: [] });
  await save(client);
  expect((await detail()).sessions).toHaveLength(1);
});

it('sets each rush control alone, and keeps both when the profile is saved', async () => {
  const client = await server.signedIn();
  await save(client);
  const rush = body => client.call('PATCH /v1/trader/rush', { body });
  expect(await rush({ ordersPerSlot: 4 })).toMatchObject({ ordersPerSlot: 4, pausedUntil: null });

  const before = Date.now();
  const { pausedUntil } = await rush({ pauseMinutes: 20 });
  const pausedAt = Date.parse(pausedUntil) - 20 * 60_000;
  expect(pausedAt).toSatisfy(at => at >= before && at <= Date.now());

  expect(await save(client)).toMatchObject({ ordersPerSlot: 4, pausedUntil });
  expect(await rush({ pauseMinutes: 0, ordersPerSlot: null })).toMatchObject({
    ordersPerSlot: null,
    pausedUntil: null,
  });
});
