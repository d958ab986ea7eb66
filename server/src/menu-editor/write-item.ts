import { randomUUID } from 'node:crypto';
import { combineAllergens } from '@trundle/shared/allergens';
import type { ItemInput, Menu, OptionInput } from '@trundle/shared/api/menu';
import { In, Not } from 'typeorm';
import type { Tx } from '../database/database.service';
import { MenuItemEntity } from '../menus/entities/menu-item.entity';
import { MenuOptionEntity } from '../menus/entities/menu-option.entity';
import { OptionGroupEntity } from '../menus/entities/option-group.entity';
import { idsOf, partOf, saveOrder } from './menu-parts';

const foodColumns = ({ name, pricePence, allergens }: OptionInput) => ({
  name,
  pricePence,
  allergens: combineAllergens([allergens]),
});

async function writeGroups({ manager }: Tx, itemId: string, inputs: ItemInput['groups']) {
  const groups = inputs.map((group, sort) => ({
    ...group,
    id: group.id ?? randomUUID(),
    itemId,
    sort,
  }));
  const options = groups.flatMap(group =>
    group.options.map((option, sort) => ({
      ...foodColumns(option),
      id: option.id ?? randomUUID(),
      groupId: group.id,
      sort,
    })),
  );
  await manager.upsert(OptionGroupEntity, groups, ['id']);
  await manager.upsert(MenuOptionEntity, options, ['id']);
  await manager.delete(MenuOptionEntity, {
    groupId: In(idsOf(groups)),
    id: Not(In(idsOf(options))),
  });
  await manager.delete(OptionGroupEntity, { itemId, id: Not(In(idsOf(groups))) });
}

/** Leaves stock as it is. An item that is new to its section goes last. */
export async function writeItem(
  tx: Tx,
  menu: Menu,
  item: ItemInput & { id: string; revision: number },
) {
  const { id, sectionId, description, revision } = item;
  const neighbours = idsOf(partOf(menu.sections, sectionId).items);
  await tx.manager.upsert(
    MenuItemEntity,
    {
      ...foodColumns(item),
      id,
      vendorId: menu.vendorId,
      sectionId,
      description,
      revision,
      sort: 0,
    },
    ['id'],
  );
  await saveOrder(tx, 'menu_items', [...new Set([...neighbours, id])]);
  await writeGroups(tx, id, item.groups);
}
