import { act, screen } from '@testing-library/react-native';
import { MESSAGES } from '@trundle/shared/messages';
import { fillFields, openTab, pressButton, pressControl } from '../../test/screens/interactions';
import {
  api,
  createDevice,
  disconnectNetwork,
  renderApp,
  trader,
} from '../../test/screens/renderApp';
import { balanceOf, TEST_CARDS } from '../../test/stand-ins/switch';
import { vendorInput } from '../../test/support/trader';

const PAY_LABEL = 'Pay £8.50';

function listHeldAmounts() {
  return [...api.switch.ledger.values()].map(payment => balanceOf(payment).held);
}

async function openCheckout({ hasGooglePay = false } = {}) {
  const device = await createDevice({ hasBasket: true });
  device.services.googlePay.isAvailable = async () => hasGooglePay;
  await renderApp(device);
  await openTab('Basket');
  await pressButton(/^Checkout/);
  await fillFields({
    Name: 'Test Customer',
    Phone: '07700 900123',
    'E-mail': 'customer@example.com',
  });
  return device;
}

async function payByCard(cardNumber: string) {
  await fillFields({ 'Card number': cardNumber, 'Expiry date': '1230', 'Security code': '123' });
  await pressButton(PAY_LABEL);
}

async function enterDeliveryPostcode() {
  await pressControl('radio', 'Delivery');
  await fillFields({ Postcode: 'M1 1AE' });
}

it('holds the total on a card', async () => {
  await openCheckout();
  await payByCard(TEST_CARDS.accepted);
  await screen.findByLabelText(/^Reference/);
  expect(listHeldAmounts()).toEqual([850]);
});

it('holds the total through Google Pay', async () => {
  await openCheckout({ hasGooglePay: true });
  await pressButton('Pay with Google Pay');
  await screen.findByLabelText(/^Reference/);
  expect(listHeldAmounts()).toEqual([850]);
});

it('does not offer Google Pay on a device without it', async () => {
  await openCheckout();
  expect(screen.queryByText(/Google Pay/)).toBeNull();
});

it('opens 3-D Secure when the card requires it', async () => {
  await openCheckout();
  await payByCard(TEST_CARDS.threeDSecure);
  expect(await screen.findByRole('heading', { name: /your bank/ })).toBeOnTheScreen();
});

it('disables the Pay button while offline', async () => {
  const device = await openCheckout();
  await screen.findByRole('button', { name: PAY_LABEL, disabled: false });
  disconnectNetwork(device);
  expect(screen.getByRole('button', { name: PAY_LABEL })).toBeDisabled();
});

it('explains the disabled Pay button while the slots are loading', async () => {
  api.delay('GET /v1/sessions/:id/slots');
  await openCheckout();
  expect(screen.getByText('Finding the earliest time…')).toBeOnTheScreen();
});

it('marks the times as unchecked after the slots request fails', async () => {
  api.fail('GET /v1/sessions/:id/slots');
  await openCheckout();
  expect(await screen.findByText(/^We couldn't check which times are full/)).toBeOnTheScreen();
});

describe('the delivery postcode lookup', () => {
  beforeEach(async () => {
    const body = vendorInput({ deliveryEnabled: true });
    await trader.client.call('PUT /v1/trader/vendor', { body });
    await openCheckout();
  });

  it('shows that it is pending', async () => {
    api.delay('GET /v1/geocode');
    await enterDeliveryPostcode();
    expect(await screen.findByText('Checking your postcode…')).toBeOnTheScreen();
  });

  it('shows that it has failed', async () => {
    api.fail('GET /v1/geocode');
    await enterDeliveryPostcode();
    expect(await screen.findByText(/^We couldn't check your postcode/)).toBeOnTheScreen();
  });
});

it('shows the new price after a 409', async () => {
  await openCheckout();
  const burrito = trader.items.find(item => item.name === 'Burrito');
  const body = { ...burrito, pricePence: 900 };
  await act(() => trader.client.call('PUT /v1/trader/items/:id', { id: burrito.id, body }));

  await payByCard(TEST_CARDS.accepted);
  await screen.findByText(MESSAGES.orderChanged);
  expect(await screen.findByLabelText('What has changed')).toHaveTextContent(/£8\.50.*£9\.00/);
});

it("shows the server's message after a 422", async () => {
  await openCheckout();
  const message = 'Add £1.50 more to reach the £10.00 minimum';
  api.refuse('POST /v1/orders', { code: 'invalid_amount', message });
  await payByCard(TEST_CARDS.accepted);
  expect(await screen.findByText(message)).toBeOnTheScreen();
});
