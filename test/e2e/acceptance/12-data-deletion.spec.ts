import { placeOrder } from '../../support/customer';
import { setUpTrader } from '../../support/trader';
import { signIn } from '../steps/account';
import { expect, test } from '../support/journey';

test('12. Data deletion', async ({ backend, openPhone }) => {
  const stall = await setUpTrader(await backend.client().signIn());
  const customer = await backend.client().signIn('leaver@example.com');
  await customer.call('PATCH /v1/profile', {
    body: { name: 'Sample Leaver', phone: '07700 900321' },
  });
  await customer.call('PUT /v1/favourites/:id', { id: stall.vendor.id, body: {} });
  const { id, publicRef, totalPence } = await placeOrder(customer, stall);
  for (const to of ['accepted', 'ready', 'completed'] as const) {
    await stall.client.call('POST /v1/trader/orders/:id/status', { id, body: { to } });
  }

  const phone = await openPhone({ near: 'M1 1AE', as: customer });
  await phone.tab('Account');
  await expect(phone.text('Sample Leaver')).toBeVisible();
  await phone.tap('Delete my data');
  await expect(phone.text('What vendors keep')).toBeVisible();
  await phone.tap('Delete my data');
  await phone.tap('Yes, delete it');
  await expect(phone.text('Your data has been deleted')).toBeVisible();

  await phone.field(/postcode/i).fill('M1 1AE');
  await phone.tap('Find food');
  await signIn(phone, backend, 'leaver@example.com');
  await phone.tap(/^Profile/);
  await expect(phone.field('Name')).toHaveValue('');
  await expect(phone.field('Phone')).toHaveValue('');

  const { orders } = await stall.client.call('GET /v1/trader/sessions/:id/orders', {
    id: stall.session.id,
    query: {},
  });
  expect(orders).toMatchObject([
    { publicRef, totalPence, status: 'completed', customerName: '', phone: '', email: '' },
  ]);
  expect(await stall.client.call('GET /v1/trader/vendor')).toMatchObject({ followerCount: 0 });
});
