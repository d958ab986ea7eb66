import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ALLERGEN_LABELS } from './allergens';
import { findMentionedAllergens, readsLikeAllergy } from './allergyNotes';
import { always } from './test/arbitraries';

it.each([
  'My son is allergic to sesame',
  'nut alergy!!',
  'COELIAC',
  'she carries an EpiPen',
  'lactose intolerant',
  'gluten-free please',
  'dairyfree',
  'GF wrap',
  'I can’t have prawns',
  'no peanuts',
  "don't put egg in it",
  'leave out the almonds',
  'no treenuts',
  'sesame makes him ill',
  'severe peanut',
])('prompts on "%s"', note => expect(readsLikeAllergy(note)).toBe(true));

it.each(['', 'No onions', 'extra peanuts please', 'Not for ten minutes', 'Ring the bell at no 4'])(
  'lets "%s" pass',
  note => expect(readsLikeAllergy(note)).toBe(false),
);

it('prompts on avoiding any of the 14, whatever else the note says', () => {
  const labels = fc.mixedCase(fc.constantFrom(...Object.values(ALLERGEN_LABELS)));
  const avoiding = fc.constantFrom('no', 'without', 'cannot eat', 'must avoid');
  always(
    fc.property(fc.string(), avoiding, labels, fc.string(), (...parts) =>
      readsLikeAllergy(parts.join(' ')),
    ),
  );
});

it.each([
  ['My son is allergic to peanuts', ['peanuts']],
  ['nut alergy!!', ['peanuts', 'tree_nuts']],
  ['no almonds or EGG', ['eggs', 'tree_nuts']],
  ['coeliac and dairyfree', ['gluten', 'milk']],
  ['no shellfish', ['crustaceans', 'molluscs']],
  ['allergic to coconut', []],
])('finds the allergens named in "%s"', (note, expected) =>
  expect(findMentionedAllergens(note)).toEqual(expected),
);
