import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  addedAllergens,
  ALLERGEN_CODES,
  ALLERGENS,
  clashesWith,
  combineAllergens,
  hasClash,
  isDeclared,
  sameAllergens,
  UNDECLARED,
  type AllergenCode,
  type AllergenInfo,
} from './allergens';
import { always, declaredAllergens } from './test/arbitraries';
import { declares, NONE } from './test/samples';

const strength = (info: AllergenInfo, code: AllergenCode) =>
  2 * Number(info.contains.includes(code)) + Number(info.mayContain.includes(code));

it('knows 14 allergens', () => expect(new Set(ALLERGENS).size).toBe(14));

it('combines parts into the strongest warning that any of them gives, in any order', () =>
  always(
    fc.property(fc.array(declaredAllergens, { minLength: 1 }), parts => {
      const whole = combineAllergens(parts);
      expect(ALLERGEN_CODES.map(code => strength(whole, code))).toEqual(
        ALLERGEN_CODES.map(code => Math.max(...parts.map(part => strength(part, code)))),
      );
      expect(whole.none).toBe(parts.every(part => part.none));
      expect(combineAllergens([...parts].reverse())).toEqual(whole);
    }),
  ));

it('never makes "none" out of a blank', () => {
  expect(isDeclared(UNDECLARED)).toBe(false);
  expect(isDeclared(combineAllergens([]))).toBe(false);
  expect(isDeclared(combineAllergens([NONE, UNDECLARED]))).toBe(false);
  expect(sameAllergens(NONE, UNDECLARED)).toBe(false);
});

it('counts as added exactly the warnings that got stronger', () =>
  always(
    fc.property(declaredAllergens, declaredAllergens, (before, after) => {
      const added = addedAllergens(before, after);
      expect(ALLERGEN_CODES.map(code => strength(added, code))).toEqual(
        ALLERGEN_CODES.map(code =>
          strength(after, code) > strength(before, code) ? strength(after, code) : 0,
        ),
      );
    }),
  ));

it('compares by meaning, not by the order of the lists', () => {
  expect(sameAllergens(declares(['milk', 'eggs']), declares(['eggs', 'milk']))).toBe(true);
  expect(sameAllergens(declares(['milk']), declares([], ['milk']))).toBe(false);
  expect(sameAllergens(declares(['almond']), declares(['cashew']))).toBe(false);
});

it('finds a named nut or cereal under its allergen, and keeps peanuts apart', () => {
  const dish = declares(['almond', 'milk'], ['oats']);
  expect(clashesWith(dish, ['tree_nuts', 'gluten'])).toEqual(declares(['almond'], ['oats']));
  expect(hasClash(dish, ['peanuts'])).toBe(false);
});
