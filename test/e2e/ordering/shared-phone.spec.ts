import { placeOrder } from '../../support/customer';
import { setUpTrader } from '../../support/trader';
import { signIn, signOut } from '../steps/account';
import { completeCheckout, openCheckout } from '../steps/checkout';
import { fillBasket } from '../steps/menu';
import { type Fixtures } from '../steps/orderSetup';
import { advanceOrder, getOnlyOrder } from '../steps/traderApi';
import { expect, test } from '../support/journey';

/** Person A orders and signs out, then person B signs in on the same phone. */
async function setUpAccountSwitch({ backend, openPhone }: Fixtures) {
  const trader = await setUpTrader(await backend.client().signIn());
  const phone = await openPhone({
    near: 'M1 1AE',
    as: await backend.client().signIn('person-a@example.com'),
  });
  await fillBasket(phone);
  await completeCheckout(phone, { Name: 'Person A', Phone: '07700 900777' });
  await phone.tap('Back');
  await signOut(phone);
  await signIn(phone, backend, 'person-b@example.com');
  return { trader, phone, orderOfA: await getOnlyOrder(trader) };
}

test("The previous account's details and orders are neither shown nor stored", async ({
  backend,
  openPhone,
}) => {
  const { phone, orderOfA } = await setUpAccountSwitch({ backend, openPhone });
  await phone.tab('Orders');
  await expect(phone.text('No orders yet')).toBeVisible();
  await phone.tab('Discover');
  await fillBasket(phone);
  await openCheckout(phone);

  const htmlAndStorage = await phone.page.evaluate(
    () => document.body.innerHTML + JSON.stringify(localStorage),
  );
  expect(htmlAndStorage).not.toMatch(/person.a\b|7700.?900777/i);
  expect(htmlAndStorage).not.toContain(orderOfA.publicRef);
});

test("A change to the previous account's order is not pushed to the phone", async ({
  backend,
  openPhone,
}) => {
  const { trader, phone, orderOfA } = await setUpAccountSwitch({ backend, openPhone });
  await advanceOrder(trader, orderOfA, 'accepted');
  // Pushes are delivered in order, so A's would arrive before B's.
  const orderOfB = await placeOrder(await backend.client().signIn('person-b@example.com'), trader);

  await expect(phone.notifications(orderOfB.publicRef)).toHaveCount(1);
  await expect(phone.notifications()).toHaveCount(1);
});
