import type { AllergenCode } from '@trundle/shared/allergens';
import { createEmptyItem, EMPTY_GROUP, EMPTY_OPTION, type OptionDraft } from './itemDraft';
import { mergeItemEdits } from './mergeItemEdits';

const SALSA: OptionDraft = { ...EMPTY_OPTION, savedId: 'salsa', name: 'Salsa', pricePence: '0.50' };

const createItemContaining = (...contains: AllergenCode[]) => ({
  ...createEmptyItem('section'),
  allergens: { contains, mayContain: [], none: contains.length === 0 },
});

const createItemWithOptions = (options: OptionDraft[]) => ({
  ...createEmptyItem('section'),
  groups: [{ ...EMPTY_GROUP, savedId: 'group', options }],
});

function mergeOptions({ base, local, remote }: Record<'base' | 'local' | 'remote', OptionDraft[]>) {
  const merged = mergeItemEdits(
    createItemWithOptions(base),
    createItemWithOptions(local),
    createItemWithOptions(remote),
  );
  return merged.groups[0]?.options;
}

test('allergens added locally and remotely are both kept', () => {
  const merged = mergeItemEdits(
    createItemContaining('milk'),
    createItemContaining('milk', 'sesame'),
    createItemContaining('milk', 'peanuts'),
  );
  expect(merged.allergens.contains).toEqual(['milk', 'peanuts', 'sesame']);
});

test('a remotely added allergen overrides a local "none"', () => {
  const merged = mergeItemEdits(
    createItemContaining('milk'),
    createItemContaining(),
    createItemContaining('milk', 'peanuts'),
  );
  expect(merged.allergens).toMatchObject({ contains: ['peanuts'], none: false });
});

test('edits to different fields of one option are combined', () => {
  const options = mergeOptions({
    base: [SALSA],
    local: [{ ...SALSA, name: 'Hot salsa' }],
    remote: [{ ...SALSA, pricePence: '0.75' }],
  });
  expect(options).toEqual([{ ...SALSA, name: 'Hot salsa', pricePence: '0.75' }]);
});

test('a new option that was already saved is not duplicated', () => {
  const options = mergeOptions({
    base: [],
    local: [{ ...SALSA, savedId: null, pricePence: '0.5' }],
    remote: [SALSA],
  });
  expect(options).toEqual([SALSA]);
});

test('an option edited locally and deleted remotely becomes a new option', () => {
  const options = mergeOptions({
    base: [SALSA],
    local: [{ ...SALSA, name: 'Hot salsa' }],
    remote: [],
  });
  expect(options).toEqual([{ ...SALSA, name: 'Hot salsa', savedId: null }]);
});
