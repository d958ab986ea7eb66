import { abortRequests, holdRequests } from '../steps/network';
import { setUpVendorMode } from '../steps/trader';
import { expect, test } from '../support/journey';

const LIST_SCREENS = ['Rush controls', 'Menu', 'Sessions', 'Allergen chart'];

for (const title of [...LIST_SCREENS, 'Vendor profile']) {
  test(`${title} shows that the device is offline`, async ({ backend, openPhone }) => {
    const { phone } = await setUpVendorMode({ backend, openPhone });
    await phone.tap(new RegExp(`^${title}`));
    await expect(phone.role('heading', title)).toBeVisible();
    await phone.setOffline(true);
    await expect(phone.text('Offline')).toBeVisible();
  });
}

for (const title of LIST_SCREENS) {
  test(`${title} is marked stale after a failed refresh`, async ({ backend, openPhone }) => {
    const { phone } = await setUpVendorMode({ backend, openPhone });
    const row = phone.button(new RegExp(`^${title}`));
    await expect(row).toBeVisible();
    await abortRequests(phone, '**/v1/trader/**');
    await row.click();
    await expect(phone.text('Showing what we last saw.')).toBeVisible();
  });
}

test('a pause shows that its request is pending', async ({ backend, openPhone }) => {
  const { phone } = await setUpVendorMode({ backend, openPhone });
  await phone.tap(/^Rush controls/);
  await holdRequests(phone, '**/v1/trader/rush');
  await phone.tap('Pause for 20 minutes');
  await expect(phone.text('Pausing…')).toBeVisible();
});

test('a failed pause names the action that failed', async ({ backend, openPhone }) => {
  const { phone } = await setUpVendorMode({ backend, openPhone });
  await phone.tap(/^Rush controls/);
  await abortRequests(phone, '**/v1/trader/rush');
  await phone.tap('Pause for 20 minutes');
  await expect(phone.text(/^We couldn't pause orders\./)).toBeVisible();
});
