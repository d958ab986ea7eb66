import { ALLERGEN_CODES, type AllergenInfo } from '@trundle/shared/allergens';

// This oracle shares no logic with the allergen rules that it checks.

const MAY_CONTAIN = 1;
const CONTAINS = 2;

/** The highest level at which any of `declarations` lists each allergen code. */
export function getLevels(...declarations: AllergenInfo[]) {
  const levels: Record<string, number> = {};
  for (const code of declarations.flatMap(info => info.mayContain)) levels[code] = MAY_CONTAIN;
  for (const code of declarations.flatMap(info => info.contains)) levels[code] = CONTAINS;
  return levels;
}

function parseCodes(text: string, levelLabel: string) {
  const lists = [...text.toLowerCase().matchAll(new RegExp(`${levelLabel}: ([^.\n]*)`, 'g'))];
  return lists.flatMap(([, list]) => {
    // "Gluten (wheat)" lists only `wheat`. With "others not named" it also lists `gluten`.
    const codeNames = list.replace(/(gluten|tree nuts) \((?![^)]*others not named)/g, '');
    return ALLERGEN_CODES.filter(code => codeNames.includes(code.replace('_', ' ')));
  });
}

/** The levels stated in customer-facing `text`. */
export const parseLevels = (text: string) =>
  getLevels({
    contains: parseCodes(text, 'contains'),
    mayContain: parseCodes(text, 'may contain'),
    none: false,
  });

/** The levels of each order line in a plain-text e-mail. */
export const parseMailLevels = (text: string) =>
  text.match(/^\d+ × .*(\n {2}.*)*/gm)!.map(parseLevels);

/** The levels of each order line in an HTML e-mail. */
export function parseHtmlMailLevels(html: string) {
  const table = html.slice(0, html.indexOf('</table>'));
  const [, ...lineTexts] = table.replace(/<[^>]*>/g, '\n').split(' × ');
  return lineTexts.map(parseLevels);
}
