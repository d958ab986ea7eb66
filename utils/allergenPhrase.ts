import { ALLERGEN_LEVELS, type AllergenInfo } from '@trundle/shared/allergens';
import { LEVEL_LABELS, listAllergens } from '@trundle/shared/allergenWords';

/** For the middle of a sentence: `contains Milk, Peanuts and may contain Sesame`. */
export const allergenPhrase = (info: AllergenInfo) =>
  ALLERGEN_LEVELS.filter(level => info[level].length > 0)
    .map(level => `${LEVEL_LABELS[level].toLowerCase()} ${listAllergens(info[level])}`)
    .join(' and ');

export const onYourList = (clashes: AllergenInfo) => `On your list: ${allergenPhrase(clashes)}`;
