import { randomUUID } from 'node:crypto';
import { UNDECLARED } from '@trundle/shared/allergens';
import { itemsOf } from '@trundle/shared/menuRules';
import { describe, expect, it } from 'vitest';
import { contains, setUpTrader } from '../../../test/support/trader';
import { useServer } from '../../test/harness';

const server = useServer();

it('is never stale, on any instance', async () => {
  const { client, vendor, menu, items } = await setUpTrader(await server.signedIn());
  const [taco] = items;
  const guest = (await server.another()).client();
  const read = () => guest.call('GET /v1/vendors/:id/menu', { id: vendor.id });
  const firstDish = async () => itemsOf(await read())[0];
  expect([await read(), await read()]).toEqual([menu, menu]);

  await client.call('PUT /v1/trader/items/:id', {
    id: taco.id,
    body: { ...taco, allergens: contains('fish') },
  });
  expect((await firstDish()).allergens).toEqual(contains('fish'));

  await client.call('PATCH /v1/trader/items/:id/stock', { id: taco.id, body: { portionsLeft: 5 } });
  expect((await firstDish()).portionsLeft).toBe(5);

  // As an order takes a portion.
  await server.sql('UPDATE menu_items SET portions_left = 4 WHERE id = $1', [taco.id]);
  expect((await firstDish()).portionsLeft).toBe(4);

  await client.call('DELETE /v1/trader/items/:id', { id: taco.id });
  expect((await firstDish()).name).toBe('Burrito');
});

it.each(['', '/menu', '/allergen-chart'])('answers 404 for an unknown vendor%s', async path => {
  const reply = await server.client().request('GET', `/v1/vendors/${randomUUID()}${path}`);
  expect(reply).toMatchObject({ status: 404, body: { message: "We couldn't find that vendor" } });
});

describe('the allergen chart', () => {
  const chartOf = ({ client, vendor }) =>
    client.call('GET /v1/vendors/:id/allergen-chart', { id: vendor.id });

  /** The table as text: for each row's heading, its marked cells by column. */
  function readTable(page: string) {
    const [columns, ...rows] = page
      .match(/<tr.*?<\/tr>/gs)
      .map(row =>
        row.match(/<t[hd].*?<\/t[hd]>/gs).map(cell => cell.replace(/(\s*<.*?>\s*)+/g, ' ').trim()),
      );
    const marked = row =>
      row.flatMap((cell, index) => (index && cell ? [[columns[index], cell]] : []));
    return Object.fromEntries(rows.map(row => [row[0], Object.fromEntries(marked(row))]));
  }

  it('puts each mark under its allergen, with cereals and nuts named', async () => {
    const options = [{ name: 'Cream', pricePence: 50, allergens: contains('milk') }];
    const trader = await setUpTrader(await server.signedIn(), {
      items: [
        {
          name: 'Baklava',
          allergens: {
            contains: ['wheat', 'pistachio'],
            mayContain: ['peanuts', 'tree_nuts', 'walnut'],
            none: false,
          },
          groups: [{ name: 'On top', minChoices: 0, maxChoices: 1, options }],
        },
        { name: 'Tea' },
        { name: 'Draft', allergens: UNDECLARED },
      ],
    });
    expect(readTable(await chartOf(trader))).toEqual({
      Mains: {},
      Baklava: {
        Gluten: 'Contains wheat',
        Peanuts: 'May contain',
        'Tree nuts': 'Contains pistachio May contain walnut, others not named',
      },
      '+ Cream Option on Baklava': { Milk: 'Contains' },
      'Tea None of the 14 allergens': {},
    });
  });

  it('does not describe an option as having none of the 14 allergens', async () => {
    const trader = await setUpTrader(await server.signedIn());
    const rowHeadings = Object.keys(readTable(await chartOf(trader)));
    expect(rowHeadings).toContain('+ Guacamole Option on Taco Adds none of the 14 allergens');
  });

  it('keeps markup as text', async () => {
    const markup = '<img src=x>';
    const { client, vendor } = await setUpTrader(await server.signedIn(), {
      vendor: { name: markup, crossContact: markup },
      items: [{ name: markup }],
    });
    const { body, headers } = await client.request(
      'GET',
      `/v1/vendors/${vendor.id}/allergen-chart`,
      undefined,
      {},
    );
    expect(headers.get('content-type')).toBe('text/html; charset=utf-8');
    expect(body).not.toContain('<img');
    expect(body.match(/&lt;img/g)).toHaveLength(4);
  });

  it("gives the kitchen's statement and the London date last confirmed", async () => {
    await server.setClock('2037-06-30T23:30:00Z');
    const trader = await setUpTrader(await server.signedIn());
    expect(await chartOf(trader)).toContain('This chart has not been confirmed yet');
    await trader.client.call('POST /v1/trader/menu/confirm-allergens');
    const page = await chartOf(trader);
    expect(page).toContain('Last confirmed 1 July 2037');
    expect(page).toContain('We cook everything on one griddle.');
    expect(page).toContain('07700 900100');
  });
});
