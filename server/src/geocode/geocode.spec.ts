import { distanceKm } from '@trundle/shared/distance';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { useServer } from '../../test/harness';
import { distanceKmSql } from './distance.sql';
import { GeocodeService } from './geocode.service';

const server = useServer();
const search = (q: string) => server.client().call('GET /v1/geocode', { query: { q } });
const PALACE = { lat: 51.501, lng: -0.1416 };

describe('postcodes', () => {
  it.each([
    ['sw1a1aa', 'SW1A 1AA'],
    [' SW1A  1AA ', 'SW1A 1AA'],
    ['m11ae', 'M1 1AE'],
    ['M1-1AE.', 'M1 1AE'],
    ['"M1 1AE"', 'M1 1AE'],
    ['\u202aM1\u00a01AE\u202c', 'M1 1AE'],
    ['SW1A IAA', 'SW1A 1AA'],
    ['Y01 7HH', 'YO1 7HH'],
    ['M1 1AE, UK', 'M1 1AE'],
    ['M1 1AE Manchester', 'M1 1AE'],
    ['Unit B2 1st floor, Leeds LS1 4AP', 'LS1 4AP'],
    ['10 Downing Street\nLondon\nSW1A 2AA\nUnited Kingdom', 'SW1A 2AA'],
  ])('reads %j as %s', async (typed, label) => {
    expect(await search(typed)).toMatchObject({ label, kind: 'postcode', others: [] });
  });

  it.each([
    ['m1', 'M1'],
    ['M11', 'M11'],
    ['M1 1', 'M1 1'],
    ['LS 6', 'LS6'],
    ['sw1a1', 'SW1A 1'],
    ['CO10 1', 'CO10 1'],
    ['S014', 'SO14'],
    ['EC1', 'EC1'],
    ['London SE15', 'SE15'],
  ])('reads %j as the district %s', async (typed, label) => {
    expect(await search(typed)).toMatchObject({ label, kind: 'district' });
  });

  it.each([
    ['SW1A 1AA', 0.25],
    ['SW1A 1', 0.7],
    ['SW1', 1.5],
    ['London', 2],
  ])('places %s within %d km of Buckingham Palace', async (typed, km) => {
    expect(distanceKm(await search(typed), PALACE)).toBeLessThan(km);
  });
});

describe('towns', () => {
  it.each([
    ['  LEEDS ', 'Leeds'],
    ['Leeds, UK', 'Leeds'],
    ['Leeds, West Yorkshire, England', 'Leeds'],
    ['leeds west yorkshire', 'Leeds'],
    ['Leeds city centre', 'Leeds'],
    ['12 High Street, Leeds', 'Leeds'],
    ['Church Street, Leeds', 'Leeds'],
    ['Headingley, Leeds', 'Leeds'],
    ['Brixton, London', 'Brixton, Greater London'],
    ['Saint Albans', 'St Albans'],
    ['st.albans', 'St Albans'],
    ['St Andrews', 'Saint Andrews'],
    ['kings lynn', "King's Lynn"],
    ['King’s Lynn', "King's Lynn"],
    ['weston super mare', 'Weston-super-Mare'],
    ['Stratford on Avon', 'Stratford-upon-Avon'],
    ['Caerdydd', 'Cardiff'],
    ['Y Fenni', 'Abergavenny'],
    ['Hull', 'Kingston upon Hull'],
    ['Newcastle', 'Newcastle upon Tyne, England'],
    ['Stoke', 'Stoke-on-Trent, England'],
    ['Briston', 'Briston'],
    ['Newport, Isle of Wight', 'Newport, Isle of Wight'],
    ['newport isle of wight', 'Newport, Isle of Wight'],
    ['Newport, Shropshire', 'Newport, Telford and Wrekin'],
    ['Bangor (Wales)', 'Bangor, Gwynedd'],
    ['Richmond, Yorkshire', 'Richmond, North Yorkshire'],
    ['Darlington, Durham', 'Darlington'],
    ['Oswestry, Wales', 'Oswestry'],
    ['Belfast', 'Belfast'],
  ])('reads %j as %s', async (typed, label) => {
    expect(await search(typed)).toMatchObject({ label, kind: 'town' });
  });

  it('gives the largest of a name, and offers the others by labels that find them', async () => {
    const { label, others } = await search('Newport');
    expect(label).toBe('Newport, Wales');
    expect(others[0].label).toBe('Newport, Isle of Wight');
    for (const { label, ...point } of others) expect(await search(label)).toMatchObject(point);
  });
});

describe('refusals', () => {
  it.each([
    '',
    ' ',
    'SW1A 1A',
    'SW11 1A',
    'SW1A 1AAA',
    '12345',
    '1A1 1AA',
    'EH1 JS',
    'ABC1 2DE',
    'x'.repeat(201),
  ])('calls %j malformed', typed => expect(search(typed)).rejects.toMatchObject({ status: 422 }));

  it.each([
    'ZZ9 9ZZ',
    'M1 1ZZ',
    'BT1 5GS',
    'ZZ9',
    'Nowhereville',
    'London Road',
    'constructor',
    "'; --",
    '%',
    '🌮',
  ])('does not find %j', typed =>
    expect(search(typed)).rejects.toMatchObject({
      status: 404,
      message: "We couldn't find that place",
    }),
  );
});

it("places an address by the phone's position only when the table lacks its postcode", async () => {
  const resolve = given =>
    server
      .get(GeocodeService)
      .resolveAddress({ line1: '1 High Street', town: 'Belfast', ...given });
  const position = { lat: 54.6, lng: -5.93 };
  expect(distanceKm(await resolve({ postcode: 'SW1A 1AA', position }), PALACE)).toBeLessThan(0.25);
  expect(await resolve({ postcode: 'BT1 5GS', position })).toMatchObject(position);
  await expect(resolve({ postcode: 'BT1 5GS' })).rejects.toMatchObject({
    code: 'unknown_postcode',
    details: { fields: { 'address.postcode': expect.any(String) } },
  });
});

it('measures distance in SQL as the shared rule does', () => {
  const degrees = (max: number) =>
    fc.integer({ min: -max * 1e6, max: max * 1e6 }).map(millionths => millionths / 1e6);
  const point = fc.record({ lat: degrees(90), lng: degrees(180) });
  const sql = distanceKmSql(
    { lat: '$1::float8', lng: '$2::float8' },
    { lat: '$3::float8', lng: '$4::float8' },
  );
  return fc.assert(
    fc.asyncProperty(point, point, async (from, to) => {
      const [{ km }] = await server.sql(`SELECT ${sql} AS km`, [
        from.lat,
        from.lng,
        to.lat,
        to.lng,
      ]);
      expect(km).toBeCloseTo(distanceKm(from, to), 3);
    }),
    { seed: 1, examples: [[PALACE, PALACE]] },
  );
});
