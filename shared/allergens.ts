/** The 14 allergens that UK law names. */
export const ALLERGEN_LABELS = {
  celery: 'Celery',
  gluten: 'Gluten',
  crustaceans: 'Crustaceans',
  eggs: 'Eggs',
  fish: 'Fish',
  lupin: 'Lupin',
  milk: 'Milk',
  molluscs: 'Molluscs',
  mustard: 'Mustard',
  peanuts: 'Peanuts',
  sesame: 'Sesame',
  soya: 'Soya',
  sulphites: 'Sulphites',
  tree_nuts: 'Tree nuts',
} as const;

export type Allergen = keyof typeof ALLERGEN_LABELS;

export const ALLERGENS = Object.keys(ALLERGEN_LABELS) as Allergen[];

const CEREALS = ['wheat', 'rye', 'barley', 'oats'] as const;
const NUTS = [
  'almond',
  'hazelnut',
  'walnut',
  'brazil',
  'cashew',
  'pecan',
  'pistachio',
  'macadamia',
] as const;

/** A particular cereal or tree nut. */
export type AllergenKind = (typeof CEREALS)[number] | (typeof NUTS)[number];

/** `almond` declares tree nuts and names one; `tree_nuts` declares them without naming which. */
export type AllergenCode = Allergen | AllergenKind;

const KINDS: Partial<Record<Allergen, readonly AllergenKind[]>> = {
  gluten: CEREALS,
  tree_nuts: NUTS,
};

export const kindsOf = (allergen: Allergen) => KINDS[allergen] ?? [];

export const codesOf = (allergen: Allergen): AllergenCode[] => [allergen, ...kindsOf(allergen)];

export const ALLERGEN_CODES = ALLERGENS.flatMap(codesOf);

export interface AllergenInfo {
  contains: AllergenCode[];
  mayContain: AllergenCode[];
  /** The explicit answer "None of the 14". Empty lists without it mean undeclared. */
  none: boolean;
}

export const ALLERGEN_LEVELS = ['contains', 'mayContain'] as const;

export type AllergenLevel = (typeof ALLERGEN_LEVELS)[number];

export const UNDECLARED: AllergenInfo = { contains: [], mayContain: [], none: false };

export const listsAny = (info: AllergenInfo) => info.contains.length + info.mayContain.length > 0;

export const isDeclared = (info: AllergenInfo) => info.none || listsAny(info);

/**
 * The union, in canonical order. Parts only ever add: "contains" outranks "may contain", and the
 * result is "None of the 14" only when every part says so.
 */
export function combineAllergens(parts: readonly AllergenInfo[]): AllergenInfo {
  const certain = new Set(parts.flatMap(part => part.contains));
  const possible = new Set(parts.flatMap(part => part.mayContain));
  return {
    contains: ALLERGEN_CODES.filter(code => certain.has(code)),
    mayContain: ALLERGEN_CODES.filter(code => possible.has(code) && !certain.has(code)),
    none: certain.size + possible.size === 0 && parts.length > 0 && parts.every(part => part.none),
  };
}

/** What `after` warns of that `before` did not: a new allergen, a raised level, another nut or cereal. */
export function addedAllergens(before: AllergenInfo, after: AllergenInfo): AllergenInfo {
  const both = combineAllergens([before, after]);
  return {
    contains: both.contains.filter(code => !before.contains.includes(code)),
    mayContain: both.mayContain.filter(code => !before.mayContain.includes(code)),
    none: false,
  };
}

export const sameAllergens = (a: AllergenInfo, b: AllergenInfo) =>
  JSON.stringify(combineAllergens([a])) === JSON.stringify(combineAllergens([b]));

/** The part of `info` that concerns someone avoiding `avoided`, levels kept. */
export function clashesWith(info: AllergenInfo, avoided: readonly Allergen[]): AllergenInfo {
  const codes = avoided.flatMap(codesOf);
  return {
    contains: info.contains.filter(code => codes.includes(code)),
    mayContain: info.mayContain.filter(code => codes.includes(code)),
    none: false,
  };
}

export const hasClash = (info: AllergenInfo, avoided: readonly Allergen[]) =>
  listsAny(clashesWith(info, avoided));
