import { NONE, setUpTrader } from '../../support/trader';
import { completeCheckout, openCheckout } from '../steps/checkout';
import { fillBasket } from '../steps/menu';
import { type Fixtures } from '../steps/orderSetup';
import { advanceOrder, getOnlyOrder, updateMenuItem } from '../steps/traderApi';
import { expect, test } from '../support/journey';

async function setUpBasketWithSatay({ backend, openPhone }: Fixtures) {
  const trader = await setUpTrader(await backend.client().signIn());
  const phone = await openPhone({ near: 'M1 1AE' });
  await fillBasket(phone, 'Taco', { options: ['Satay'] });
  return { trader, phone };
}

test("Checkout includes an extra's allergens", async ({ backend, openPhone }) => {
  const { phone } = await setUpBasketWithSatay({ backend, openPhone });
  await openCheckout(phone);
  await expect(phone.role('group', 'Allergens in this order')).toContainText('MilkPeanutsSesame');
});

test("Tracking keeps the order's allergens after they are removed from the menu", async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpBasketWithSatay({ backend, openPhone });
  const reference = await completeCheckout(phone);
  await updateMenuItem(trader, 'Taco', { allergens: NONE, groups: [] });
  await advanceOrder(trader, await getOnlyOrder(trader), 'accepted', 'ready', 'completed');
  await phone.restart();
  await phone.tab('Orders');
  await phone.tap(new RegExp(`Completed.*${reference}`));

  await expect(phone.text('1 × Taco').locator('../..')).toContainText('MilkPeanutsSesame');
});
