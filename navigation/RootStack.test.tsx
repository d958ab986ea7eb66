import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../test/screens/interactions';
import { api, createDevice, renderApp, trader } from '../test/screens/renderApp';
import { placeOrder } from '../test/support/customer';

type Label = string | RegExp;

/** A screen or sheet, the buttons that lead to it from Discover, and text that it shows once loaded. */
type ScreenCase = [name: string, buttons: Label[], expectedText: Label];

const VENDOR = /^Taco Trike/;
const BASKET = /^Basket/;
const VENDOR_MODE = ['Account', /^Vendor mode/];

const GUEST_SCREENS: ScreenCase[] = [
  ['Location', [/change location/], 'Find food'],
  ['Vendor', [VENDOR], 'Burrito'],
  ['the item sheet', [VENDOR, /^Taco$/], 'Guacamole'],
  ['AllergenChart', [VENDOR, /^Allergen chart/], /Satay/],
  ['MyAllergens', ['Account', /^My allergens/], 'Lupin'],
  ['Basket', [BASKET], /1 × Burrito/],
  ['Checkout', [BASKET, /^Checkout/], 'Pay £8.50'],
  ['the ready-time picker', [BASKET, /^Checkout/, 'Another time'], 'Done'],
  ['Orders', ['Orders'], 'No orders yet'],
  ['FindOrder', ['Orders', 'Find my order'], 'Send me a code'],
  ['SignIn', ['Account', /^Sign in/], 'Send me a code'],
  ['Privacy', ['Account', /^Privacy/], /GeoNames/],
  ['DeleteData', ['Account', 'Delete my data'], 'What we delete'],
];

const CUSTOMER_SCREENS: ScreenCase[] = [
  ['Profile', ['Account', /^Profile/], 'Default address'],
  ['Favourites', ['Account', /^Favourites/], 'This week'],
  ['NearbyAlerts', ['Account', /^Nearby alerts/], /favourite is near/],
];

const TRADER_SCREENS: ScreenCase[] = [
  ['VendorHome', VENDOR_MODE, 'Followers'],
  ['Board', [...VENDOR_MODE, /^Live orders/], /1 × Taco/],
  ['Rush', [...VENDOR_MODE, /^Rush controls/], 'Burrito'],
  ['VendorProfile', [...VENDOR_MODE, /^Vendor profile/], 'We deliver'],
  ['MenuEditor', [...VENDOR_MODE, /^Menu/], 'Burrito'],
  ['ItemEditor', [...VENDOR_MODE, /^Menu/, /^Taco$/], 'Add an option'],
  ['OwnChart', [...VENDOR_MODE, /^Allergen chart/], /Satay/],
  ['Sessions', [...VENDOR_MODE, /^Sessions/], 'Market Square'],
  ['SessionEditor', [...VENDOR_MODE, /^Sessions/, /Market Square/], 'Accepting orders'],
  ['SessionOrders', [...VENDOR_MODE, /^Sessions/, /Market Square/, /^Orders/], /Test Customer/],
  ['Pitches', [...VENDOR_MODE, /^Sessions/, 'Pitches'], 'M1 1AE'],
];

async function pressButtons(buttons: Label[]) {
  for (const name of buttons) await pressButton(name);
}

it.each(GUEST_SCREENS)('renders %s for a guest', async (_name, buttons, expectedText) => {
  await renderApp(await createDevice({ hasBasket: true }));
  await pressButtons(buttons);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each(CUSTOMER_SCREENS)('renders %s for a customer', async (_name, buttons, expectedText) => {
  const device = await createDevice({ signedInAs: 'customer' });
  await device.client.call('PUT /v1/favourites/:id', { id: trader.vendor.id, body: {} });
  await renderApp(device);
  await pressButtons(buttons);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each(TRADER_SCREENS)('renders %s for a trader', async (_name, buttons, expectedText) => {
  await placeOrder(api.client(), trader);
  await renderApp(await createDevice({ signedInAs: 'trader' }));
  await pressButtons(buttons);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('a tapped notification', () => {
  it('opens Tracking for an order', async () => {
    const device = await createDevice();
    const order = await placeOrder(device.client, trader);
    await renderApp(device);
    await act(async () => device.openNotification({ screen: 'order', orderId: order.id }));
    expect(await screen.findByLabelText(/^Reference/)).toHaveTextContent(order.publicRef);
  });

  it('opens Vendor for a nearby alert', async () => {
    const device = await createDevice({ signedInAs: 'customer' });
    await renderApp(device);
    const target = { screen: 'vendor', vendorId: trader.vendor.id, sessionId: trader.session.id };
    await act(async () => device.openNotification(target));
    expect(await screen.findByText('Burrito')).toBeOnTheScreen();
  });

  it('opens Board for a new order', async () => {
    const order = await placeOrder(api.client(), trader);
    const device = await createDevice({ signedInAs: 'trader' });
    await renderApp(device);
    await act(async () => device.openNotification({ screen: 'board', orderId: order.id }));
    expect(await screen.findByRole('heading', { name: order.publicRef })).toBeOnTheScreen();
  });

  it('opens its screen when it launched the app', async () => {
    const device = await createDevice();
    const order = await placeOrder(device.client, trader);
    jest.spyOn(device.services.push, 'onOpen').mockImplementationOnce(handler => {
      handler({ screen: 'order', orderId: order.id });
      return () => {};
    });
    await renderApp(device);
    expect(await screen.findByLabelText(/^Reference/)).toHaveTextContent(order.publicRef);
  });
});
