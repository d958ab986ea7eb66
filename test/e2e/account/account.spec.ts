import { placeOrder } from '../../support/customer';
import { setUpTrader } from '../../support/trader';
import { signOut } from '../steps/account';
import { expect, test } from '../support/journey';

const near = 'M1 1AE';

test('a wrong code is refused, the right one signs in, and that outlasts a restart', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone({ near });
  await phone.tab('Account');
  await phone.tap('Sign in or create account');
  await phone.fill({ 'E-mail': ' Sample@Example.com ' });
  await phone.tap('Send me a code');
  const code = await backend.inbox.codeFor('sample@example.com');

  await phone.fill({ Code: code.replace(/^\d/, digit => String((Number(digit) + 1) % 10)) });
  await expect(phone.role('alert')).toContainText('code');
  await phone.fill({ Code: `${code.slice(0, 3)} ${code.slice(3)}` });
  await expect(phone.button('Sign out')).toBeVisible();

  await phone.restart();
  await phone.tab('Account');
  await expect(phone.text('sample@example.com')).toBeVisible();
});

test('signing out revokes the token', async ({ backend, openPhone }) => {
  const member = await backend.client().signIn();
  await signOut(await openPhone({ near, as: member }));
  await expect(member.call('GET /v1/profile')).rejects.toMatchObject({ status: 401 });
});

test('a profile is saved clean, with a Belfast address placed by the phone', async ({
  backend,
  openPhone,
}) => {
  const member = await backend.client().signIn();
  const context = {
    geolocation: { latitude: 54.597, longitude: -5.93 },
    permissions: ['geolocation'],
  };
  const phone = await openPhone({ near, as: member, context });
  await phone.tab('Account');
  await phone.tap(/^Profile/);
  await phone.fill({ Name: '  Sample   Person ', Phone: '123' });
  await phone.tap('Save');
  await expect(phone.role('alert')).toContainText('Enter a phone number');

  await phone.tap('Back');
  await phone.tap('Keep editing');
  await expect(phone.field('Phone')).toHaveValue('123');

  await phone.tap('Add an address');
  await phone.fill({
    Phone: '+44 (0)7700 900123',
    Address: '1 Sample Street',
    Town: 'Belfast',
    Postcode: 'bt15gs',
  });
  await phone.tap('Use my location');
  await expect(phone.text('Using your location for this address')).toBeVisible();
  await phone.tap('Save');
  await expect(phone.text('Profile saved')).toBeVisible();
  expect(await member.call('GET /v1/profile')).toMatchObject({
    name: 'Sample Person',
    phone: '+447700900123',
    defaultAddress: { postcode: 'BT1 5GS', lat: 54.597, lng: -5.93 },
  });
});

test('Account hints at refused notifications until they are allowed', async ({ openPhone }) => {
  const phone = await openPhone({ near, device: 'notifications=denied' });
  await phone.tab('Account');
  await phone.tap(/^Notifications Off. Orders still update in the app/);
  await expect(phone.text('On')).toBeVisible();
});

test("a guest's deletion waits for an accepted order", async ({ backend, openPhone }) => {
  const stall = await setUpTrader(await backend.client().signIn());
  const guest = backend.client();
  const { id } = await placeOrder(guest, stall);
  const phone = await openPhone({ near, as: guest });
  await phone.tab('Account');
  await phone.tap('Delete my data');
  await expect(phone.text('1 order will be cancelled')).toBeVisible();

  await stall.client.call('POST /v1/trader/orders/:id/status', { id, body: { to: 'accepted' } });
  await expect(phone.text('You have 1 order under way')).toBeVisible();
  await expect(phone.button('Delete my data')).toBeDisabled();
});
