import fc from 'fast-check';
import { expect, it } from 'vitest';
import { UNDECLARED } from './allergens';
import { describeAllergens } from './allergenWords';
import { always, declaredAllergens } from './test/arbitraries';
import { declares, NONE } from './test/samples';

it.each([
  ['None of the 14 allergens', NONE],
  ['Allergens not declared', UNDECLARED],
  [
    'Contains: Gluten (wheat), Milk. May contain: Peanuts',
    declares(['milk', 'wheat'], ['peanuts']),
  ],
  ['Contains: Tree nuts (Brazil nut, others not named)', declares(['tree_nuts', 'brazil'])],
  ['Contains: Tree nuts (almond). May contain: Tree nuts', declares(['almond'], ['tree_nuts'])],
  ['Contains: Milk', { ...declares(['milk']), none: true }],
])('says "%s"', (words, info) => expect(describeAllergens(info)).toBe(words));

it('names every allergen at its own level, and makes no promise', () =>
  always(
    fc.property(declaredAllergens, info => {
      const words = describeAllergens(info).toLowerCase();
      const [certain, possible] = words.split('may contain:');
      for (const code of info.contains) expect(certain).toContain(code.replace('_', ' '));
      for (const code of info.mayContain) expect(possible).toContain(code.replace('_', ' '));
      expect(words).not.toMatch(/safe|free/);
    }),
  ));
