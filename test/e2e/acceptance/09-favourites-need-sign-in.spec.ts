import { completeSignIn } from '../steps/account';
import { addTrader, getVendorCard, POSTCODE } from '../steps/discover';
import { getEmptyHeart, getFilledHeart } from '../steps/favourites';
import { openVendor } from '../steps/menu';
import { expect, test } from '../support/journey';

test('9. Favourites need sign-in', async ({ backend, openPhone }) => {
  await addTrader(backend);
  const phone = await openPhone({ near: POSTCODE });
  await openVendor(phone);
  await getEmptyHeart(phone).click();
  await expect(phone.text('Sign in to save favourites')).toBeVisible();

  await completeSignIn(phone, backend, 'follower@example.com');
  await expect(phone.button('Allergen chart')).toBeVisible();
  await expect(getFilledHeart(phone)).toBeVisible();

  await phone.tap('Back');
  await phone.tab('Account');
  await phone.tap(/^Favourites/);
  await expect(getVendorCard(phone)).toBeVisible();
});
