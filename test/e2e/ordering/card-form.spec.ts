import { TEST_CARDS } from '../../stand-ins/switch';
import { enterCard, getPayButton, payWithCard, waitForTracking } from '../steps/checkout';
import { setUpCheckout } from '../steps/orderSetup';
import { expect, test } from '../support/journey';
import type { Phone } from '../support/Phone';

const CARD_NUMBER_PATTERN = /4242\W?4242\W?4242/;

/** Returns a function that gives every value written to storage since this call, joined. */
async function recordStorageWrites({ page }: Phone) {
  const writes = await page.evaluateHandle(() => {
    const values: string[] = [];
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      values.push(value);
      setItem.call(this, key, value);
    };
    return values;
  });
  return () => writes.evaluate(values => values.join());
}

test('Pay with a blank card asks for the card number only', async ({ backend, openPhone }) => {
  const { phone } = await setUpCheckout({ backend, openPhone });
  await getPayButton(phone).click();

  await expect(phone.field('Card number')).toBeFocused();
  await expect(phone.role('alert')).toHaveText(['Enter your card number']);
});

test('Each invalid card field shows its error before anything is sent', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpCheckout({ backend, openPhone });
  await phone.fill({ 'Card number': '4242-4242-4242-4241', 'Expiry date': '1/21' });
  await getPayButton(phone).click();

  await expect(phone.role('alert')).toHaveText([
    'Check the long number on your card',
    'Check the date: has the card expired?',
    'Enter the 3-digit code',
  ]);
  await expect(phone.field('Card number')).toBeFocused();
  expect(backend.switch.ledger.size).toBe(0);
});

test('A card can be typed as digits alone, without tapping between fields', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpCheckout({ backend, openPhone });
  const { keyboard } = phone.page;
  const year = (new Date().getFullYear() + 2) % 100;
  await phone.field('Card number').click();
  await keyboard.type(TEST_CARDS.accepted);
  await expect(phone.field('Expiry date')).toBeFocused();
  await keyboard.type(`3${year}`);
  await expect(phone.field('Security code')).toBeFocused();

  await expect(phone.field('Card number')).toHaveValue('4242 4242 4242 4242');
  await expect(phone.field('Expiry date')).toHaveValue(`03/${year}`);
});

test('The card number is sent to the payment switch only', async ({ backend, openPhone }) => {
  const { phone } = await setUpCheckout({ backend, openPhone });
  const recipientOrigins: string[] = [];
  phone.page.on('request', request => {
    const serialised = JSON.stringify([request.url(), request.headers(), request.postData()]);
    if (CARD_NUMBER_PATTERN.test(serialised)) recipientOrigins.push(new URL(request.url()).origin);
  });
  await payWithCard(phone);

  await waitForTracking(phone);
  expect(recipientOrigins).toEqual([backend.switch.url]);
});

test('Neither the card number nor the client secret is written to storage', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpCheckout({ backend, openPhone });
  const getStorageWrites = await recordStorageWrites(phone);
  await enterCard(phone);
  await phone.fill({ 'Note for the vendor': 'Extra napkins' });
  await getPayButton(phone).click();
  const reference = await waitForTracking(phone);
  await expect.poll(getStorageWrites).toContain(reference);

  expect(await getStorageWrites()).not.toMatch(CARD_NUMBER_PATTERN);
  expect(await getStorageWrites()).not.toContain('_secret_');
});
