import { UNDECLARED } from '@trundle/shared/allergens';
import { toggleAllergen } from './toggleAllergen';

test('checking the other level moves the allergen to it', () => {
  const info = toggleAllergen(
    { ...UNDECLARED, contains: ['milk'] },
    { level: 'mayContain', allergen: 'milk' },
  );
  expect(info).toEqual({ ...UNDECLARED, mayContain: ['milk'] });
});

test('unchecking the last named nut leaves tree nuts declared', () => {
  const info = toggleAllergen(
    { ...UNDECLARED, contains: ['almond'] },
    { level: 'contains', allergen: 'tree_nuts', kind: 'almond' },
  );
  expect(info.contains).toEqual(['tree_nuts']);
});

test('two nuts can have different levels', () => {
  const info = toggleAllergen(
    { ...UNDECLARED, contains: ['almond'] },
    { level: 'mayContain', allergen: 'tree_nuts', kind: 'cashew' },
  );
  expect(info).toEqual({ contains: ['almond'], mayContain: ['cashew'], none: false });
});

test('unchecking the last allergen gives an undeclared list, not "none"', () => {
  const info = toggleAllergen(
    { ...UNDECLARED, contains: ['milk'] },
    { level: 'contains', allergen: 'milk' },
  );
  expect(info).toEqual(UNDECLARED);
});
