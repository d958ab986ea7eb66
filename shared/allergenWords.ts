import {
  ALLERGENS,
  ALLERGEN_LABELS,
  ALLERGEN_LEVELS,
  codesOf,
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

// An option has its own wording, so that it cannot be read as describing the whole dish.
export const OPTION_LEVEL_LABELS: Record<AllergenLevel, string> = {
  contains: 'Adds',
  mayContain: 'May add',
};

export const ADDS_NONE_OF_THE_14 = 'Adds none of the 14 allergens';

export const kindLabel = (kind: AllergenKind) => (kind === 'brazil' ? 'Brazil nut' : kind);

/** The cereals or nuts that `codes` names, as `almond, cashew`; blank when it names none. */
export function describeKinds(codes: readonly AllergenCode[], allergen: Allergen): string {
  const named: string[] = kindsOf(allergen)
    .filter(kind => codes.includes(kind))
    .map(kindLabel);
  // Without this, almond plus an unnamed nut would read as almond alone.
  if (named.length > 0 && codes.includes(allergen)) named.push('others not named');
  return named.join(', ');
}

/** One label for each of the 14 that `codes` touches: `Milk`, `Tree nuts (almond, cashew)`. */
export function allergenTags(
  codes: readonly AllergenCode[],
): { allergen: Allergen; label: string }[] {
  return ALLERGENS.filter(allergen => codesOf(allergen).some(code => codes.includes(code))).map(
    allergen => {
      const kinds = describeKinds(codes, allergen);
      return { allergen, label: ALLERGEN_LABELS[allergen] + (kinds && ` (${kinds})`) };
    },
  );
}

export const listAllergens = (codes: readonly AllergenCode[]) =>
  allergenTags(codes)
    .map(tag => tag.label)
    .join(', ');

const NOT_DECLARED = 'Allergens not declared';

const describeLevels = (info: AllergenInfo, labels: Record<AllergenLevel, string>) =>
  ALLERGEN_LEVELS.filter(level => info[level].length > 0)
    .map(level => `${labels[level]}: ${listAllergens(info[level])}`)
    .join('. ');

/** `Contains: Gluten (wheat), Milk. May contain: Peanuts`. An undeclared `info` never reads as "none". */
export function describeAllergens(info: AllergenInfo): string {
  if (!listsAny(info)) return info.none ? NONE_OF_THE_14 : NOT_DECLARED;
  return describeLevels(info, LEVEL_LABELS);
}

/** `Adds: Milk. May add: Peanuts`. */
export function describeOptionAllergens(info: AllergenInfo): string {
  if (!listsAny(info)) return info.none ? ADDS_NONE_OF_THE_14 : NOT_DECLARED;
  return describeLevels(info, OPTION_LEVEL_LABELS);
}
