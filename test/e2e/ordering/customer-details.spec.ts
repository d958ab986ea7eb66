import { setUpTrader } from '../../support/trader';
import {
  getPayButton,
  getSlotChips,
  GUEST_DETAILS,
  openCheckout,
  payWithCard,
  waitForTracking,
} from '../steps/checkout';
import { fillBasket } from '../steps/menu';
import { setUpCheckout } from '../steps/orderSetup';
import { getOnlyOrder } from '../steps/traderApi';
import { expect, test } from '../support/journey';

const WITH_DELIVERY = { vendor: { deliveryEnabled: true } };

test('An invalid phone number is kept beside its error', async ({ backend, openPhone }) => {
  const { phone } = await setUpCheckout({ backend, openPhone });
  await phone.fill({ Phone: '123' });
  await payWithCard(phone);

  await expect(phone.text('Enter a phone number, like 07700 900123')).toBeInViewport();
  await expect(phone.field('Phone')).toHaveValue('123');
});

for (const input of ['07700 900123', '+44 (0)7700 900123']) {
  test(`The phone number ${input} is stored as +447700900123`, async ({ backend, openPhone }) => {
    const { trader, phone } = await setUpCheckout({ backend, openPhone });
    await phone.fill({ Phone: input });
    await payWithCard(phone);

    await waitForTracking(phone);
    expect(await getOnlyOrder(trader)).toMatchObject({ phone: '+447700900123' });
  });
}

test('A note of 201 characters is kept beside its error', async ({ backend, openPhone }) => {
  const { phone } = await setUpCheckout({ backend, openPhone });
  const note = 'x'.repeat(201);
  await phone.fill({ 'Note for the vendor': note });
  await payWithCard(phone);

  await expect(phone.role('alert')).toContainText('200');
  await expect(phone.field('Note for the vendor')).toHaveValue(note);
});

test('Pay focuses the topmost invalid field', async ({ backend, openPhone }) => {
  const { phone } = await setUpCheckout({ backend, openPhone }, WITH_DELIVERY);
  await phone.fill({ Name: '' });
  await phone.role('radio', 'Delivery').click();
  await getPayButton(phone).click();

  await expect(phone.field('Address')).toBeFocused();
});

test('The Next key moves to the following field', async ({ backend, openPhone }) => {
  const { phone } = await setUpCheckout({ backend, openPhone }, WITH_DELIVERY);
  await phone.role('radio', 'Delivery').click();

  const nextFields = {
    Address: 'Town',
    Town: 'Postcode',
    Name: 'Phone',
    Phone: 'E-mail',
    'Card number': 'Expiry date',
    'Expiry date': 'Security code',
  };
  for (const [label, nextLabel] of Object.entries(nextFields)) {
    await phone.field(label).press('Enter');
    await expect(phone.field(nextLabel)).toBeFocused();
  }
});

test('The form is restored after going back to the basket', async ({ backend, openPhone }) => {
  const { phone } = await setUpCheckout(
    { backend, openPhone },
    { ...WITH_DELIVERY, hours: [30, 240] },
  );
  await phone.role('radio', 'Delivery').click();
  const fieldValues = {
    ...GUEST_DETAILS,
    Address: '1 Sample',
    Postcode: 'M1',
    'E-mail': 'half@',
    'Note for the vendor': 'Ring twice',
  };
  await phone.fill(fieldValues);
  await getSlotChips(phone).nth(3).click();
  await phone.tap('Back');
  await phone.tap(/^Checkout/);

  for (const [label, value] of Object.entries(fieldValues))
    await expect(phone.field(label)).toHaveValue(value);
  await expect(getSlotChips(phone).nth(3)).toBeChecked();
});

test("A guest's details are remembered for the next order", async ({ backend, openPhone }) => {
  const { phone } = await setUpCheckout({ backend, openPhone });
  await payWithCard(phone);
  await waitForTracking(phone);
  await phone.restart();
  await fillBasket(phone);
  await openCheckout(phone);
  await phone.tap('Change');

  for (const [label, value] of Object.entries(GUEST_DETAILS))
    await expect(phone.field(label)).toHaveValue(value);
});

test("A signed-in customer's details and address are prefilled from the profile", async ({
  backend,
  openPhone,
}) => {
  const trader = await setUpTrader(await backend.client().signIn(), WITH_DELIVERY);
  const customer = await backend.client().signIn('regular@example.com');
  const defaultAddress = { line1: '9 Sample Road', town: 'Manchester', postcode: 'M1 1AE' };
  await customer.call('PATCH /v1/profile', {
    body: { name: 'Test Regular', phone: '07700 900777', defaultAddress },
  });
  const phone = await openPhone({ near: 'M1 1AE', as: customer });
  await fillBasket(phone);
  await openCheckout(phone);
  await phone.role('radio', 'Delivery').click();
  await payWithCard(phone);

  await waitForTracking(phone);
  expect(await getOnlyOrder(trader)).toMatchObject({
    customerName: 'Test Regular',
    phone: '+447700900777',
    email: 'regular@example.com',
    address: defaultAddress,
  });
});
