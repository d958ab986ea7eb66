import { completeSignIn, signOut } from '../steps/account';
import { addTrader, getVendorCard, POSTCODE } from '../steps/discover';
import { addFollower, getEmptyHeart, getFilledHeart } from '../steps/favourites';
import { expect, test } from '../support/journey';

test('favourites follow the account to a second device', async ({ backend, openPhone }) => {
  await addTrader(backend);
  const customer = await addFollower(backend);
  const firstPhone = await openPhone({ near: POSTCODE, as: customer });
  await getEmptyHeart(firstPhone).click();

  const secondPhone = await openPhone({ near: POSTCODE });
  await secondPhone.tap('Your favourites');
  await completeSignIn(secondPhone, backend, customer.profile.email);
  await expect(secondPhone.role('heading', 'Favourites')).toBeVisible();
  await expect(getVendorCard(secondPhone)).toBeVisible();
});

test('sign-out removes favourites from the device', async ({ backend, openPhone }) => {
  const nearTrader = await addTrader(backend);
  const distantTrader = await addTrader(backend, { name: 'Distant Van', northKm: 40 });
  const customer = await addFollower(backend, nearTrader, distantTrader);
  const phone = await openPhone({ near: POSTCODE, as: customer });
  const readStorage = () => phone.page.evaluate(() => JSON.stringify(localStorage));
  await expect(getFilledHeart(phone)).toBeVisible();
  await expect.poll(readStorage).toContain('Distant Van');

  await signOut(phone);
  await phone.tab('Discover');
  await expect(getEmptyHeart(phone)).toBeVisible();
  await expect.poll(readStorage).not.toContain('Distant Van');
});

test('a trader sees a follower count and no identities', async ({ backend, openPhone }) => {
  const trader = await addTrader(backend);
  const follower = await addFollower(backend, trader);
  await addFollower(backend, trader);
  const phone = await openPhone({ near: POSTCODE, as: trader.client });
  await phone.tab('Account');
  await phone.tap(/^Vendor mode/);

  await expect(phone.text('Followers').locator('..')).toHaveText(/^2\s*Followers$/);
  await expect(phone.page.getByText(follower.profile.email)).toHaveCount(0);
});
