import type { AllergenInfo } from '@trundle/shared/allergens';
import type { MenuItem, MenuOption } from '@trundle/shared/api/menu';
import { toItemDraft, toItemInput } from './itemDraft';

/** Builds the request that sets `allergens` on `partId`, which is `item` or one of its options. */
export function buildAllergenEdit(item: MenuItem, partId: string, allergens: AllergenInfo) {
  const getAllergens = (part: MenuItem | MenuOption) =>
    part.id === partId ? allergens : part.allergens;
  const groups = item.groups.map(group => ({
    ...group,
    options: group.options.map(option => ({ ...option, allergens: getAllergens(option) })),
  }));
  const input = toItemInput(toItemDraft({ ...item, allergens: getAllergens(item), groups }));
  return { id: item.id, body: { ...input, revision: item.revision } };
}
