import { isDeepStrictEqual } from 'node:util';
import { ALLERGEN_CODES, type AllergenInfo } from '@trundle/shared/allergens';
import { itemsOf, optionsOf } from '@trundle/shared/menuRules';
import { buildLine, correctedAllergens } from '@trundle/shared/orderLines';
import { declaredAllergens } from '@trundle/shared/test/arbitraries';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { payByCard } from '../../../test/stand-ins/switch';
import { contains, NONE } from '../../../test/support/trader';
import { MINUTE, NO_MONEY, pushesTo, useOrdering } from '../../test/ordering';
import { Database } from '../database/database.service';

const { server, openStall, unpaid, placed, moneyOf, mailsTo } = useOrdering();

it("freezes a line's allergens, and shows a correction beside them", async () => {
  const stall = await openStall();
  const [taco] = stall.items;
  const order = await placed(stall, { lines: [buildLine(taco, [optionsOf(taco)[1].id], 1)] });
  await stall.move(order.id, 'accepted');
  const [receipt] = await mailsTo(order.email);
  for (const body of [receipt.text, receipt.html])
    for (const fact of [order.publicRef, 'Contains: Milk, Peanuts, Sesame', '£8.00', '12:30'])
      expect(body).toContain(fact);

  await stall.editItem({ name: 'Vegan taco', pricePence: 900, allergens: NONE });
  await expect(order.cancel()).rejects.toMatchObject({ code: 'wrong_status' });
  await stall.editItem({ allergens: contains('cashew') });
  await server.advance(2 * MINUTE);

  const frozen = {
    itemName: 'Taco',
    unitPence: 800,
    allergens: contains('milk', 'peanuts', 'sesame'),
  };
  const seen = { lines: [frozen], corrections: [{ lineIndex: 0, added: contains('cashew') }] };
  const news = expect.stringContaining('Contains: Tree nuts (cashew)');
  expect([await order.read(), ...(await stall.board())]).toMatchObject([seen, seen]);
  expect((await pushesTo(order)).slice(2)).toMatchObject([
    { kind: 'allergen_correction', body: news },
  ]);
  expect((await mailsTo(order.email)).slice(1)).toMatchObject([{ text: news, html: news }]);
  await order.cancel();
  expect(await moneyOf(order.id)).toEqual(NO_MONEY);
});

it('corrects an order that was checked, but not yet placed, when the allergens changed', async () => {
  const stall = await openStall();
  const order = await unpaid(stall, {}, await server.signedIn());
  server.switch.setFaults({ dropWebhook: 1 });
  await payByCard(order.payment);
  const waiting = () =>
    server.sql(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );

  // With the customer's row locked, placing stalls after its check, as it addresses their push.
  const both = await server.get(Database).transaction(async tx => {
    await tx.rows('SELECT FROM users WHERE id = $1 FOR UPDATE', [order.client.profile.id]);
    const placing = order.confirm();
    await expect.poll(waiting).toHaveLength(1);
    const editing = stall.editItem({ allergens: contains('eggs', 'milk') });
    await expect.poll(waiting).toHaveLength(2);
    return [placing, editing];
  });
  await Promise.all(both);
  expect((await order.read()).corrections).toMatchObject([{ added: contains('eggs') }]);
});

it('keeps markup as text in e-mail', async () => {
  const name = '<img src=x> & "Co"';
  const groups = [
    { name, minChoices: 1, maxChoices: 1, options: [{ name, pricePence: 0, allergens: NONE }] },
  ];
  const stall = await openStall({
    vendor: { name },
    items: [{ name, groups }],
    pitch: { placeLabel: name },
  });
  const order = await placed(stall, {
    lines: [buildLine(stall.items[0], [optionsOf(stall.items[0])[0].id], 1)],
  });
  await stall.move(order.id, 'rejected', { reason: name });
  const mails = await mailsTo(order.email);
  expect(mails).toHaveLength(2);
  for (const { text, html } of mails) {
    expect(text).toContain(`1 × ${name}`);
    expect(html).toContain('&lt;img');
    expect(html).not.toContain('<img');
  }
});

// The oracle below shares no code with the rules: a warning is a number, and the highest wins.

function strongest(parts: AllergenInfo[]) {
  const levels: Record<string, number> = {};
  for (const part of parts) for (const code of part.mayContain) levels[code] = 1;
  for (const part of parts) for (const code of part.contains) levels[code] = 2;
  return levels;
}

function warningsInMail(text: string, dish: string) {
  const notes = new RegExp(`× ${dish}: .*((\n  .*)*)`).exec(text)![1].toLowerCase();
  const codesAfter = (heading: string) =>
    [...notes.matchAll(new RegExp(`${heading}: ([^.\n]*)`, 'g'))].flatMap(([, list]) => {
      const named = list.replace(/(gluten|tree nuts) \((?![^)]*others not named)/g, '');
      return ALLERGEN_CODES.filter(code => named.includes(code.replace('_', ' ')));
    });
  return strongest([
    { contains: codesAfter('contains'), mayContain: codesAfter('may contain'), none: false },
  ]);
}

it('loses no allergen between menu, basket, order, ticket and e-mail', async () => {
  const DISHES = ['Dish A', 'Dish B'];
  const stall = await openStall({ items: DISHES.map(name => ({ name })) });
  // A dish's own allergens, then those of its three options.
  const recipe = fc.array(declaredAllergens, { minLength: 4, maxLength: 4 });
  const choice = fc.subarray([1, 2, 3]);
  const edits = fc.array(fc.tuple(fc.nat(1), fc.nat(3), declaredAllergens), { maxLength: 3 });

  const property = fc.asyncProperty(
    fc.tuple(recipe, recipe),
    fc.tuple(choice, choice),
    edits,
    edits,
    async (start, choices, beforePaying, afterPaying) => {
      const recipes = structuredClone(start);
      const partsNow = () =>
        choices.map((chosen, dish) => [0, ...chosen].map(part => recipes[dish][part]));
      async function edit([dish, part, declared]: [number, number, AllergenInfo]) {
        recipes[dish][part] = declared;
        const [allergens, ...extras] = recipes[dish];
        const [group] = (await stall.item(dish)).groups;
        const options = extras.map((each, n) => ({
          id: group?.options[n].id,
          name: `Extra ${n}`,
          pricePence: 50,
          allergens: each,
        }));
        await stall.editItem(
          {
            allergens,
            groups: [{ id: group?.id, name: 'Extras', minChoices: 0, maxChoices: 3, options }],
          },
          dish,
        );
      }
      async function fillBasket() {
        const menu = await server
          .client()
          .call('GET /v1/vendors/:id/menu', { id: stall.vendor.id });
        const lines = itemsOf(menu).map((item, dish) =>
          buildLine(
            item,
            choices[dish].map(part => optionsOf(item)[part - 1].id),
            1,
          ),
        );
        expect(lines.map(line => strongest([line.allergens]))).toEqual(partsNow().map(strongest));
        return { lines, warnings: partsNow().map(strongest) };
      }

      for (const dish of [0, 1]) await edit([dish, 0, recipes[dish][0]]);
      const stale = await fillBasket();
      for (const each of beforePaying) await edit(each);
      const { lines, warnings } = await fillBasket();
      const passes = await unpaid(stall, { lines: stale.lines }).then(
        () => true,
        () => false,
      );
      expect(passes).toBe(isDeepStrictEqual(stale.warnings, warnings));

      const order = await placed(stall, { lines });
      const [receipt] = await mailsTo(order.email);
      expect(DISHES.map(dish => warningsInMail(receipt.text, dish))).toEqual(warnings);

      const everDeclared = partsNow();
      let corrections = 0;
      for (const each of afterPaying) {
        const known = everDeclared.map(strongest);
        await edit(each);
        partsNow().forEach((parts, dish) => everDeclared[dish].push(...parts));
        const [dish] = each;
        if (isDeepStrictEqual(known[dish], strongest(everDeclared[dish]))) continue;
        const mail = (await mailsTo(order.email))[++corrections];
        expect(warningsInMail(mail.text, DISHES[dish])).toEqual(strongest(everDeclared[dish]));
      }

      const [stored] = await server.sql('SELECT lines, corrections FROM orders WHERE id = $1', [
        order.id,
      ]);
      const ticket = (await stall.board()).find(each => each.id === order.id);
      for (const copy of [stored, ticket, await order.read()]) {
        expect(copy.lines).toEqual(lines);
        expect(correctedAllergens(copy).map(info => strongest([info]))).toEqual(
          everDeclared.map(strongest),
        );
      }
      expect(await pushesTo(order)).toHaveLength(1 + corrections);
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 25, endOnFailure: true });
});
