import { isDeclared } from '@trundle/shared/allergens';
import type { Menu, MenuItem, MenuOption } from '@trundle/shared/api/menu';
import { isItemOnSale, itemsOf, optionsOf } from '@trundle/shared/menuRules';

export const isSoldOut = (part: MenuItem | MenuOption) =>
  part.soldOut || ('portionsLeft' in part && part.portionsLeft === 0);

const isDraft = (part: MenuItem | MenuOption) => !isDeclared(part.allergens);

/** Lists the dishes and options with undeclared allergens, which are hidden from customers. */
export const listDrafts = (menu: Menu) =>
  itemsOf(menu).flatMap(item => [item, ...optionsOf(item)].filter(isDraft));

/** Why `item` or some of its options cannot be ordered, or null. */
export function getSaleBlocker(item: MenuItem): string | null {
  if (isDraft(item)) return 'Draft, not on sale';
  if (isSoldOut(item)) return 'Sold out';
  if (!isItemOnSale(item)) return 'Not on sale: a required choice has too few options on sale';
  const drafts = optionsOf(item).filter(isDraft);
  return drafts.length > 0
    ? `Not on sale until declared: ${drafts.map(option => option.name).join(', ')}`
    : null;
}
