import { randomUUID } from 'node:crypto';
import { UNDECLARED } from '@trundle/shared/allergens';
import { LIMITS } from '@trundle/shared/limits';
import { itemsOf, optionsOf } from '@trundle/shared/menuRules';
import { describe, expect, it } from 'vitest';
import { contains, itemInput, NONE, setUpTrader } from '../../../test/support/trader';
import { useServer } from '../../test/harness';

const server = useServer();
const names = parts => parts.map(part => part.name ?? part.title);

async function newTrader() {
  const trader = await setUpTrader(await server.signedIn());
  const { client, menu } = trader;
  const sectionId = menu.sections[0].id;
  return {
    ...trader,
    sectionId,
    taco: trader.items[0],
    add: changes =>
      client.call('POST /v1/trader/items', { body: itemInput({ sectionId, ...changes }) }),
    edit: (item, changes) =>
      client.call('PUT /v1/trader/items/:id', { id: item.id, body: { ...item, ...changes } }),
  };
}

describe('sections', () => {
  it('adds, renames, arranges and removes them', async () => {
    const { client, sectionId } = await newTrader();
    const { sections } = await client.call('POST /v1/trader/sections', {
      body: { title: ' Drinks ' },
    });
    expect(names(sections)).toEqual(['Mains', 'Drinks']);

    const { id } = sections[1];
    await client.call('PUT /v1/trader/sections/:id', { id, body: { title: 'Cold drinks' } });
    const arranged = await client.call('PUT /v1/trader/menu/order', {
      body: { ids: [id, sectionId] },
    });
    expect(names(arranged.sections)).toEqual(['Cold drinks', 'Mains']);

    expect(names((await client.call('DELETE /v1/trader/sections/:id', { id })).sections)).toEqual([
      'Mains',
    ]);
    await expect(
      client.call('DELETE /v1/trader/sections/:id', { id: sectionId }),
    ).rejects.toMatchObject({ code: 'conflict' });
  });

  it('arranges dishes only when given each exactly once', async () => {
    const { client, sectionId: id, items } = await newTrader();
    const [a, b, c] = items.map(item => item.id);
    const arrange = ids => client.call('PUT /v1/trader/sections/:id/order', { id, body: { ids } });
    for (const ids of [
      [a, b],
      [a, a, b],
      [a, b, randomUUID()],
      [a, b, c, c],
    ])
      await expect(arrange(ids)).rejects.toMatchObject({ code: 'conflict' });
    expect(names(itemsOf(await arrange([c, a, b])))).toEqual(['Lemonade', 'Taco', 'Burrito']);
  });

  it('holds the limit when many are added at once', async () => {
    const { client } = await newTrader();
    const add = () => client.request('POST', '/v1/trader/sections', { title: 'More' });
    const replies = await Promise.all(Array.from({ length: LIMITS.sectionsPerMenu + 2 }, add));
    expect(replies.filter(reply => reply.status === 422)).toHaveLength(3);
    expect((await client.call('GET /v1/trader/menu')).sections).toHaveLength(
      LIMITS.sectionsPerMenu,
    );
  });
});

describe('dishes', () => {
  it('keeps place, stock and option ids through an edit', async () => {
    const { client, taco, edit } = await newTrader();
    const [guacamole, satay] = optionsOf(taco);
    await client.call('PATCH /v1/trader/items/:id/stock', {
      id: taco.id,
      body: { portionsLeft: 4, soldOut: true },
    });
    await client.call('PATCH /v1/trader/options/:id/stock', {
      id: satay.id,
      body: { soldOut: true },
    });

    const sauce = {
      name: 'Sauce',
      minChoices: 1,
      maxChoices: 1,
      options: [{ ...guacamole, id: undefined, name: 'Salsa' }, satay],
    };
    const [edited] = itemsOf(await edit(taco, { pricePence: 750, groups: [sauce] }));

    expect(edited).toMatchObject({
      id: taco.id,
      pricePence: 750,
      portionsLeft: 4,
      soldOut: true,
      revision: 2,
    });
    expect(edited.groups).toMatchObject([
      {
        name: 'Sauce',
        options: [
          { name: 'Salsa', soldOut: false },
          { id: satay.id, soldOut: true },
        ],
      },
    ]);
    expect(itemsOf(await edit(edited, { groups: [] }))[0].groups).toEqual([]);
  });

  it('changes only the part of the stock that is given', async () => {
    const { client, taco } = await newTrader();
    const stock = async body =>
      itemsOf(await client.call('PATCH /v1/trader/items/:id/stock', { id: taco.id, body }))[0];
    expect(await stock({ portionsLeft: 0 })).toMatchObject({
      portionsLeft: 0,
      soldOut: false,
      revision: 1,
    });
    expect(await stock({ soldOut: true })).toMatchObject({ portionsLeft: 0, soldOut: true });
    expect(await stock({})).toMatchObject({ portionsLeft: 0, soldOut: true });
    expect(await stock({ portionsLeft: null })).toMatchObject({
      portionsLeft: null,
      soldOut: true,
    });
  });

  it('puts a dish moved to another section last, and removes one', async () => {
    const { client, taco, add, edit } = await newTrader();
    const { sections } = await client.call('POST /v1/trader/sections', {
      body: { title: 'Sides' },
    });
    await add({ sectionId: sections[1].id });
    const moved = await edit(taco, { sectionId: sections[1].id });
    expect(moved.sections.map(section => names(section.items))).toEqual([
      ['Burrito', 'Lemonade'],
      ['Chips', 'Taco'],
    ]);
    const removed = await client.call('DELETE /v1/trader/items/:id', { id: taco.id });
    expect(names(itemsOf(removed))).toEqual(['Burrito', 'Lemonade', 'Chips']);
  });

  it('refuses an older form, which would undo an allergen', async () => {
    const { client, taco, edit } = await newTrader();
    const newer = await edit(taco, { allergens: contains('milk', 'peanuts') });
    await expect(edit(taco, { pricePence: 1 })).rejects.toMatchObject({ code: 'conflict' });
    expect(await client.call('GET /v1/trader/menu')).toEqual(newer);
  });

  it('stores allergens in one form, with "contains" outranking "may contain"', async () => {
    const { add } = await newTrader();
    const menu = await add({
      allergens: {
        contains: ['sesame', 'wheat'],
        mayContain: ['almond', 'sesame', 'eggs'],
        none: false,
      },
    });
    expect(itemsOf(menu).at(-1).allergens).toEqual({
      contains: ['wheat', 'sesame'],
      mayContain: ['eggs', 'almond'],
      none: false,
    });
  });

  it('keeps undeclared dishes and options as drafts that customers never see', async () => {
    const { client, vendor, taco, add, edit } = await newTrader();
    const [guacamole, satay] = optionsOf(taco);
    await add({ allergens: UNDECLARED });
    const own = await edit(taco, {
      groups: [{ ...taco.groups[0], options: [guacamole, { ...satay, allergens: UNDECLARED }] }],
    });
    expect(names(itemsOf(own))).toContain('Chips');

    const shown = itemsOf(await client.call('GET /v1/vendors/:id/menu', { id: vendor.id }));
    expect(names(shown)).toEqual(['Taco', 'Burrito', 'Lemonade']);
    expect(names(optionsOf(shown[0]))).toEqual(['Guacamole']);
  });

  it('names the field at fault and changes nothing', async () => {
    const { client, menu, taco, items, add, edit } = await newTrader();
    const [extras] = taco.groups;
    const [guacamole] = extras.options;
    const group = changes => ({ groups: [{ ...extras, ...changes }] });
    const both = { ...NONE, mayContain: ['milk'] };
    const refusals = [
      ['allergens', () => add({ allergens: both })],
      [
        'groups.0.options.0.allergens',
        () => edit(taco, group({ maxChoices: 1, options: [{ ...guacamole, allergens: both }] })),
      ],
      ['groups.0.maxChoices', () => edit(taco, group({ maxChoices: 3 }))],
      ['groups.0.maxChoices', () => edit(taco, group({ minChoices: 2, maxChoices: 1 }))],
      ['groups.0.maxChoices', () => edit(taco, group({ options: [] }))],
      ['groups.0.options.1.id', () => edit(taco, group({ options: [guacamole, guacamole] }))],
      ['groups.0.id', () => add(group({}))],
      ['groups.0.options.0.id', () => edit(items[1], group({ id: undefined }))],
      ['pricePence', () => add({ pricePence: 5.5 })],
      ['allergens.contains', () => add({ allergens: { ...NONE, contains: ['kiwi'] } })],
    ] as const;
    for (const [field, attempt] of refusals)
      await expect(attempt()).rejects.toMatchObject({
        status: 422,
        fields: { [field]: expect.any(String) },
      });
    expect(await client.call('GET /v1/trader/menu')).toEqual(menu);
  });

  it('refuses a dish beyond the limit, and still edits a full menu', async () => {
    const { taco, add, edit } = await newTrader();
    await server.sql(
      `INSERT INTO menu_items (vendor_id, section_id, name, description, price_pence, allergens, sort)
       SELECT vendor_id, section_id, name || n, '', 100, allergens, n FROM menu_items, generate_series(4, $2) n WHERE id = $1`,
      [taco.id, LIMITS.itemsPerMenu],
    );
    await expect(add({})).rejects.toMatchObject({ message: 'A menu can have up to 300 dishes' });
    expect(itemsOf(await edit(taco, { name: 'Big taco' }))[0].name).toBe('Big taco');
  });
});

it("keeps a trader out of another's menu", async () => {
  const [owner, other] = [await newTrader(), await newTrader()];
  const { taco, sectionId } = owner;
  const attempts = [
    () => other.edit(taco, { sectionId: other.sectionId }),
    () => other.edit(other.taco, { sectionId }),
    () => other.add({ sectionId }),
    () => other.client.call('DELETE /v1/trader/items/:id', { id: taco.id }),
    () =>
      other.client.call('PATCH /v1/trader/items/:id/stock', {
        id: taco.id,
        body: { soldOut: true },
      }),
    () =>
      other.client.call('PATCH /v1/trader/options/:id/stock', {
        id: optionsOf(taco)[0].id,
        body: { soldOut: true },
      }),
    () =>
      other.client.call('PUT /v1/trader/sections/:id', { id: sectionId, body: { title: 'Mine' } }),
  ];
  for (const attempt of attempts) await expect(attempt()).rejects.toMatchObject({ status: 404 });
  expect(await owner.client.call('GET /v1/trader/menu')).toEqual(owner.menu);
});
