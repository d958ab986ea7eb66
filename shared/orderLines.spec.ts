import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { UNDECLARED } from './allergens';
import { buildLine, correctedAllergens, correctionsFor, lineKey, refreshLines } from './orderLines';
import { always, declaredAllergens } from './test/arbitraries';
import { at, declares, NONE, taco } from './test/samples';

const withSatay = buildLine(taco(), ['satay'], 2);

describe('a line', () => {
  it("has its options' prices and allergens, in the menu's order", () => {
    expect(buildLine(taco(), ['satay', 'guacamole'], 2)).toMatchObject({
      optionNames: ['Guacamole', 'Satay'],
      unitPence: 950,
      allergens: declares(['milk', 'peanuts', 'sesame']),
    });
  });

  it('keeps its milk with "no cheese"', () => {
    expect(buildLine(taco(), ['no-cheese'], 1).allergens).toEqual(declares(['milk']));
  });

  it('merges only with the same choices', () => {
    const key = (...optionIds: string[]) => lineKey({ itemId: 'taco', optionIds });
    expect(key('a', 'b')).toBe(key('b', 'a'));
    expect(key('a', 'b')).not.toBe(key('a'));
  });
});

describe('refreshing lines', () => {
  it('changes nothing on the same menu', () => {
    expect(refreshLines([taco()], [withSatay])).toEqual({ lines: [withSatay], changes: [] });
  });

  it.each([
    ['off_menu', { id: 'other' }],
    ['sold_out', { soldOut: true }],
    ['sold_out', { portionsLeft: 0 }],
    ['sold_out', { allergens: UNDECLARED }],
    ['option_sold_out', { satay: { soldOut: true } }],
    ['option_sold_out', { satay: { allergens: UNDECLARED } }],
    ['invalid_options', { minChoices: 2 }],
    ['invalid_options', { satay: { id: 'other' } }],
  ])('drops a line as %s after %j', (kind, edit) => {
    expect(refreshLines([taco(edit)], [withSatay])).toEqual({
      lines: [],
      changes: [{ kind, lineIndex: 0 }],
    });
  });

  it('shows old beside new', () => {
    const edited = taco({ portionsLeft: 1, satay: { pricePence: 120, allergens: NONE } });
    expect(refreshLines([edited], [withSatay]).changes).toMatchObject([
      { kind: 'portions', was: 2, now: 1 },
      { kind: 'price', was: 800, now: 820 },
      { kind: 'allergens', was: withSatay.allergens, now: declares(['milk']) },
    ]);
  });

  it('shares the portions left between lines of one item', () =>
    always(
      fc.property(fc.nat(30), fc.array(fc.integer({ min: 1, max: 9 })), (portionsLeft, amounts) => {
        const wanted = amounts.reduce((sum, qty) => sum + qty, 0);
        const seen = amounts.map(qty => ({ ...withSatay, qty }));
        const { lines, changes } = refreshLines([taco({ portionsLeft })], seen);
        expect(lines.reduce((sum, line) => sum + line.qty, 0)).toBe(Math.min(wanted, portionsLeft));
        expect(changes.length > 0).toBe(wanted > portionsLeft);
      }),
    ));
});

describe('corrections', () => {
  it('touch only the lines that have the edited option', () => {
    const order = { lines: [buildLine(taco(), [], 1), withSatay], corrections: [] };
    const edited = taco({ satay: { allergens: declares(['peanuts', 'soya']) } });
    expect(correctionsFor(order, edited)).toEqual([{ lineIndex: 1, added: declares(['soya']) }]);
    expect(correctionsFor(order, { ...edited, id: 'other' })).toEqual([]);
  });

  it('keep every allergen that the dish ever had, and report none twice', () =>
    always(
      fc.property(declaredAllergens, fc.array(declaredAllergens), (original, edits) => {
        const lines = [buildLine(taco({ allergens: original }), [], 1)];
        const order = { lines, corrections: [] as any[] };
        for (const allergens of edits) {
          const due = correctionsFor(order, taco({ allergens }));
          order.corrections.push(...due.map(each => ({ ...each, at: at('12:00') })));
          expect(correctionsFor(order, taco({ allergens }))).toEqual([]);
        }
        const [{ contains, mayContain }] = correctedAllergens(order);
        const history = [original, ...edits];
        expect(new Set(contains)).toEqual(new Set(history.flatMap(each => each.contains)));
        expect([...contains, ...mayContain]).toEqual(
          expect.arrayContaining(history.flatMap(each => each.mayContain)),
        );
      }),
    ));
});
