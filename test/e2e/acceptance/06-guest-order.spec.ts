import { enterCard, listCharges, waitForTracking } from '../steps/checkout';
import { setUpCheckout } from '../steps/orderSetup';
import { advanceOrder, getOnlyOrder } from '../steps/traderApi';
import { expect, test } from '../support/journey';

test('6. Guest order and tracking', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpCheckout({ backend, openPhone });
  await enterCard(phone);
  await phone.tap('Pay £8.50');
  const reference = await waitForTracking(phone);

  await phone.tap('Back');
  await expect(phone.role('heading', 'Orders')).toBeVisible();
  const orderCard = phone.button(new RegExp(reference));
  await expect(orderCard).toContainText('Placed');

  await advanceOrder(trader, await getOnlyOrder(trader), 'accepted');
  await Promise.all([
    expect(orderCard).toContainText('Accepted', { timeout: 10_000 }),
    expect(phone.notifications('Order accepted')).toHaveCount(1, { timeout: 10_000 }),
  ]);
  await expect(phone.text('£8.50 paid')).toBeVisible();
  expect(listCharges(backend)).toEqual([850]);
});
