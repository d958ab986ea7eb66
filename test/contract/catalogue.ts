import { expect, it } from 'vitest';
import { UNDECLARED } from '@trundle/shared/allergens';
import { distanceKm } from '@trundle/shared/distance';
import { itemsOf } from '@trundle/shared/menuRules';
import { POSTCODES } from '../stand-ins/api/places';
import { hoursFromNow, itemInput, setUpTrader } from '../support/trader';
import { refusalOf, type Side } from './sides';

export function catalogue(side: Side) {
  const newStall = async (options?: object) => setUpTrader(await side.client().signIn(), options);

  it('answers a ping with 204', async () => {
    expect((await side.client().request('GET', '/v1/ping', undefined, {})).status).toBe(204);
  });

  it('places postcodes and towns', async () => {
    const find = (q: string) => side.client().call('GET /v1/geocode', { query: { q } });
    for (const [label, point] of POSTCODES) {
      const place = await find(label!.toLowerCase().replace(' ', ''));
      expect(place).toMatchObject({ label, kind: 'postcode' });
      expect(distanceKm(place, point)).toBeLessThan(0.3);
    }
    expect((await find('manchester')).kind).toBe('town');
    expect(await refusalOf(find('Nowhereville'))).toBe('404 not_found');
    expect(await refusalOf(find(' '))).toBe('422 invalid q');
  });

  it('lists open vendors first, and filters them', async () => {
    const pitch = { postcode: 'SW1A 1AA' };
    await newStall({
      pitch,
      hours: [600, 720],
      vendor: { name: 'Café Olé', deliveryEnabled: true },
    });
    const open = await newStall({ pitch, vendor: { name: 'Pie Van', cuisines: ['british'] } });
    const here = { lat: open.session.lat, lng: open.session.lng };
    const names = async (filter: object) =>
      (await side.client().call('GET /v1/vendors', { query: { ...here, ...filter } })).vendors.map(
        each => each.name,
      );

    expect(await names({})).toEqual(['Pie Van', 'Café Olé']);
    expect(await names({ q: 'CAFE o' })).toEqual(['Café Olé']);
    expect(await names({ delivers: true })).toEqual(['Café Olé']);
    expect(await names({ cuisine: 'british' })).toEqual(['Pie Van']);
    expect(await names({ lat: here.lat + 0.1 })).toEqual([]);
    expect(await names({ lat: here.lat + 0.1, radiusKm: 15 })).toHaveLength(2);
    expect((await side.client().call('GET /v1/vendor-pins', { query: here })).pins[0]).toEqual({
      ...here,
      vendorId: open.vendor.id,
      sessionId: open.session.id,
      name: 'Pie Van',
      openNow: true,
    });
  });

  it('edits a menu, and shows customers nothing undeclared', async () => {
    const {
      client,
      vendor,
      items: [taco, burrito, lemonade],
    } = await newStall();
    const id = taco.sectionId;
    await client.call('DELETE /v1/trader/items/:id', { id: lemonade.id });
    await client.call('PUT /v1/trader/sections/:id/order', {
      id,
      body: { ids: [burrito.id, taco.id] },
    });
    await client.call('PUT /v1/trader/sections/:id', { id, body: { title: ' Wraps ' } });
    await client.call('PUT /v1/trader/menu/order', { body: { ids: [id] } });
    await client.call('POST /v1/trader/items', {
      body: itemInput({ sectionId: id, allergens: UNDECLARED }),
    });
    await client.call('PATCH /v1/trader/items/:id/stock', {
      id: burrito.id,
      body: { portionsLeft: 3 },
    });
    await client.call('PATCH /v1/trader/options/:id/stock', {
      id: taco.groups[0].options[0].id,
      body: { soldOut: true },
    });
    const reprice = () =>
      client.call('PUT /v1/trader/items/:id', {
        id: burrito.id,
        body: { ...burrito, pricePence: 900 },
      });
    await reprice();
    await client.call('POST /v1/trader/menu/confirm-allergens');

    expect(await refusalOf(reprice())).toBe('409 conflict');
    expect(await refusalOf(client.call('DELETE /v1/trader/sections/:id', { id }))).toBe(
      '409 conflict',
    );
    expect(itemsOf(await client.call('GET /v1/trader/menu'))).toHaveLength(3);
    expect(await side.client().call('GET /v1/vendors/:id/menu', { id: vendor.id })).toMatchObject({
      allergensConfirmedAt: expect.any(String),
      sections: [
        {
          title: 'Wraps',
          items: [
            { name: 'Burrito', pricePence: 900, portionsLeft: 3 },
            { name: 'Taco', groups: [{ options: [{ soldOut: true }, { soldOut: false }] }] },
          ],
        },
      ],
    });
    expect(
      await side.client().call('GET /v1/vendors/:id/allergen-chart', { id: vendor.id }),
    ).toContain('Burrito');
  });

  it('repeats, skips and pauses sessions', async () => {
    const { client, vendor, pitch, session } = await newStall();
    const add = () =>
      client.call('POST /v1/trader/sessions', {
        body: { ...hoursFromNow(1440, 1620), pitchId: pitch.id, weeks: 3 },
      });
    const { sessions: weekly } = await add();
    expect(await refusalOf(add())).toBe('409 conflict');
    await client.call('POST /v1/trader/sessions/:id/cancel', { id: weekly[1].id, body: {} });
    await client.call('DELETE /v1/trader/pitches/:id', { id: pitch.id });

    const left = [session, weekly[0], weekly[2]].map(({ id }) => ({ id }));
    expect((await client.call('GET /v1/trader/pitches')).pitches).toEqual([]);
    expect(
      (await client.call('GET /v1/trader/sessions', { query: { when: 'upcoming' } })).sessions,
    ).toMatchObject(left);
    expect((await client.call('GET /v1/vendors/:id', { id: vendor.id })).sessions).toMatchObject(
      left.slice(0, 2),
    );

    await client.call('PATCH /v1/trader/rush', { body: { pauseMinutes: 20 } });
    expect((await client.call('GET /v1/sessions/:id/slots', { id: session.id })).slots).toEqual([]);
  });
}
