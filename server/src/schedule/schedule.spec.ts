import { beforeEach, describe, expect, it } from 'vitest';
import { vendorInput } from '../../../test/support/trader';
import { useServer } from '../../test/harness';

const server = useServer();
const FRIDAY_LUNCH = {
  day: '2027-03-26',
  startTime: '12:00',
  endTime: '14:00',
  acceptingOrders: true,
};

beforeEach(() => server.setClock('2027-03-22T09:00:00Z'));

async function newTrader() {
  const client = await server.signedIn();
  const vendor = await client.call('PUT /v1/trader/vendor', { body: vendorInput() });
  const addPitch = body =>
    client.call('POST /v1/trader/pitches', { body: { placeLabel: 'Market Square', ...body } });
  const pitch = await addPitch({ postcode: 'm11ae' });
  return {
    client,
    vendor,
    pitch,
    addPitch,
    add: async (changes = {}) => {
      const body = { ...FRIDAY_LUNCH, pitchId: pitch.id, weeks: 1, ...changes };
      return (await client.call('POST /v1/trader/sessions', { body })).sessions;
    },
    edit: ({ id }, changes) =>
      client.call('PUT /v1/trader/sessions/:id', { id, body: { ...FRIDAY_LUNCH, ...changes } }),
    cancel: ({ id }, body = {}) => client.call('POST /v1/trader/sessions/:id/cancel', { id, body }),
    list: (when = 'upcoming', cursor?) =>
      client.call('GET /v1/trader/sessions', { query: { when, cursor } }),
  };
}

describe('pitches', () => {
  it("places one by its postcode, or more exactly by the phone's position", async () => {
    const { client, pitch, addPitch } = await newTrader();
    expect(pitch).toMatchObject({
      postcode: 'M1 1AE',
      lat: expect.closeTo(53.48, 2),
      lng: expect.closeTo(-2.23, 2),
    });
    const position = { lat: 53.4841, lng: -2.2322 };
    const exact = await addPitch({ postcode: 'M1 1AE', position });
    const unposted = await addPitch({ placeLabel: 'Towpath', position });
    expect([exact, unposted]).toMatchObject([
      { ...position, postcode: 'M1 1AE' },
      { ...position, postcode: null },
    ]);

    expect(await addPitch({ postcode: 'M1 1AE' })).toEqual(pitch);
    expect(await client.call('GET /v1/trader/pitches')).toEqual({
      pitches: [pitch, exact, unposted],
    });
  });

  it('never guesses a position', async () => {
    const { addPitch } = await newTrader();
    await expect(addPitch({ postcode: 'BT1 5GS' })).rejects.toMatchObject({
      code: 'unknown_postcode',
    });
    for (const body of [{}, { postcode: 'M1' }, { postcode: 'Leeds' }])
      await expect(addPitch(body)).rejects.toMatchObject({
        code: 'invalid',
        fields: { postcode: expect.any(String) },
      });
  });

  it('keeps the sessions of a removed pitch', async () => {
    const { client, pitch, add, list } = await newTrader();
    const [session] = await add();
    await client.call('DELETE /v1/trader/pitches/:id', { id: pitch.id });
    expect((await list()).sessions).toEqual([{ ...session, pitchId: null }]);
  });
});

describe('sessions', () => {
  it('repeats weekly in London time across the clock change, and lists one week', async () => {
    const { client, vendor, add } = await newTrader();
    const sessions = await add({ weeks: 2 });
    expect(sessions).toMatchObject([
      {
        startsAt: '2027-03-26T12:00:00.000Z',
        seriesId: expect.any(String),
        liveOrders: 0,
        takingsPence: 0,
      },
      { startsAt: '2027-04-02T11:00:00.000Z', seriesId: sessions[0].seriesId },
    ]);
    expect((await client.call('GET /v1/vendors/:id', { id: vendor.id })).sessions).toMatchObject([
      { id: sessions[0].id },
    ]);
  });

  it.each([
    ['2027-03-26', '22:00', '01:00', '2027-03-26T22:00', '2027-03-27T01:00'],
    ['2027-10-30', '12:00', '12:00', '2027-10-30T11:00', '2027-10-31T12:00'],
  ])('runs over midnight on %s from %s to %s', async (day, startTime, endTime, start, end) => {
    const { add } = await newTrader();
    expect(await add({ day, startTime, endTime })).toMatchObject([
      { startsAt: `${start}:00.000Z`, endsAt: `${end}:00.000Z` },
    ]);
  });

  it.each([
    ['endTime', { day: '2027-03-21' }],
    ['day', { day: '2027-02-30' }],
    ['startTime', { day: '2027-03-28', startTime: '01:30', endTime: '02:15' }],
    ['weeks', { weeks: 53 }],
  ])('refuses a bad %s', async (field, changes) => {
    const { add } = await newTrader();
    await expect(add(changes)).rejects.toMatchObject({
      status: 422,
      fields: { [field]: expect.any(String) },
    });
  });

  it('refuses an overlap at one pitch, adding none of the repeat, but allows a second van', async () => {
    const { add, addPitch, edit, list } = await newTrader();
    await add({ day: '2027-04-09', startTime: '13:00', endTime: '15:00' });
    await expect(add({ weeks: 4 })).rejects.toMatchObject({
      code: 'conflict',
      message: 'You already have a session at Market Square on Fri 9 Apr, 13:00–15:00',
    });
    expect((await list()).sessions).toHaveLength(1);

    const [later] = await add({ day: '2027-04-09', startTime: '15:00', endTime: '17:00' });
    await expect(edit(later, { day: '2027-04-09' })).rejects.toMatchObject({ code: 'conflict' });
    const other = await addPitch({ postcode: 'LS1 4AP' });
    expect(await add({ weeks: 4, pitchId: other.id })).toHaveLength(4);
  });

  it('moves one session of a repeat and leaves the rest', async () => {
    const { add, addPitch, edit, list } = await newTrader();
    const [first, second] = await add({ weeks: 2 });
    const { id: pitchId, ...place } = await addPitch({
      placeLabel: 'Station',
      postcode: 'LS1 4AP',
    });
    const moved = await edit(first, { pitchId, endTime: '3pm', acceptingOrders: false });
    expect(moved).toEqual({
      ...first,
      ...place,
      pitchId,
      endsAt: '2027-03-26T15:00:00.000Z',
      acceptingOrders: false,
    });
    expect((await list()).sessions).toEqual([moved, second]);
  });

  it('skips one week or ends the repeat, safely twice', async () => {
    const { add, cancel, edit, list } = await newTrader();
    const weekly = await add({ weeks: 5 });
    const [[single], [last]] = [await add({ day: '2027-05-03' }), await add({ day: '2027-05-04' })];
    await cancel(weekly[1]);
    await cancel(weekly[1]);
    await cancel(weekly[3], { andLater: true });
    await cancel(single, { andLater: true });
    expect((await list()).sessions).toEqual([weekly[0], weekly[2], last]);
    await expect(edit(weekly[1], {})).rejects.toMatchObject({ status: 404 });
  });

  it('pages upcoming sessions earliest first and past ones latest first', async () => {
    const { add, cancel, list } = await newTrader();
    const [skipped, ...sessions] = await add({ weeks: 40 });
    await cancel(skipped);
    const readAll = async when => {
      const first = await list(when);
      const second = await list(when, first.nextCursor);
      expect(second.nextCursor).toBeNull();
      return [...first.sessions, ...second.sessions];
    };
    expect(await readAll('upcoming')).toEqual(sessions);

    await server.sql(
      `UPDATE trading_sessions SET starts_at = starts_at - interval '1 year', ends_at = ends_at - interval '1 year' WHERE vendor_id = $1`,
      [skipped.vendorId],
    );
    expect((await readAll('past')).map(each => each.id)).toEqual(
      sessions.map(each => each.id).reverse(),
    );
  });

  it('lets a trader finish early, after which the session is fixed', async () => {
    const { add, cancel, edit, list } = await newTrader();
    const today = { day: '2027-03-22', startTime: '07:00' };
    const [session] = await add(today);
    await edit(session, { ...today, endTime: '08:55' });
    expect((await list('past')).sessions).toMatchObject([{ endsAt: '2027-03-22T08:55:00.000Z' }]);
    await expect(edit(session, {})).rejects.toMatchObject({ code: 'conflict' });
    await expect(cancel(session)).rejects.toMatchObject({ code: 'conflict' });
  });
});

it("keeps a trader away from another's pitches and sessions", async () => {
  const [owner, other] = [await newTrader(), await newTrader()];
  const [[theirs], [own]] = [await owner.add(), await other.add()];
  const attempts = [
    () => other.add({ pitchId: owner.pitch.id }),
    () => other.edit(own, { pitchId: owner.pitch.id }),
    () => other.edit(theirs, { endTime: '13:00' }),
    () => other.cancel(theirs),
    () => other.client.call('DELETE /v1/trader/pitches/:id', { id: owner.pitch.id }),
  ];
  for (const attempt of attempts) await expect(attempt()).rejects.toMatchObject({ status: 404 });
  expect((await owner.list()).sessions).toEqual([theirs]);
});
