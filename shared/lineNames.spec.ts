import { expect, it } from 'vitest';
import { buildLine, refreshLines } from './orderLines';
import { taco } from './test/samples';

function listRenameChanges(previousName: string, currentName: string) {
  const seenLine = buildLine(taco({ name: previousName }), [], 1);
  return refreshLines([taco({ name: currentName })], [seenLine]).changes;
}

it.each([
  ['Chicken wrap', 'Pork wrap'],
  ['鸡肉饺子', '猪肉饺子'],
  ['Wrap 🐔', 'Wrap 🐷'],
  ['Cola 1.5 L', 'Cola 15 L'],
])('reports an item renamed from "%s" to "%s"', (previousName, currentName) => {
  expect(listRenameChanges(previousName, currentName)).toMatchObject([
    { kind: 'name', lineIndex: 0, was: { itemName: previousName }, now: { itemName: currentName } },
  ]);
});

it.each([
  ['Chicken wrap', 'CHICKEN Wrap'],
  ['Jalapeno taco', 'Jalapeño taco'],
  ['Chefs peri peri', 'Chef’s peri-peri!'],
  ['Mac & cheese', 'Mac and cheese'],
])('ignores an item respelled from "%s" to "%s"', (previousName, currentName) => {
  expect(listRenameChanges(previousName, currentName)).toEqual([]);
});

it('reports a renamed option that is selected', () => {
  const seenLine = buildLine(taco(), ['satay'], 1);
  expect(refreshLines([taco({ satay: { name: 'Mole' } })], [seenLine]).changes).toMatchObject([
    { kind: 'name', was: { optionNames: ['Satay'] }, now: { optionNames: ['Mole'] } },
  ]);
});

it('ignores a renamed option that is not selected', () => {
  const seenLine = buildLine(taco(), ['guacamole'], 1);
  expect(refreshLines([taco({ satay: { name: 'Mole' } })], [seenLine]).changes).toEqual([]);
});

it('ignores reordered options', () => {
  const seenLine = buildLine(taco(), ['guacamole', 'satay'], 1);
  const groups = taco().groups.map(group => ({ ...group, options: [...group.options].reverse() }));
  expect(refreshLines([taco({ groups })], [seenLine]).changes).toEqual([]);
});

it('reports a selected option whose seen name is missing', () => {
  const seenLine = { ...buildLine(taco(), ['satay'], 1), optionNames: [] };
  expect(refreshLines([taco()], [seenLine]).changes).toMatchObject([{ kind: 'name' }]);
});
