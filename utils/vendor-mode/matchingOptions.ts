import {
  addedAllergens,
  combineAllergens,
  isDeclared,
  listsAny,
  sameAllergens,
  UNDECLARED,
  type AllergenInfo,
} from '@trundle/shared/allergens';
import type { ItemInput, Menu, MenuItem, MenuOption, OptionInput } from '@trundle/shared/api/menu';
import { searchKey } from '@trundle/shared/discovery';
import { itemsOf, optionsOf } from '@trundle/shared/menuRules';

/** The `allergens` that a save added to the option called `name`. The lists may be empty. */
export interface AllergenAddition {
  name: string;
  allergens: AllergenInfo;
}

const hasName = (option: MenuOption, name: string) => searchKey(option.name) === searchKey(name);

/** Finds the saved version of `input`, or the option that a new `input` is an unchanged copy of. */
function findOriginal(savedOptions: MenuOption[], input: OptionInput) {
  if (input.id) return savedOptions.find(option => option.id === input.id);
  return savedOptions.find(
    option => hasName(option, input.name) && sameAllergens(option.allergens, input.allergens),
  );
}

/** Lists the allergens that saving `input` adds to its options, compared with `previousMenu`. */
export function listAdditions(
  previousMenu: Pick<Menu, 'sections'>,
  input: ItemInput,
): AllergenAddition[] {
  const savedOptions = itemsOf(previousMenu).flatMap(optionsOf);
  return input.groups
    .flatMap(group => group.options)
    .map(option => {
      const previous = findOriginal(savedOptions, option)?.allergens ?? UNDECLARED;
      return { name: option.name, allergens: addedAllergens(previous, option.allergens) };
    })
    .filter(addition => listsAny(addition.allergens));
}

// Excludes an undeclared option, because a partial declaration would put it on sale.
const lacksAddition = (option: MenuOption, addition: AllergenAddition) =>
  hasName(option, addition.name) &&
  isDeclared(option.allergens) &&
  listsAny(addedAllergens(option.allergens, addition.allergens));

export const needsAddition = (item: MenuItem, addition: AllergenAddition) =>
  optionsOf(item).some(option => lacksAddition(option, addition));

/** Lists the dishes that have an option with the name, but not the allergens, of an addition. */
export const listOutdatedItems = (menu: Pick<Menu, 'sections'>, additions: AllergenAddition[]) =>
  itemsOf(menu).filter(item => additions.some(addition => needsAddition(item, addition)));

/** Returns `item` with `additions` merged into its matching options. Removes no allergen. */
export function applyAdditions(item: MenuItem, additions: AllergenAddition[]): MenuItem {
  function updateOption(option: MenuOption): MenuOption {
    const missing = additions
      .filter(addition => lacksAddition(option, addition))
      .map(addition => addition.allergens);
    return { ...option, allergens: combineAllergens([option.allergens, ...missing]) };
  }
  const groups = item.groups.map(group => ({ ...group, options: group.options.map(updateOption) }));
  return { ...item, groups };
}
