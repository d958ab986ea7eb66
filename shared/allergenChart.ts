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

interface ChartCell {
  allergen: Allergen;
  /** Two when a dish contains one cereal or nut and may contain another. `kinds` may be empty. */
  marks: { level: AllergenLevel; kinds: string }[];
}

export interface ChartRow {
  id: string;
  /** The dish that an option belongs to, or the dish itself. */
  itemId: string;
  itemName: string;
  name: string;
  isOption: boolean;
  allergens: AllergenInfo;
}

function buildCell(allergens: AllergenInfo, allergen: Allergen): ChartCell {
  const matches = clashesWith(allergens, [allergen]);
  const levels = ALLERGEN_LEVELS.filter(level => matches[level].length > 0);
  return {
    allergen,
    marks: levels.map(level => ({ level, kinds: describeKinds(matches[level], allergen) })),
  };
}

/** One cell per allergen, in column order. No marks means "none of the 14" only if `allergens.none` is set. */
export const buildChartCells = (allergens: AllergenInfo) =>
  ALLERGENS.map(allergen => buildCell(allergens, allergen));

const buildRow = (item: MenuItem, { id, name, allergens }: MenuItem | MenuOption): ChartRow => ({
  id,
  itemId: item.id,
  itemName: item.name,
  name,
  isOption: id !== item.id,
  allergens,
});

/** The non-empty sections, each with a row per dish followed by a row per option. */
export const buildChartSections = (menu: Pick<Menu, 'sections'>) =>
  menu.sections
    .filter(section => section.items.length > 0)
    .map(({ id, title, items }) => ({
      id,
      title,
      rows: items.flatMap(item => [item, ...optionsOf(item)].map(part => buildRow(item, part))),
    }));
