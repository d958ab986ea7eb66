import type { AllergenCode, AllergenInfo } from '@trundle/shared/allergens';
import type { GroupInput, ItemInput, OptionInput } from '@trundle/shared/api/menu';

/** Reads `wheat milk peanuts?`, where a question mark means "may contain". */
function declared(words: string): AllergenInfo {
  const codes = (pattern: RegExp) => (words.match(pattern) ?? []) as AllergenCode[];
  return { contains: codes(/\w+\b(?!\?)/g), mayContain: codes(/\w+(?=\?)/g), none: words === '' };
}

export const extra = (name: string, pricePence = 0, allergens = ''): OptionInput => ({
  name,
  pricePence,
  allergens: declared(allergens),
});

export const oneOf = (name: string, ...options: OptionInput[]): GroupInput => ({
  name,
  minChoices: 1,
  maxChoices: 1,
  options,
});

export const anyOf = (name: string, ...options: OptionInput[]): GroupInput => ({
  name,
  minChoices: 0,
  maxChoices: options.length,
  options,
});

export type Dish = Omit<ItemInput, 'sectionId'>;

export const dish = (
  name: string,
  pricePence: number,
  allergens: string,
  description = '',
  ...groups: GroupInput[]
): Dish => ({
  ...extra(name, pricePence, allergens),
  description,
  groups,
});
