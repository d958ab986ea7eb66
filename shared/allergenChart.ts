import {
  ALLERGENS,
  ALLERGEN_LEVELS,
  clashesWith,
  type Allergen,
  type AllergenInfo,
  type AllergenLevel,
} from './allergens';
import { describeKinds } from './allergenWords';
import type { Menu, MenuItem, MenuOption } from './api/menu';
import { optionsOf } from './menuRules';

export interface ChartCell {
  allergen: Allergen;
  /** Two when a dish contains one cereal or nut and may contain another. `kinds` may be blank. */
  marks: { level: AllergenLevel; kinds: string }[];
}

export interface ChartRow {
  id: string;
  /** The dish that an option belongs to, or the dish itself. */
  itemId: string;
  name: string;
  isOption: boolean;
  /** A row with no marks is "none of the 14" only when this says so. */
  allergens: AllergenInfo;
  /** One for each of the 14, in order. */
  cells: ChartCell[];
}

function cellOf(allergens: AllergenInfo, allergen: Allergen): ChartCell {
  const found = clashesWith(allergens, [allergen]);
  const levels = ALLERGEN_LEVELS.filter(level => found[level].length > 0);
  return {
    allergen,
    marks: levels.map(level => ({ level, kinds: describeKinds(found[level], allergen) })),
  };
}

const rowOf = (item: MenuItem, { id, name, allergens }: MenuItem | MenuOption): ChartRow => ({
  id,
  itemId: item.id,
  name,
  isOption: id !== item.id,
  allergens,
  cells: ALLERGENS.map(allergen => cellOf(allergens, allergen)),
});

/** Each section's dishes, with a dish's options beneath it. */
export const allergenChart = (menu: Pick<Menu, 'sections'>) =>
  menu.sections
    .filter(section => section.items.length > 0)
    .map(({ id, title, items }) => ({
      id,
      title,
      rows: items.flatMap(item => [item, ...optionsOf(item)].map(part => rowOf(item, part))),
    }));
