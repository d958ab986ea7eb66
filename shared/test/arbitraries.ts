import fc from 'fast-check';
import { ALLERGEN_CODES, type AllergenInfo } from '../allergens';

/** Checks a property on the same inputs every time. */
export const always = <T>(property: fc.IProperty<T>) =>
  fc.assert(property, { seed: 2027, numRuns: 300 });

const codes = fc.shuffledSubarray(ALLERGEN_CODES, { maxLength: 3 });

export const declaredAllergens: fc.Arbitrary<AllergenInfo> = fc
  .tuple(codes, codes)
  .map(([contains, possible]) => ({
    contains,
    mayContain: possible.filter(code => !contains.includes(code)),
    none: contains.length + possible.length === 0,
  }));
