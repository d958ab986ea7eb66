import { MESSAGES } from '@trundle/shared/messages';
import { TEST_CARDS } from '../../stand-ins/switch';
import {
  chooseDelivery,
  enterCard,
  getBankButton,
  getPayButton,
  GUEST_DETAILS,
  listCharges,
  openCheckout,
  payWithCard,
  waitForTracking,
} from '../steps/checkout';
import { fillBasket, getBasketChanges } from '../steps/menu';
import { updateStock } from '../steps/menuSetup';
import { setUpCheckout } from '../steps/orderSetup';
import {
  getMenuItem,
  listBoardOrders,
  moveSession,
  updateMenuItem,
  updateVendor,
  type Trader,
} from '../steps/traderApi';
import { expect, test } from '../support/journey';
import type { Phone } from '../support/Phone';

const CHANGES: { name: string; applyChange(trader: Trader): Promise<unknown>; expected: RegExp }[] =
  [
    {
      name: 'price',
      applyChange: trader => updateMenuItem(trader, 'Burrito', { pricePence: 925 }),
      expected: /Was£8\.50Now£9\.25/,
    },
    {
      name: 'dish name',
      applyChange: trader => updateMenuItem(trader, 'Burrito', { name: 'Pork wrap' }),
      expected: /WasBurritoNowPork wrap/,
    },
    {
      name: 'delivery fee',
      applyChange: trader => updateVendor(trader, { deliveryEnabled: true, deliveryFeePence: 300 }),
      expected: /Was£2\.50Now£3\.00/,
    },
    {
      name: 'pitch',
      applyChange: trader => moveSession(trader, 'Canal Yard'),
      expected: /WasMarket SquareNowCanal Yard/,
    },
  ];

for (const { name, applyChange, expected } of CHANGES) {
  test(`A changed ${name} is shown old beside new before any charge`, async ({
    backend,
    openPhone,
  }) => {
    const { trader, phone } = await setUpCheckout(
      { backend, openPhone },
      { vendor: { deliveryEnabled: true } },
    );
    await chooseDelivery(phone, 'M1 1AE');
    await applyChange(trader);
    await payWithCard(phone);

    await expect(getBasketChanges(phone)).toBeInViewport();
    await expect(getBasketChanges(phone)).toContainText(expected);
    await expect(getPayButton(phone)).toBeHidden();
    expect(backend.switch.ledger.size).toBe(0);
  });
}

test('An accepted price change is charged at the new total', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpCheckout({ backend, openPhone });
  await updateMenuItem(trader, 'Burrito', { pricePence: 925 });
  await payWithCard(phone);
  await expect(phone.text(MESSAGES.orderChanged)).toBeVisible();
  await phone.tap('Accept changes');
  await expect(phone.text(MESSAGES.orderChanged)).toBeHidden();
  await phone.tap('Pay £9.25');

  await waitForTracking(phone);
  expect(listCharges(backend)).toEqual([925]);
});

test('A sold-out option is refused before any charge', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpCheckout({ backend, openPhone });
  await phone.tap('Back');
  await phone.tab('Discover');
  await fillBasket(phone, 'Taco', { options: ['Guacamole'] });
  await openCheckout(phone);
  const guacamole = getMenuItem(trader, 'Taco').groups[0]!.options[0]!;
  await trader.client.call('PATCH /v1/trader/options/:id/stock', {
    id: guacamole.id,
    body: { soldOut: true },
  });
  await payWithCard(phone);

  await expect(getBasketChanges(phone)).toContainText(/Taco.*sold out/);
  expect(backend.switch.ledger.size).toBe(0);
});

test('A raised minimum order is refused with the missing amount', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpCheckout(
    { backend, openPhone },
    { vendor: { deliveryEnabled: true } },
  );
  await chooseDelivery(phone, 'M1 1AE');
  await updateVendor(trader, { deliveryEnabled: true, minOrderPence: 1000 });
  await enterCard(phone);
  await phone.tap('Pay £11.00');

  await expect(phone.text('Add £1.50 more to reach the £10.00 minimum')).toBeInViewport();
  expect(backend.switch.ledger.size).toBe(0);
});

test('A price change during 3-D Secure places no order and releases the hold', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpCheckout({ backend, openPhone });
  await payWithCard(phone, TEST_CARDS.threeDSecure);
  await expect(getBankButton(phone, 'Approve')).toBeVisible();
  await updateMenuItem(trader, 'Burrito', { pricePence: 925 });
  await getBankButton(phone, 'Approve').click();

  await expect(
    phone.text(/no order was placed. Anything held on your card will be released/),
  ).toBeVisible();
  expect(await listBoardOrders(trader)).toEqual([]);
  await expect.poll(() => listCharges(backend)).toEqual([]);
});

async function payAndGetOutcome(phone: Phone) {
  await payWithCard(phone);
  return phone.role('heading', 'Order placed').or(phone.text(MESSAGES.orderChanged)).innerText();
}

test('Only one of two customers who pay for the last portion is charged', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpCheckout({ backend, openPhone });
  const secondPhone = await openPhone({ near: 'M1 1AE' });
  await fillBasket(secondPhone);
  await openCheckout(secondPhone);
  await secondPhone.fill(GUEST_DETAILS);
  await updateStock(trader, 'Burrito', { portionsLeft: 1 });

  const outcomes = await Promise.all([phone, secondPhone].map(payAndGetOutcome));
  expect(outcomes.sort()).toEqual(['Order placed', MESSAGES.orderChanged]);
  expect(listCharges(backend)).toEqual([850]);
});
