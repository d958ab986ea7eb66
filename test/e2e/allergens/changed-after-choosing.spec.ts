import { contains } from '../../support/trader';
import { getPayButton, listCharges, payWithCard, waitForTracking } from '../steps/checkout';
import { getBasketChanges } from '../steps/menu';
import { setUpCheckout, type Fixtures } from '../steps/orderSetup';
import { advanceOrder, getOnlyOrder, updateMenuItem } from '../steps/traderApi';
import { expect, test } from '../support/journey';

const WITH_PEANUTS = { allergens: contains('gluten', 'milk', 'peanuts') };

async function setUpAcceptedOrder(fixtures: Fixtures) {
  const { trader, phone } = await setUpCheckout(fixtures);
  await payWithCard(phone);
  await waitForTracking(phone);
  await advanceOrder(trader, await getOnlyOrder(trader), 'accepted');
  await expect(phone.text('£8.50 paid')).toBeVisible();
  return { trader, phone };
}

test('An allergen added before payment is shown, and nothing is charged', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpCheckout({ backend, openPhone });
  await updateMenuItem(trader, 'Burrito', WITH_PEANUTS);
  await payWithCard(phone);

  await expect(getBasketChanges(phone)).toBeInViewport();
  await expect(getBasketChanges(phone)).toContainText(
    /Burrito.*The allergens have changed.*Peanuts/,
  );
  expect(backend.switch.ledger.size).toBe(0);
});

test('An accepted allergen change is stored on the order', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpCheckout({ backend, openPhone });
  await updateMenuItem(trader, 'Burrito', WITH_PEANUTS);
  await payWithCard(phone);
  await phone.tap('Accept changes');
  await getPayButton(phone).click();

  await waitForTracking(phone);
  expect(await getOnlyOrder(trader)).toMatchObject({ lines: [WITH_PEANUTS] });
});

test('A correction is pushed and scrolled into view', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpAcceptedOrder({ backend, openPhone });
  await phone.text('Total').scrollIntoViewIfNeeded();
  await updateMenuItem(trader, 'Burrito', WITH_PEANUTS);

  await expect(phone.notifications('Allergen correction')).toHaveCount(1);
  await expect(phone.text('Burrito contains Peanuts.')).toBeInViewport();
});

test('A correction is shown beside the original allergens', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpAcceptedOrder({ backend, openPhone });
  await updateMenuItem(trader, 'Burrito', WITH_PEANUTS);

  const orderLine = phone.text('1 × Burrito').locator('../..');
  await expect(orderLine).toContainText(/ContainsGlutenMilkCorrected at.*Also containsPeanuts/);
});

test('A correction lets the customer cancel an accepted order for a refund', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpAcceptedOrder({ backend, openPhone });
  await updateMenuItem(trader, 'Burrito', WITH_PEANUTS);
  await phone.tap('Cancel for a full refund');
  await phone.tap('Yes, cancel it');

  await expect(phone.text('£8.50 returned')).toBeVisible();
  expect(listCharges(backend)).toEqual([]);
});
