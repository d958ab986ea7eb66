import { listsAny, type AllergenInfo } from '@trundle/shared/allergens';
import type { ItemInput, Menu, MenuItem } from '@trundle/shared/api/menu';
import { LIMITS } from '@trundle/shared/limits';
import { groupLimitsProblem, itemsOf, optionsOf } from '@trundle/shared/menuRules';
import { ApiError, invalidField } from '../common/api-error';
import { idsOf } from './menu-parts';

function checkAllergens(path: string, allergens: AllergenInfo): void {
  if (allergens.none && listsAny(allergens))
    throw invalidField(path, 'Choose either "None of the 14" or some allergens, not both');
}

/** Each of the item's own ids may be used once. */
function claimId(path: string, id: string | undefined, unclaimed: Set<string>): void {
  if (id !== undefined && !unclaimed.delete(id))
    throw invalidField(path, "This choice isn't part of this dish. Remove it and add it again.");
}

function checkRoom(others: MenuItem[], input: ItemInput): void {
  if (others.length >= LIMITS.itemsPerMenu)
    throw new ApiError('invalid', `A menu can have up to ${LIMITS.itemsPerMenu} dishes`);
  const options = [...others, input].flatMap(item => item.groups.flatMap(group => group.options));
  if (options.length > LIMITS.optionsPerMenu)
    throw new ApiError('invalid', `A menu can have up to ${LIMITS.optionsPerMenu} options in all`);
}

/** The rules that span fields. `saved` is the item being edited, if it is not a new one. */
export function checkItem(menu: Menu, input: ItemInput, saved?: MenuItem): void {
  checkRoom(
    itemsOf(menu).filter(item => item !== saved),
    input,
  );
  checkAllergens('allergens', input.allergens);

  const groupIds = new Set(saved && idsOf(saved.groups));
  const optionIds = new Set(saved && idsOf(optionsOf(saved)));
  for (const [groupIndex, group] of input.groups.entries()) {
    const path = `groups.${groupIndex}`;
    claimId(`${path}.id`, group.id, groupIds);
    const problem = groupLimitsProblem(group, group.options.length);
    if (problem) throw invalidField(`${path}.maxChoices`, problem);
    for (const [index, option] of group.options.entries()) {
      claimId(`${path}.options.${index}.id`, option.id, optionIds);
      checkAllergens(`${path}.options.${index}.allergens`, option.allergens);
    }
  }
}
