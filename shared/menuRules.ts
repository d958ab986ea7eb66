import {
  combineAllergens,
  clashesWith,
  hasClash,
  isDeclared,
  type Allergen,
  type AllergenInfo,
} from './allergens';
import type { Menu, MenuItem, MenuOption, OptionGroup } from './api/menu';

export const itemsOf = (menu: Pick<Menu, 'sections'>) =>
  menu.sections.flatMap(section => section.items);

export const optionsOf = (item: MenuItem) => item.groups.flatMap(group => group.options);

export const isOptionOnSale = (option: MenuOption) =>
  !option.soldOut && isDeclared(option.allergens);

/** False too when a required choice has too few options left. */
export const isItemOnSale = (item: MenuItem) =>
  isDeclared(item.allergens) &&
  !item.soldOut &&
  item.portionsLeft !== 0 &&
  item.groups.every(group => group.options.filter(isOptionOnSale).length >= group.minChoices);

/** What customers see: nothing undeclared, and no section left empty by that. */
export function customerMenu(menu: Menu): Menu {
  const declared = <T extends { allergens: AllergenInfo }>(list: T[]) =>
    list.filter(each => isDeclared(each.allergens));
  const sections = menu.sections.map(section => ({
    ...section,
    items: declared(section.items).map(item => ({
      ...item,
      groups: item.groups
        .map(group => ({ ...group, options: declared(group.options) }))
        .filter(group => group.options.length > 0 || group.minChoices > 0),
    })),
  }));
  return { ...menu, sections: sections.filter(section => section.items.length > 0) };
}

type ChoiceLimits = Pick<OptionGroup, 'minChoices' | 'maxChoices'>;

/** Why nobody could meet a group's limits, or null. */
export function groupLimitsProblem(
  { minChoices, maxChoices }: ChoiceLimits,
  optionCount: number,
): string | null {
  if (optionCount === 0) return 'Add at least one option';
  if (maxChoices < 1) return 'Customers must be able to choose at least one';
  if (minChoices > maxChoices) return "The fewest choices can't be more than the most";
  if (maxChoices > optionCount) return "The most choices can't be more than the number of options";
  return null;
}

export function describeChoiceLimits({ minChoices, maxChoices }: ChoiceLimits): string {
  if (minChoices === 0) return `Optional, up to ${maxChoices}`;
  return minChoices === maxChoices
    ? `Choose ${minChoices}`
    : `Choose ${minChoices} to ${maxChoices}`;
}

/** The groups in which too few or too many are chosen. */
export const unmetGroups = (item: MenuItem, optionIds: readonly string[]) =>
  item.groups.filter(group => {
    const chosen = group.options.filter(option => optionIds.includes(option.id)).length;
    return chosen < group.minChoices || chosen > group.maxChoices;
  });

/** The dish's own clashes, with those of any required choice that cannot be met without one. */
export function unavoidableClashes(item: MenuItem, avoided: readonly Allergen[]): AllergenInfo {
  const forced = item.groups.flatMap(group => {
    const onSale = group.options.filter(isOptionOnSale);
    const clear = onSale.filter(option => !hasClash(option.allergens, avoided));
    return clear.length < group.minChoices ? onSale : [];
  });
  return clashesWith(combineAllergens([item, ...forced].map(part => part.allergens)), avoided);
}
