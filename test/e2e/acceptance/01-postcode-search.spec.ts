import { searchPlace } from '../steps/discover';
import { expect, test } from '../support/journey';

test('1. Postcode search', async ({ openPhone }) => {
  const phone = await openPhone();
  await searchPlace(phone, 'SW1A 1AA');

  await expect(phone.role('heading', 'Discover')).toBeVisible();
  await expect(phone.text('No vendors trading near here yet')).toBeVisible();
  await expect(phone.button('Widen to 15 km')).toBeVisible();
});
