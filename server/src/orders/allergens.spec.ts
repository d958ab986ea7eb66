import { optionsOf } from '@trundle/shared/menuRules';
import { buildLine } from '@trundle/shared/orderLines';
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
