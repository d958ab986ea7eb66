import { LIMITS } from '@trundle/shared/limits';
import { optionsOf } from '@trundle/shared/menuRules';
import { buildLine } from '@trundle/shared/orderLines';
import { describe, expect, it } from 'vitest';
import { orderRequest } from '../../../test/support/customer';
import { NONE } from '../../../test/support/trader';
import { useOrdering } from '../../test/ordering';

const { server, openStall } = useOrdering();

const postOrder = (body: object) => server.client().request('POST', '/v1/orders', body);

it('refuses an order for a renamed option, with the old and new names', async () => {
  const trader = await openStall();
  const [item] = trader.items;
  const lines = [buildLine(item, [optionsOf(item)[0].id], 1)];
  const { groups } = await trader.item();
  groups[0].options[0].name = 'Bacon';
  await trader.editItem({ groups });

  const { body } = await postOrder(orderRequest(trader, { lines }));
  expect(body).toMatchObject({
    code: 'order_changed',
    changes: [
      { kind: 'name', was: { optionNames: ['Guacamole'] }, now: { optionNames: ['Bacon'] } },
    ],
  });
});

it.each([
  ['itemName', undefined],
  ['optionNames', undefined],
  ['optionNames', [null]],
  ['optionNames', ['a\0b']],
])('rejects a line with %s = %j', async (field, value) => {
  const request = orderRequest(await openStall());
  const { body } = await postOrder({
    ...request,
    lines: [{ ...request.lines[0], [field]: value }],
  });
  expect(Object.keys(body.fields)).toEqual([`lines.0.${field}`]);
});

describe('an order with the maximum line count and name length', () => {
  async function buildLargeRequest(optionsPerGroup: number) {
    const buildName = (index: number) => `${index}`.padEnd(LIMITS.name, 'x');
    const options = Array.from({ length: optionsPerGroup }, (_, index) => ({
      name: buildName(index),
      pricePence: 0,
      allergens: NONE,
    }));
    const groups = Array.from({ length: LIMITS.groupsPerItem }, (_, index) => ({
      name: buildName(index),
      minChoices: 0,
      maxChoices: optionsPerGroup,
      options,
    }));
    const trader = await openStall({ items: [{ name: buildName(0), groups }] });
    const [item] = trader.items;
    const optionIds = optionsOf(item).map(option => option.id);
    const lines = Array.from({ length: LIMITS.linesPerOrder }, () => buildLine(item, optionIds, 1));
    return orderRequest(trader, { lines });
  }

  it('is accepted with one option from every group', async () => {
    const response = await postOrder(await buildLargeRequest(1));
    expect(response).toMatchObject({ status: 200, body: { state: 'unpaid' } });
  });

  it('is refused as too large when its options exceed the body limit', async () => {
    const response = await postOrder(await buildLargeRequest(2));
    expect(response).toMatchObject({ status: 413, body: { code: 'too_large' } });
  });
});
