import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildChartCells, buildChartSections } from './allergenChart';
import { hasClash, isDeclared, listsAny, UNDECLARED } from './allergens';
import {
  customerMenu,
  describeChoiceLimits,
  groupLimitsProblem,
  isItemOnSale,
  isOptionOnSale,
  itemsOf,
  optionsOf,
  unavoidableClashes,
  unmetGroups,
} from './menuRules';
import { buildLine } from './orderLines';

const NONE = { ...UNDECLARED, none: true };
const food = {
  id: fc.uuid(),
  soldOut: fc.constantFrom(false, false, false, true),
  allergens: fc.constantFrom(
    NONE,
    { ...UNDECLARED, contains: ['milk'] },
    { ...UNDECLARED, contains: ['wheat'] },
    { ...UNDECLARED, mayContain: ['almond'] },
    UNDECLARED,
  ),
};
const group = fc.record({
  minChoices: fc.nat(2),
  maxChoices: fc.constant(2),
  options: fc.array(fc.record(food), { minLength: 2, maxLength: 3 }),
});
const anyItem = fc.record({
  ...food,
  portionsLeft: fc.constantFrom(null, 5, 1, 0),
  groups: fc.array(group, { maxLength: 2 }),
});
const forAnyItem = check =>
  fc.assert(fc.property(anyItem, check), { seed: 9, numRuns: 600, unbiased: true });
const menuOf = item => ({
  vendorId: 'v',
  allergensConfirmedAt: null,
  sections: [{ id: 's', title: 'Mains', items: [item] }],
});

/** Every set of options that a customer could order, found by trying them all. */
const orderableChoices = item =>
  optionsOf(item)
    .filter(isOptionOnSale)
    .reduce((sets, option) => sets.flatMap(set => [set, [...set, option.id]]), [[]])
    .filter(ids => unmetGroups(item, ids).length === 0);

it('sells a declared dish in stock exactly when some choice meets its limits', () =>
  forAnyItem(item => {
    const inStock = !item.soldOut && item.portionsLeft !== 0;
    expect(isItemOnSale(item)).toBe(
      item.allergens !== UNDECLARED && inStock && orderableChoices(item).length > 0,
    );
  }));

it('shows customers nothing undeclared, and neither adds nor removes a way to order', () =>
  forAnyItem(item => {
    const menu = customerMenu(menuOf(item));
    expect(menu.sections).toHaveLength(item.allergens === UNDECLARED ? 0 : 1);
    for (const shown of itemsOf(menu)) {
      expect(optionsOf(shown)).toEqual(
        optionsOf(item).filter(option => isDeclared(option.allergens)),
      );
      expect(orderableChoices(shown)).toEqual(orderableChoices(item));
    }
  }));

it('counts a dish as clashing exactly when every way to order it does', () =>
  forAnyItem(item => {
    fc.pre(isItemOnSale(item));
    const clashes = ids => hasClash(buildLine(item, ids, 1).allergens, ['tree_nuts']);
    expect(listsAny(unavoidableClashes(item, ['tree_nuts']))).toBe(
      orderableChoices(item).every(clashes),
    );
  }));

it('charts a dish followed by each of its options', () =>
  forAnyItem(item => {
    const [{ rows }] = buildChartSections(menuOf(item));
    const parts = [item, ...optionsOf(item)];
    expect(rows).toMatchObject(parts.map(({ id, allergens }) => ({ id, allergens })));
  }));

it('marks exactly the declared allergens in the chart cells', () =>
  forAnyItem(({ allergens }) => {
    const cells = buildChartCells(allergens);
    expect(cells.filter(cell => cell.marks.length > 0)).toEqual(
      cells.filter(cell => hasClash(allergens, [cell.allergen])),
    );
  }));

it.each([
  [0, 1, 0, 'Add at least one option'],
  [0, 0, 2, 'Customers must be able to choose at least one'],
  [2, 1, 2, "The fewest choices can't be more than the most"],
  [1, 3, 2, "The most choices can't be more than the number of options"],
  [2, 2, 2, null],
])('judges limits of %d to %d over %d options', (minChoices, maxChoices, options, problem) => {
  expect(groupLimitsProblem({ minChoices, maxChoices }, options)).toBe(problem);
});

it.each([
  [0, 2, 'Optional, up to 2'],
  [1, 1, 'Choose 1'],
  [1, 3, 'Choose 1 to 3'],
])('words limits of %d to %d', (minChoices, maxChoices, words) => {
  expect(describeChoiceLimits({ minChoices, maxChoices })).toBe(words);
});
