import { formatDate } from '@trundle/shared/londonTime';
import { addSession, setUpTrader } from '../../support/trader';
import { completeCheckout } from '../steps/checkout';
import { addDish, openVendor, viewBasket } from '../steps/menu';
import { getOnlyOrder } from '../steps/traderApi';
import { expect, test } from '../support/journey';
import type { Fixtures } from '../steps/orderSetup';

const SIX_DAYS_IN_MINUTES = 6 * 24 * 60;

/** A guest on the menu of a trader who is at Market Square now, and at Canal Wharf in six days. */
async function setUpTwoSessions({ backend, openPhone }: Fixtures) {
  const trader = await setUpTrader(await backend.client().signIn());
  const pitch = await trader.client.call('POST /v1/trader/pitches', {
    body: { placeLabel: 'Canal Wharf', postcode: 'M2 5DB' },
  });
  const laterSession = await addSession(
    trader.client,
    pitch.id,
    SIX_DAYS_IN_MINUTES,
    SIX_DAYS_IN_MINUTES + 180,
  );
  const phone = await openPhone({ near: 'M1 1AE' });
  await openVendor(phone);
  return { trader, phone, laterSession };
}

test('The basket shows the pitch and day selected on the menu', async ({ backend, openPhone }) => {
  const { phone, laterSession } = await setUpTwoSessions({ backend, openPhone });
  await phone.role('radio', /Canal Wharf/).click();
  await addDish(phone, 'Burrito');
  await viewBasket(phone);

  const expectedName = new RegExp(`${formatDate(laterSession.startsAt)}.*Canal Wharf`);
  await expect(phone.role('radio', expectedName)).toBeChecked();
});

test('A basket moved to a later session is ordered for that session', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone, laterSession } = await setUpTwoSessions({ backend, openPhone });
  await addDish(phone, 'Burrito');
  await viewBasket(phone);
  await phone.role('radio', /Canal Wharf/).click();
  await completeCheckout(phone);

  const order = await getOnlyOrder(trader);
  expect(order.session.id).toBe(laterSession.id);
});

test("Adding from another day's menu moves the basket only with consent", async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpTwoSessions({ backend, openPhone });
  await phone.role('radio', /Canal Wharf/).click();
  await addDish(phone, 'Burrito');
  await phone.tap('Back');

  await openVendor(phone);
  await addDish(phone, 'Lemonade', { answer: 'Leave it where it is' });
  await viewBasket(phone);
  await expect(phone.role('radio', /Canal Wharf/)).toBeChecked();
});

test('A basket for a cancelled session is blocked until another is selected', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpTwoSessions({ backend, openPhone });
  await addDish(phone, 'Burrito');
  await trader.client.call('POST /v1/trader/sessions/:id/cancel', {
    id: trader.session.id,
    body: { confirmed: true },
  });
  await viewBasket(phone);
  await expect(phone.button('Checkout')).toBeDisabled();

  await phone.role('radio', /Canal Wharf/).click();
  await expect(phone.button('Checkout')).toBeEnabled();
});
