import { MESSAGES } from '@trundle/shared/messages';
import { TEST_CARDS } from '../../stand-ins/switch';
import { setUpTrader } from '../../support/trader';
import {
  completeCheckout,
  enterCard,
  getBankButton,
  getPayButton,
  listCharges,
  payWithCard,
  waitForTracking,
} from '../steps/checkout';
import { fillBasket } from '../steps/menu';
import { setUpCheckout } from '../steps/orderSetup';
import { listBoardOrders } from '../steps/traderApi';
import { expect, test } from '../support/journey';

test('Each unit is charged with its extras', async ({ backend, openPhone }) => {
  await setUpTrader(await backend.client().signIn());
  const phone = await openPhone({ near: 'M1 1AE' });
  await fillBasket(phone, 'Taco', { options: ['Guacamole'], qty: 2 });
  await completeCheckout(phone);

  await expect(phone.text('Each with Guacamole')).toBeVisible();
  expect(listCharges(backend)).toEqual([1700]);
});

test('An approved 3-D Secure challenge places the order', async ({ backend, openPhone }) => {
  const { phone } = await setUpCheckout({ backend, openPhone });
  await payWithCard(phone, TEST_CARDS.threeDSecure);
  await getBankButton(phone, 'Approve').click();

  await waitForTracking(phone);
  expect(listCharges(backend)).toEqual([850]);
});

test('A failed 3-D Secure challenge places no order', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpCheckout({ backend, openPhone });
  await payWithCard(phone, TEST_CARDS.threeDSecure);
  await getBankButton(phone, 'Fail').click();

  await expect(phone.text(MESSAGES.paymentDeclined)).toBeInViewport();
  expect(await listBoardOrders(trader)).toEqual([]);
});

test('A closed 3-D Secure challenge places no order', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpCheckout({ backend, openPhone });
  await payWithCard(phone, TEST_CARDS.threeDSecure);
  await phone.tap('Cancel payment');

  await expect(phone.text(/^Your payment didn't finish, so no order was placed/)).toBeInViewport();
  expect(await listBoardOrders(trader)).toEqual([]);
});

test('Another card can be used after a decline', async ({ backend, openPhone }) => {
  const { phone } = await setUpCheckout({ backend, openPhone });
  await payWithCard(phone, TEST_CARDS.declined);
  await expect(phone.text(MESSAGES.paymentDeclined)).toBeVisible();
  await payWithCard(phone);

  await waitForTracking(phone);
  expect(listCharges(backend)).toEqual([850]);
});

test('Google Pay charges the total shown above its button', async ({ backend, openPhone }) => {
  const { phone } = await setUpCheckout({ backend, openPhone }, {}, { device: 'googlePay' });
  await expect(phone.text(/^Collect .* £8\.50$/)).toBeInViewport();
  await phone.tap('Buy with Google Pay');

  await waitForTracking(phone);
  expect([...backend.switch.ledger.values()]).toMatchObject([{ method: 'wallet', amount: 850 }]);
});

test('A card can be used after Google Pay fails', async ({ backend, openPhone }) => {
  const { phone } = await setUpCheckout({ backend, openPhone }, {}, { device: 'googlePay' });
  backend.switch.setFaults({ fail: 1, only: ['sessionTokens'] });
  await phone.tap('Buy with Google Pay');
  await expect(phone.text(/^Google Pay didn't work/)).toBeInViewport();
  await phone.role('radio', 'Card').click();
  await payWithCard(phone);

  await waitForTracking(phone);
  expect(listCharges(backend)).toEqual([850]);
});

test('Google Pay is not offered on a phone without it', async ({ backend, openPhone }) => {
  const { phone } = await setUpCheckout({ backend, openPhone });
  await expect(phone.text(/Google Pay/)).toBeHidden();
});

test('Pay is disabled only while offline', async ({ backend, openPhone }) => {
  const { phone } = await setUpCheckout({ backend, openPhone });
  await enterCard(phone);
  await phone.setOffline(true);
  await expect(phone.text('Offline')).toBeInViewport();
  await expect(getPayButton(phone)).toBeDisabled();

  await phone.setOffline(false);
  await getPayButton(phone).click();
  await waitForTracking(phone);
});
