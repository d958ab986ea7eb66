import {
  ALLERGENS,
  ALLERGEN_LABELS,
  ALLERGEN_LEVELS,
  kindsOf,
  listsAny,
  type Allergen,
  type AllergenCode,
  type AllergenInfo,
  type AllergenKind,
  type AllergenLevel,
} from './allergens';

export const LEVEL_LABELS: Record<AllergenLevel, string> = {
  contains: 'Contains',
  mayContain: 'May contain',
};

export const NONE_OF_THE_14 = 'None of the 14 allergens';

export const kindLabel = (kind: AllergenKind) => (kind === 'brazil' ? 'Brazil nut' : kind);

/** One label for each of the 14 that `codes` touches: `Milk`, `Tree nuts (almond, cashew)`. */
export function allergenTags(
  codes: readonly AllergenCode[],
): { allergen: Allergen; label: string }[] {
  return ALLERGENS.flatMap(allergen => {
    const unnamed = codes.includes(allergen);
    const named: string[] = kindsOf(allergen)
      .filter(kind => codes.includes(kind))
      .map(kindLabel);
    if (named.length === 0) return unnamed ? [{ allergen, label: ALLERGEN_LABELS[allergen] }] : [];
    // Without this, almond plus an unnamed nut would read as almond alone.
    if (unnamed) named.push('others not named');
    return [{ allergen, label: `${ALLERGEN_LABELS[allergen]} (${named.join(', ')})` }];
  });
}

export const listAllergens = (codes: readonly AllergenCode[]) =>
  allergenTags(codes)
    .map(tag => tag.label)
    .join(', ');

/** `Contains: Gluten (wheat), Milk. May contain: Peanuts`. A blank never reads as "none". */
export function describeAllergens(info: AllergenInfo): string {
  if (!listsAny(info)) return info.none ? NONE_OF_THE_14 : 'Allergens not declared';
  return ALLERGEN_LEVELS.filter(level => info[level].length > 0)
    .map(level => `${LEVEL_LABELS[level]}: ${listAllergens(info[level])}`)
    .join('. ');
}
