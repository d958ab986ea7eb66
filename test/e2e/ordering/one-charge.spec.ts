import { LIMITS } from '@trundle/shared/limits';
import { TEST_CARDS } from '../../stand-ins/switch';
import type { Backend } from '../../support/backend';
import { signIn } from '../steps/account';
import {
  enterCard,
  getBankButton,
  getPayButton,
  listCharges,
  openCheckout,
  payWithCard,
  waitForTracking,
} from '../steps/checkout';
import { dropNextResponse } from '../steps/network';
import { setUpCheckout } from '../steps/orderSetup';
import { getOnlyOrder, type Trader } from '../steps/traderApi';
import { expect, test } from '../support/journey';
import type { Phone } from '../support/Phone';

const URLS = {
  order: '**/v1/orders',
  card: '**/payments/*/confirm',
  confirmation: '**/v1/orders/*/confirm',
};

async function expectOneOrderAndCharge(backend: Backend, trader: Trader, phone: Phone) {
  const publicRef = await waitForTracking(phone);
  expect(await getOnlyOrder(trader)).toMatchObject({ publicRef });
  await expect.poll(() => listCharges(backend)).toEqual([850]);
}

/** Pays, then restarts the app before the server has learnt of the payment. */
async function payAndRestart(backend: Backend, phone: Phone) {
  backend.switch.setFaults({ dropWebhook: 1 });
  await phone.page.route(URLS.confirmation, () => {});
  await Promise.all([phone.page.waitForRequest(URLS.confirmation), payWithCard(phone)]);
  await phone.restart();
}

for (const [requestName, url] of Object.entries(URLS)) {
  test(`A lost ${requestName} response and three taps on Pay give one charge`, async ({
    backend,
    openPhone,
  }) => {
    const { trader, phone } = await setUpCheckout({ backend, openPhone });
    await dropNextResponse(phone, url);
    await enterCard(phone);
    await getPayButton(phone).evaluate((button: HTMLElement) => {
      for (let tapCount = 0; tapCount < 3; tapCount++) button.click();
    });

    await expectOneOrderAndCharge(backend, trader, phone);
    expect(backend.switch.ledger.size).toBe(1);
  });
}

test('A card request that times out after it was processed gives one charge', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpCheckout({ backend, openPhone });
  await phone.page.clock.install();
  await phone.page.route(URLS.card, route => route.fetch());
  await payWithCard(phone);
  await expect.poll(() => listCharges(backend)).toEqual([850]);
  await phone.page.clock.fastForward(LIMITS.requestTimeoutMs);

  await expectOneOrderAndCharge(backend, trader, phone);
});

test('An app killed after paying reopens on that order', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpCheckout({ backend, openPhone });
  await payAndRestart(backend, phone);
  await expectOneOrderAndCharge(backend, trader, phone);
});

test('An app killed after paying clears the paid basket', async ({ backend, openPhone }) => {
  const { phone } = await setUpCheckout({ backend, openPhone });
  await payAndRestart(backend, phone);
  await waitForTracking(phone);
  await phone.restart();
  await phone.tab('Basket');
  await expect(phone.text('Your basket is empty')).toBeVisible();
});

test('Paying again after the app was killed during 3-D Secure gives one charge', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpCheckout({ backend, openPhone });
  await payWithCard(phone, TEST_CARDS.threeDSecure);
  await expect(getBankButton(phone, 'Approve')).toBeVisible();
  await phone.restart();
  await expect(phone.text(/^Your payment didn't finish/)).toBeVisible();

  await phone.tab('Basket');
  await openCheckout(phone);
  await payWithCard(phone);
  await expectOneOrderAndCharge(backend, trader, phone);
});

test('Paying again after the payment could not be created gives one charge', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpCheckout({ backend, openPhone });
  backend.switch.setFaults({ fail: 1, only: ['create'] });
  await payWithCard(phone);
  await expect(phone.text(/^We couldn't start your payment/)).toBeInViewport();

  backend.switch.setFaults({});
  await getPayButton(phone).click();
  await expectOneOrderAndCharge(backend, trader, phone);
});

test('A payment interrupted by lost signal is resolved once back online', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpCheckout({ backend, openPhone });
  await phone.page.route(URLS.confirmation, async route => {
    await phone.setOffline(true);
    await route.abort();
  });
  await payWithCard(phone);
  await expect(phone.text('Checking your payment')).toBeInViewport();

  await phone.setOffline(false);
  await expectOneOrderAndCharge(backend, trader, phone);
});

test('Pay is unavailable after a restart while the first payment is processing', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpCheckout({ backend, openPhone });
  backend.switch.setFaults({ processing: 1, only: ['confirm'] });
  await payWithCard(phone);
  await expect(phone.text('Checking your payment')).toBeVisible();
  await phone.restart();
  await phone.tab('Basket');
  await phone.tap(/^Checkout/);
  await expect(phone.button('Checking')).toBeDisabled();
  await expect(getPayButton(phone)).toBeHidden();

  backend.switch.release();
  await expectOneOrderAndCharge(backend, trader, phone);
});

test('A guest who signs in while the payment is processing still gets the order', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpCheckout({ backend, openPhone });
  backend.switch.setFaults({ processing: 1, only: ['confirm'] });
  await payWithCard(phone);
  await expect(phone.text('Checking your payment')).toBeVisible();
  await phone.tap('Back');
  await signIn(phone, backend, 'regular@example.com');
  await phone.page.waitForResponse('**/v1/checkouts/*/settle');

  backend.switch.release();
  await expectOneOrderAndCharge(backend, trader, phone);
});
