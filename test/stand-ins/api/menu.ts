import { randomUUID } from 'node:crypto';
import { describeAllergens } from '@trundle/shared/allergenWords';
import type { ItemInput, Menu, MenuItem, MenuRoutes } from '@trundle/shared/api/menu';
import { FIELDS } from '@trundle/shared/fields';
import { customerMenu, groupLimitsProblem, itemsOf, optionsOf } from '@trundle/shared/menuRules';
import { correctionsFor } from '@trundle/shared/orderLines';
import { byId, clean, refuse, refuseField } from './refusals';
import { live, tellCustomer } from './sales';
import { type Caller, type Handlers, now, ownStall, stallOf } from './world';

const PRICED = { name: FIELDS.name, pricePence: FIELDS.price };

function buildItem(input: ItemInput, old?: MenuItem): MenuItem {
  const groups = input.groups.map((group, index) => {
    const problem = groupLimitsProblem(group, group.options.length);
    if (problem) refuseField(`groups.${index}.maxChoices`, problem);
    const options = group.options.map(option => ({
      id: randomUUID(),
      ...clean(option, PRICED),
      soldOut: (old && optionsOf(old).find(each => each.id === option.id)?.soldOut) ?? false,
    }));
    return { id: randomUUID(), ...group, options };
  });
  return {
    ...clean(input, { ...PRICED, description: FIELDS.description }),
    id: old?.id ?? randomUUID(),
    soldOut: old?.soldOut ?? false,
    portionsLeft: old?.portionsLeft ?? null,
    groups,
    revision: (old?.revision ?? 0) + 1,
  };
}

function removeItem(menu: Menu, id: string) {
  const section = byId(menu.sections, byId(itemsOf(menu), id).sectionId);
  section.items = section.items.filter(item => item.id !== id);
}

const arrange = (list: { id: string }[], ids: string[]) =>
  list.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));

const edit =
  <Call extends Caller>(change: (menu: Menu, call: Call) => unknown) =>
  (call: Call) => {
    const { menu } = ownStall(call);
    change(menu, call);
    return menu;
  };

export const menus: Handlers<MenuRoutes> = {
  'GET /v1/vendors/:id/menu': ({ world, id }) => customerMenu(stallOf(world, id).menu),
  'GET /v1/vendors/:id/allergen-chart': ({ world, id }) =>
    itemsOf(customerMenu(stallOf(world, id).menu))
      .map(item => `${item.name}: ${describeAllergens(item.allergens)}`)
      .join('\n'),
  'GET /v1/trader/menu': call => ownStall(call).menu,
  'POST /v1/trader/menu/confirm-allergens': edit(menu => (menu.allergensConfirmedAt = now())),
  'PUT /v1/trader/menu/order': edit((menu, { body }) => arrange(menu.sections, body.ids)),
  'POST /v1/trader/sections': edit((menu, { body }) =>
    menu.sections.push({ id: randomUUID(), ...clean(body, { title: FIELDS.name }), items: [] }),
  ),
  'PUT /v1/trader/sections/:id': edit((menu, { id, body }) =>
    Object.assign(byId(menu.sections, id), clean(body, { title: FIELDS.name })),
  ),
  'PUT /v1/trader/sections/:id/order': edit((menu, { id, body }) =>
    arrange(byId(menu.sections, id).items, body.ids),
  ),
  'DELETE /v1/trader/sections/:id': edit((menu, { id }) => {
    if (byId(menu.sections, id).items.length > 0)
      refuse('conflict', 'Move or remove its dishes first');
    menu.sections = menu.sections.filter(section => section.id !== id);
  }),
  'POST /v1/trader/items': edit((menu, { body }) =>
    byId(menu.sections, body.sectionId).items.push(buildItem(body)),
  ),
  'PUT /v1/trader/items/:id': edit((menu, { world, id, body }) => {
    const item = byId(itemsOf(menu), id);
    const section = byId(menu.sections, body.sectionId);
    if (body.revision !== item.revision)
      refuse('conflict', 'This dish was changed on another phone');
    const edited = buildItem(body, item);
    if (section.id !== item.sectionId) {
      removeItem(menu, id);
      section.items.push(item);
    }
    Object.assign(item, edited);

    for (const sale of live(world.sales)) {
      const corrections = correctionsFor(sale.order, item).map(each => ({ ...each, at: now() }));
      sale.order.corrections.push(...corrections);
      if (corrections.length > 0)
        tellCustomer(world, sale, 'allergen_correction', 'Allergens have changed');
    }
  }),
  'DELETE /v1/trader/items/:id': edit((menu, { id }) => removeItem(menu, id)),
  'PATCH /v1/trader/items/:id/stock': edit((menu, { id, body }) =>
    Object.assign(byId(itemsOf(menu), id), clean(body, { portionsLeft: FIELDS.portionsLeft })),
  ),
  'PATCH /v1/trader/options/:id/stock': edit((menu, { id, body }) =>
    Object.assign(byId(itemsOf(menu).flatMap(optionsOf), id), body),
  ),
};
