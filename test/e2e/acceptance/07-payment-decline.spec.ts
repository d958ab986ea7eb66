import { TEST_CARDS } from '../../stand-ins/switch';
import { listCharges, payWithCard } from '../steps/checkout';
import { setUpCheckout } from '../steps/orderSetup';
import { listBoardOrders } from '../steps/traderApi';
import { expect, test } from '../support/journey';

test('7. Payment decline', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpCheckout({ backend, openPhone });
  await payWithCard(phone, TEST_CARDS.declined);
  await expect(phone.text('Payment declined, try another card')).toBeInViewport();
  expect(await listBoardOrders(trader)).toEqual([]);
  expect(listCharges(backend)).toEqual([]);

  await phone.tap('Back');
  await expect(phone.text('Subtotal £8.50')).toBeVisible();
  await phone.tab('Orders');
  await expect(phone.text('No orders yet')).toBeVisible();
});
