import { getKmPerDegreeLng, KM_PER_DEGREE_LAT, type Point } from '@trundle/shared/distance';
import { londonDay, shiftDay } from '@trundle/shared/londonTime';
import type { ApiClient } from '../../test/support/api-client';
import type { Backend } from '../../test/support/backend';
import { addSession, vendorInput } from '../../test/support/trader';
import { SAMPLE_TRADERS, type SampleTrader } from './sampleTraders';

const offsetPoint = ({ lat, lng }: Point, northKm: number, eastKm: number): Point => ({
  lat: lat + northKm / KM_PER_DEGREE_LAT,
  lng: lng + eastKm / getKmPerDegreeLng(lat),
});

async function addMenu(client: ApiClient, sample: SampleTrader) {
  await client.call('PUT /v1/trader/vendor', { body: vendorInput(sample.vendor) });
  for (const [title, dishes] of Object.entries(sample.menu)) {
    const { sections } = await client.call('POST /v1/trader/sections', { body: { title } });
    for (const dish of dishes)
      await client.call('POST /v1/trader/items', {
        body: { ...dish, sectionId: sections.at(-1)!.id },
      });
  }
  await client.call('POST /v1/trader/menu/confirm-allergens');
}

async function addSessions(client: ApiClient, sample: SampleTrader, centre: Point) {
  for (const [index, [placeLabel, away]] of Object.entries(sample.pitches).entries()) {
    const { id } = await client.call('POST /v1/trader/pitches', {
      body: { placeLabel, position: offsetPoint(centre, ...away) },
    });
    const opens = sample.opensIn - (new Date().getMinutes() % 15);
    if (index === 0) await addSession(client, id, opens, opens + 300);
    const day = shiftDay(londonDay(Date.now()), 2 + index * 2);
    await client.call('POST /v1/trader/sessions', {
      body: {
        pitchId: id,
        day,
        startTime: '11:30',
        endTime: '14:30',
        acceptingOrders: true,
        weeks: 4,
      },
    });
  }
}

/** Sets the samples up as any trader would, through the public API. Gives a sentence on what it did. */
export async function addSampleTraders(backend: Backend, near: string): Promise<string> {
  const centre = await backend.client().call('GET /v1/geocode', { query: { q: near } });
  for (const sample of SAMPLE_TRADERS) {
    const client = await backend.client().signIn(sample.email);
    if (!client.profile.vendorId) await addMenu(client, sample);
    await addSessions(client, sample, centre);
    await client.signOut();
  }
  return `Added near ${centre.label}. To run one, sign in on the trader’s phone as ${SAMPLE_TRADERS.map(sample => sample.email).join(', ')}.`;
}
