import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { pressButton } from '../../test/screens/interactions';
import { createDevice, renderApp, trader } from '../../test/screens/renderApp';
import { placeOrder } from '../../test/support/customer';

async function openItemSheet() {
  const device = await createDevice();
  await renderApp(device);
  await pressButton(/^Taco Trike/);
  await pressButton(/^Taco$/);
  await screen.findByText('Guacamole');
  return device;
}

describe('the item sheet', () => {
  it('adds its item to the basket', async () => {
    await openItemSheet();
    await pressButton('Add £7.00');
    expect(await screen.findByRole('button', { name: /^View basket.*£7\.00/ })).toBeOnTheScreen();
  });

  it('hides the menu from screen readers', async () => {
    await openItemSheet();
    expect(screen.queryByRole('button', { name: /^Burrito/ })).toBeNull();
  });

  it("closes on Android's back button", async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await openItemSheet();
    const [, onBackPress] = addEventListener.mock.lastCall;
    await act(async () => onBackPress());
    expect(await screen.findByRole('button', { name: /^Burrito/ })).toBeOnTheScreen();
  });

  it('does not cover a screen opened by a notification', async () => {
    const device = await openItemSheet();
    await act(async () => {
      const order = await placeOrder(device.client, trader);
      device.openNotification({ screen: 'order', orderId: order.id });
    });
    expect(await screen.findByLabelText(/^Reference/)).toBeOnTheScreen();
  });

  it('announces a changed quantity to VoiceOver', async () => {
    await openItemSheet();
    await pressButton('Increase quantity');
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('2', {
      queue: true,
    });
  });
});
