import { isDeepStrictEqual } from 'node:util';
import type { AllergenInfo } from '@trundle/shared/allergens';
import { describeAllergens } from '@trundle/shared/allergenWords';
import type { OrderLine } from '@trundle/shared/api/orders';
import { correctedAllergens, lineKey } from '@trundle/shared/orderLines';
import { declaredAllergens } from '@trundle/shared/test/arbitraries';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { AppBasket } from '../../../test/support/AppBasket';
import {
  getLevels,
  parseHtmlMailLevels,
  parseLevels,
  parseMailLevels,
} from '../../test/allergen-oracle';
import { pushesTo, useOrdering } from '../../test/ordering';

const { server, settle, openStall, unpaid, placed, mailsTo } = useOrdering();

const RUN_OPTIONS = { seed: 2027, numRuns: 20, endOnFailure: true };
const OPTION_COUNT = 3;

const dishIndices = fc.nat(1);
const tapSequences = fc.array(fc.nat(OPTION_COUNT - 1), { maxLength: 4 });

/** `declarations` holds the dish's own allergens, followed by those of each option. */
const dishes = fc.record({
  maxChoices: fc.constantFrom(1, OPTION_COUNT),
  declarations: fc.array(declaredAllergens, {
    minLength: OPTION_COUNT + 1,
    maxLength: OPTION_COUNT + 1,
  }),
});
const menus = fc.tuple(dishes, dishes);
const selections = fc.record({ dishIndex: dishIndices, tapIndices: tapSequences });
const selectionLists = fc.array(selections, { minLength: 1, maxLength: 4 });
const editLists = fc.array(
  fc.record({
    dishIndex: dishIndices,
    declarationIndex: fc.nat(OPTION_COUNT),
    allergens: declaredAllergens,
  }),
  { minLength: 1, maxLength: 4 },
);

type Generated<T> = T extends fc.Arbitrary<infer Value> ? Value : never;

const getDisplayedLevels = (info: AllergenInfo) => parseLevels(describeAllergens(info));

/** Creates a trader with `menu`, and a customer whose basket holds `selected`. */
async function setUpScenario(
  menu: Generated<typeof menus>,
  selected: Generated<typeof selectionLists>,
) {
  const items = menu.map(
    ({ maxChoices, declarations: [allergens, ...optionAllergens] }, dishIndex) => {
      const options = optionAllergens.map((info, index) => ({
        name: `Extra ${index}`,
        pricePence: 50,
        allergens: info,
      }));
      return {
        name: `Dish ${dishIndex}`,
        allergens,
        groups: [{ name: 'Extras', minChoices: 0, maxChoices, options }],
      };
    },
  );
  const trader = await openStall({ items });
  const basket = new AppBasket(server.client(), trader.vendor.id);
  await basket.refreshMenu();
  const sheetLines = selected.map(({ dishIndex, tapIndices }) =>
    basket.addDish(dishIndex, tapIndices),
  );

  /** Applies the edit on the server and to `items`, which is the test's own record. */
  async function editMenu({
    dishIndex,
    declarationIndex,
    allergens,
  }: Generated<typeof editLists>[number]) {
    const storedItem = await trader.item(dishIndex);
    for (const item of [storedItem, items[dishIndex]]) {
      const parts = [item, ...item.groups[0].options];
      parts[declarationIndex].allergens = allergens;
    }
    await trader.editItem(storedItem, dishIndex);
  }

  function getDeclarations({ itemName, optionNames }: OrderLine) {
    const item = items.find(({ name }) => name === itemName);
    const options = item.groups[0].options.filter(({ name }) => optionNames.includes(name));
    return [item, ...options].map(part => part.allergens);
  }

  const getExpectedLevels = (line: OrderLine) => getLevels(...getDeclarations(line));
  const isStale = (line: OrderLine) =>
    !isDeepStrictEqual(getLevels(line.allergens), getExpectedLevels(line));

  return { trader, basket, sheetLines, editMenu, getDeclarations, getExpectedLevels, isStale };
}

/** The order as stored, as the trader's ticket and as the customer's tracking. */
async function readOrderCopies(
  trader: Awaited<ReturnType<typeof openStall>>,
  order: Awaited<ReturnType<typeof placed>>,
) {
  const [stored] = await server.sql('SELECT lines, corrections FROM orders WHERE id = $1', [
    order.id,
  ]);
  const [ticket] = await trader.board();
  return [stored, ticket, await order.read()];
}

it('shows on the item sheet what the dish and its selected options declare', async () => {
  const property = fc.asyncProperty(menus, selectionLists, async (menu, selected) => {
    const { sheetLines, getExpectedLevels } = await setUpScenario(menu, selected);
    expect(sheetLines.map(line => getDisplayedLevels(line.allergens))).toEqual(
      sheetLines.map(getExpectedLevels),
    );
  });
  await fc.assert(property, RUN_OPTIONS);
});

it('reports in the basket exactly the lines whose allergens differ from the sheet', async () => {
  const property = fc.asyncProperty(
    menus,
    selectionLists,
    editLists,
    async (menu, selected, edits) => {
      const { basket, sheetLines, editMenu, isStale } = await setUpScenario(menu, selected);
      for (const edit of edits) {
        await editMenu(edit);
        await basket.refreshMenu();
        basket.removeAndRestoreLine(basket.state.lines[0]);
      }

      const reportedKeys = basket.state.changes
        .filter(change => change.kind === 'allergens')
        .map(change => lineKey(change.line));
      expect(new Set(reportedKeys)).toEqual(new Set(sheetLines.filter(isStale).map(lineKey)));
    },
  );
  await fc.assert(property, RUN_OPTIONS);
});

it('refuses an unrefreshed basket exactly when its allergens are stale', async () => {
  const property = fc.asyncProperty(
    menus,
    selectionLists,
    editLists,
    async (menu, selected, edits) => {
      const { trader, basket, editMenu, isStale } = await setUpScenario(menu, selected);
      for (const edit of edits) await editMenu(edit);

      const { lines } = basket.state;
      const outcome = await unpaid(trader, { lines }).then(
        () => 'created',
        error => error.code,
      );
      expect(outcome).toBe(lines.some(isStale) ? 'order_changed' : 'created');
    },
  );
  await fc.assert(property, RUN_OPTIONS);
});

it('shows the declared allergens in basket, stored order, ticket, tracking and e-mail', async () => {
  const property = fc.asyncProperty(
    menus,
    selectionLists,
    editLists,
    tapSequences,
    async (menu, selected, edits, tapIndices) => {
      const { trader, basket, editMenu, getExpectedLevels } = await setUpScenario(menu, selected);
      for (const edit of edits) await editMenu(edit);
      basket.editLine(basket.state.lines[0], tapIndices);
      await basket.refreshMenu();

      const order = await placed(trader, { lines: basket.state.lines });
      const expected = basket.state.lines.map(getExpectedLevels);
      for (const { lines } of [basket.state, ...(await readOrderCopies(trader, order))]) {
        expect(lines.map(line => getDisplayedLevels(line.allergens))).toEqual(expected);
      }
      const [receipt] = await mailsTo(order.email);
      expect(parseMailLevels(receipt.text)).toEqual(expected);
      expect(parseHtmlMailLevels(receipt.html)).toEqual(expected);
    },
  );
  await fc.assert(property, RUN_OPTIONS);
});

it('keeps a live order frozen, and adds every allergen declared since as a correction', async () => {
  const property = fc.asyncProperty(
    menus,
    selectionLists,
    editLists,
    async (menu, selected, edits) => {
      const { trader, basket, editMenu, getDeclarations } = await setUpScenario(menu, selected);
      const { lines } = basket.state;
      const order = await placed(trader, { lines });
      const histories = lines.map(getDeclarations);
      for (const edit of edits) {
        await editMenu(edit);
        lines.forEach((line, index) => histories[index].push(...getDeclarations(line)));
      }

      const expected = histories.map(history => getLevels(...history));
      for (const copy of await readOrderCopies(trader, order)) {
        expect(copy.lines).toEqual(lines);
        expect(correctedAllergens(copy).map(getDisplayedLevels)).toEqual(expected);
      }
    },
  );
  await fc.assert(property, RUN_OPTIONS);
});

it('sends one push and one e-mail for each edit that adds an allergen to a live order', async () => {
  const property = fc.asyncProperty(
    menus,
    selections,
    editLists,
    async (menu, selection, edits) => {
      const { trader, basket, editMenu, getDeclarations } = await setUpScenario(menu, [selection]);
      const [line] = basket.state.lines;
      const order = await placed(trader, { lines: [line] });
      await settle();
      const history = getDeclarations(line);
      const expectedMails = [[getLevels(...history)]];

      for (const edit of edits) {
        await editMenu({ ...edit, dishIndex: selection.dishIndex });
        history.push(...getDeclarations(line));
        const lineLevels = [getLevels(...history)];
        if (!isDeepStrictEqual(lineLevels, expectedMails.at(-1))) expectedMails.push(lineLevels);

        const mails = await mailsTo(order.email);
        expect(mails.map(mail => parseMailLevels(mail.text))).toEqual(expectedMails);
        expect(mails.map(mail => parseHtmlMailLevels(mail.html))).toEqual(expectedMails);
        expect(await pushesTo(order)).toHaveLength(expectedMails.length);
      }
    },
  );
  await fc.assert(property, RUN_OPTIONS);
});
