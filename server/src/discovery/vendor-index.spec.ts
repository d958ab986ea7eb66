import { millisecondsInDay, minutesInDay } from 'date-fns/constants';
import { beforeAll, expect, test } from 'vitest';
import type { ApiClient } from '../../../test/support/api-client';
import { setUpTrader } from '../../../test/support/trader';
import { useServer } from '../../test/harness';
import { Database } from '../database/database.service';
import { toCursorParts } from './search-cursor';

const server = useServer();

type Trader = Awaited<ReturnType<typeof setUpTrader>>;

/** Searches on a second instance, which handles none of the edits. */
let guest: ApiClient;

beforeAll(async () => {
  guest = (await server.another()).client();
});

async function findPin({ vendor, pitch }: Trader) {
  const query = { lat: pitch.lat, lng: pitch.lng };
  const { pins } = await guest.call('GET /v1/vendor-pins', { query });
  return pins.find(pin => pin.vendorId === vendor.id);
}

async function createIndexedTrader() {
  const trader = await setUpTrader(await server.signedIn());
  expect(await findPin(trader)).toBeDefined();
  return trader;
}

test('the next search shows a renamed vendor', async () => {
  const trader = await createIndexedTrader();

  await trader.client.call('PUT /v1/trader/vendor', {
    body: { ...trader.vendor, name: 'Renamed' },
  });

  expect(await findPin(trader)).toMatchObject({ name: 'Renamed' });
});

test('the next search omits a vendor that has closed down', async () => {
  const trader = await createIndexedTrader();

  await trader.client.call('PUT /v1/trader/vendor', { body: { ...trader.vendor, active: false } });

  expect(await findPin(trader)).toBeUndefined();
});

test('the next search omits a cancelled session', async () => {
  const trader = await createIndexedTrader();

  const { id } = trader.session;
  await trader.client.call('POST /v1/trader/sessions/:id/cancel', { id, body: {} });

  expect(await findPin(trader)).toBeUndefined();
});

test('a change is loaded even if a newer transaction commits before it', async () => {
  const trader = await createIndexedTrader();

  await server.get(Database).transaction(async tx => {
    await tx.rows("UPDATE vendors SET name = 'Late Commit' WHERE id = $1", [trader.vendor.id]);
    await createIndexedTrader();
  });

  expect(await findPin(trader)).toMatchObject({ name: 'Late Commit' });
});

test('a distant session is listed once it is within 7 days, with no edit', async () => {
  const startMinutes = 10 * minutesInDay;
  const trader = await setUpTrader(await server.signedIn(), {
    hours: [startMinutes, startMinutes + 180],
  });
  expect(await findPin(trader)).toBeUndefined();

  await server.advance(4 * millisecondsInDay);

  expect(await findPin(trader)).toMatchObject({ sessionId: trader.session.id });
});

test('a cursor from before the time that the index covers is refused', async () => {
  const { vendor, pitch } = await createIndexedTrader();
  const sortKey = { id: vendor.id, openNow: true, distanceKm: 0, isIndependent: true };
  const cursorParts = toCursorParts(Date.now() - 2 * millisecondsInDay, sortKey);
  const cursor = Buffer.from(JSON.stringify(cursorParts)).toString('base64url');

  const search = guest.call('GET /v1/vendors', {
    query: { lat: pitch.lat, lng: pitch.lng, cursor },
  });

  await expect(search).rejects.toThrow('This list is out of date');
});
