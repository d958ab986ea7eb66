import {
  addedAllergens,
  clashesWith,
  combineAllergens,
  listsAny,
  type Allergen,
} from '@trundle/shared/allergens';
import type { Menu, MenuItem, OptionGroup } from '@trundle/shared/api/menu';
import { isOptionOnSale, optionsOf, unavoidableClashes } from '@trundle/shared/menuRules';
import { allergenPhrase, onYourList } from './allergenPhrase';

/** Where only one may be chosen, the new choice takes the place of the old. */
export function toggleOption(chosen: readonly string[], group: OptionGroup, id: string): string[] {
  if (chosen.includes(id) && !isPickOne(group)) return chosen.filter(each => each !== id);
  const replaced = group.maxChoices === 1 ? group.options.map(option => option.id) : [];
  return [...chosen.filter(each => !replaced.includes(each)), id];
}

export const isPickOne = (group: OptionGroup) => group.minChoices === 1 && group.maxChoices === 1;

/** What a menu row says beyond the dish's own tags, which know nothing of its options. */
export function dishWarnings(item: MenuItem, avoided: readonly Allergen[]) {
  const own = clashesWith(item.allergens, avoided);
  const unavoidable = unavoidableClashes(item, avoided);
  const inOptions = combineAllergens(
    optionsOf(item)
      .filter(isOptionOnSale)
      .map(option => option.allergens),
  );
  const forced = addedAllergens(own, unavoidable);
  const avoidable = addedAllergens(unavoidable, clashesWith(inOptions, avoided));

  const warnings: { level: 'clash' | 'care' | 'note'; words: string }[] = [];
  if (listsAny(own)) warnings.push({ level: 'clash', words: onYourList(own) });
  if (listsAny(forced))
    warnings.push({ level: 'clash', words: `A required choice ${allergenPhrase(forced)}` });
  if (listsAny(avoidable))
    warnings.push({ level: 'care', words: `At least one option ${allergenPhrase(avoidable)}` });
  if (warnings.length === 0 && listsAny(addedAllergens(item.allergens, inOptions)))
    warnings.push({ level: 'note', words: 'Options can add allergens' });
  return warnings;
}

export type MenuEntry = { id: string; title?: string; item?: MenuItem };

/** Headings and dishes as one list, without the dishes that cannot be had clear of `hiding`. */
export function menuEntries(menu: Pick<Menu, 'sections'>, hiding: readonly Allergen[]) {
  let hidden = 0;
  const entries = menu.sections.flatMap(({ id, title, items }): MenuEntry[] => {
    const shown = items.filter(
      item => hiding.length === 0 || !listsAny(unavoidableClashes(item, hiding)),
    );
    hidden += items.length - shown.length;
    return shown.length > 0 ? [{ id, title }, ...shown.map(item => ({ id: item.id, item }))] : [];
  });
  return { entries, hidden };
}
