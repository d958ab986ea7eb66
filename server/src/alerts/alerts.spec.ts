import type { ProfileEdit } from '@trundle/shared/api/account';
import { KM_PER_DEGREE_LAT } from '@trundle/shared/distance';
import { formatTime } from '@trundle/shared/londonTime';
import { beforeAll, expect, test } from 'vitest';
import type { ApiClient } from '../../../test/support/api-client';
import { listenForPushes } from '../../../test/support/push-listener';
import { addSession, hoursFromNow, setUpTrader, vendorInput } from '../../../test/support/trader';
import { useServer } from '../../test/harness';

const server = useServer();

const HOME = { line1: '1 Sample Street', town: 'Manchester', postcode: 'M1 1AE' };
const MINUTE = 60_000;

type Stall = Awaited<ReturnType<typeof setUpTrader>>;

beforeAll(() => server.setClock(`${new Date().getFullYear() + 1}-06-04T09:00:00Z`));

async function pitchAt(km: number, placeLabel = 'Market Square') {
  const home = await server.client().call('GET /v1/geocode', { query: { q: HOME.postcode } });
  return {
    placeLabel,
    postcode: undefined,
    position: { lat: home.lat + km / KM_PER_DEGREE_LAT, lng: home.lng },
  };
}

const openingInAnHour = async (km = 3) =>
  setUpTrader(await server.signedIn(), { pitch: await pitchAt(km), hours: [60, 180], items: [] });

async function follower({ vendor }: Stall, profile: ProfileEdit = {}, muted = false) {
  const client = await server.signedIn();
  const body = { defaultAddress: HOME, nearbyAlerts: true, alertRadiusKm: 5, ...profile };
  await client.call('PATCH /v1/profile', { body });
  await client.call('PUT /v1/favourites/:id', { id: vendor.id, body: { muted } });
  return client;
}

const alertsOf = async (client: ApiClient) => (await client.call('GET /v1/push/messages')).messages;

const editSession = ({ client, session }: Stall, from: number, to: number, pitchId?: string) =>
  client.call('PUT /v1/trader/sessions/:id', {
    id: session.id,
    body: { ...hoursFromNow(from, to), pitchId },
  });

const cancelSession = ({ client, session }: Stall) =>
  client.call('POST /v1/trader/sessions/:id/cancel', { id: session.id, body: {} });

test('at the start, names the vendor, pitch, distance and closing time', async () => {
  const stall = await openingInAnHour();
  const fan = await follower(stall);
  const stream = await listenForPushes(fan);
  await server.advance(55 * MINUTE);
  expect(await alertsOf(fan)).toEqual([]);
  await server.advance(5 * MINUTE);
  await expect
    .poll(() => stream.messages)
    .toMatchObject([
      {
        kind: 'nearby',
        title: 'Taco Trike is nearby',
        body: `At Market Square, 3.0 km away, until ${formatTime(stall.session.endsAt)}.`,
        target: { screen: 'vendor', vendorId: stall.vendor.id, sessionId: stall.session.id },
      },
    ]);
});

test('leaves out those who are too far, have alerts off, or muted the vendor', async () => {
  const stall = await openingInAnHour();
  const fans = [
    await follower(stall, { alertRadiusKm: 4 }),
    await follower(stall, { alertRadiusKm: 2 }),
    await follower(stall, { nearbyAlerts: false }),
    await follower(stall, {}, true),
  ];
  await server.advance(60 * MINUTE);
  expect((await Promise.all(fans.map(alertsOf))).map(({ length }) => length)).toEqual([1, 0, 0, 0]);
});

test('a follower a hair from the meridian does not upset the arithmetic', async () => {
  const pitch = { postcode: undefined, position: { lat: 51.48, lng: 0 } };
  const stall = await setUpTrader(await server.signedIn(), { pitch, hours: [60, 180], items: [] });
  const position = { lat: 51.48, lng: 1e-300 };
  const fan = await follower(stall, { defaultAddress: { ...HOME, postcode: 'BT1 5GS', position } });
  await server.advance(60 * MINUTE);
  expect(await alertsOf(fan)).toHaveLength(1);
});

test('two servers checking at once tell each of 1,200 followers exactly once', async () => {
  const stall = await openingInAnHour();
  const { profile } = await follower(stall);
  await server.sql(
    `WITH crowd AS (
       INSERT INTO users (auth_subject, email, default_address, nearby_alerts)
       SELECT n, n || '@example.com', default_address, true
       FROM users, generate_series(2, 1200) n WHERE id = $1 RETURNING id)
     INSERT INTO favourites (user_id, vendor_id) SELECT id, $2 FROM crowd`,
    [profile.id, stall.vendor.id],
  );
  const second = await server.another();
  await server.advance(60 * MINUTE);
  const unfinished = () => server.sql('SELECT FROM alert_rounds WHERE after_user_id IS NOT NULL');
  await expect.poll(unfinished).toEqual([]);
  await second.stop();
  for (const table of ['alert_log', 'push_messages']) {
    const counts = `SELECT count(*), count(DISTINCT user_id) AS people FROM ${table} WHERE session_id = $1`;
    expect(await server.sql(counts, [stall.session.id])).toEqual([
      { count: '1200', people: '1200' },
    ]);
  }
});

test('is not repeated by a restart or an edit, but comes again for the next session', async () => {
  const stall = await openingInAnHour();
  const fan = await follower(stall);
  await server.advance(60 * MINUTE);
  const [first] = await alertsOf(fan);
  await fan.call('POST /v1/push/receipts', { body: { ids: [first.id] } });

  await editSession(stall, -30, 60);
  const restarted = await server.another();
  await server.drain();
  await restarted.stop();
  expect(await alertsOf(fan)).toEqual([]);

  await server.advance(120 * MINUTE);
  const alreadyStarted = await addSession(stall.client, stall.pitch.id, -20, 60);
  await server.drain();
  expect(await alertsOf(fan)).toMatchObject([{ target: { sessionId: alreadyStarted.id } }]);
});

test('a session that moves tells those now near, and sends nobody to the old pitch', async () => {
  const stall = await openingInAnHour(4);
  const [offline, closeBy] = [await follower(stall), await follower(stall, { alertRadiusKm: 2 })];
  const body = await pitchAt(1, 'The Quay');
  await server.advance(60 * MINUTE);
  await editSession(
    stall,
    0,
    120,
    (await stall.client.call('POST /v1/trader/pitches', { body })).id,
  );
  await server.drain();
  expect(await alertsOf(closeBy)).toMatchObject([
    { body: expect.stringContaining('The Quay, 1.0') },
  ]);
  expect(await alertsOf(offline)).toEqual([]);
});

test('none goes out for a session cancelled before its start', async () => {
  const stall = await openingInAnHour();
  const { profile } = await follower(stall);
  await cancelSession(stall);
  await server.advance(60 * MINUTE);
  expect(await server.sql('SELECT FROM alert_log WHERE user_id = $1', [profile.id])).toEqual([]);
});

test.each<[string, (stall: Stall) => Promise<unknown>]>([
  ['ends', () => server.advance(121 * MINUTE)],
  ['is cancelled', cancelSession],
  [
    'loses its vendor',
    ({ client }) => client.call('PUT /v1/trader/vendor', { body: vendorInput({ active: false }) }),
  ],
])('an alert still waiting is withdrawn when its session %s', async (_, happen) => {
  const stall = await openingInAnHour();
  const fan = await follower(stall);
  await server.advance(60 * MINUTE);
  expect(await alertsOf(fan)).toHaveLength(1);
  await happen(stall);
  expect(await alertsOf(fan)).toEqual([]);
});
