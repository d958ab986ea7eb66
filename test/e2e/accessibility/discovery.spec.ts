import { expectNoViolations } from '../steps/accessibility';
import { addTrader, getVendorCard, POSTCODE } from '../steps/discover';
import { addFollower, enableAlerts, openFavourites } from '../steps/favourites';
import { test } from '../support/journey';

test('Welcome has no accessibility violations', async ({ openPhone }) => {
  const phone = await openPhone();
  await expectNoViolations(phone.button('Find food'));
});

test('an empty Discover has no accessibility violations', async ({ openPhone }) => {
  const phone = await openPhone({ near: POSTCODE });
  await expectNoViolations(phone.text('No vendors trading near here yet'));
});

test('Discover has no accessibility violations', async ({ backend, openPhone }) => {
  await addTrader(backend, { deliveryEnabled: true });
  const phone = await openPhone({ near: POSTCODE });
  await expectNoViolations(getVendorCard(phone));
});

test('Favourites has no accessibility violations', async ({ backend, openPhone }) => {
  const follower = await addFollower(backend, await addTrader(backend));
  const phone = await openPhone({ near: POSTCODE, as: follower });
  await openFavourites(phone);
  await expectNoViolations(getVendorCard(phone));
});

test('This week has no accessibility violations', async ({ backend, openPhone }) => {
  const follower = await addFollower(backend, await addTrader(backend));
  const phone = await openPhone({ near: POSTCODE, as: follower });
  await openFavourites(phone);
  await phone.role('radio', 'This week').click();
  await expectNoViolations(phone.role('heading', 'Today'));
});

test('Nearby alerts has no accessibility violations', async ({ backend, openPhone }) => {
  const follower = await addFollower(backend, await addTrader(backend, { northKm: 8 }));
  await enableAlerts(follower);
  const phone = await openPhone({ near: POSTCODE, as: follower });
  await phone.tab('Account');
  await phone.tap(/^Nearby alerts/);
  await expectNoViolations(phone.role('switch').first());
});
