import { signIn } from './steps/account';
import { completeCheckout, listCharges } from './steps/checkout';
import { getVendorCard, searchPlace } from './steps/discover';
import { fillBasket } from './steps/menu';
import {
  addPitch,
  declareAllergens,
  fillVendorProfile,
  getTicket,
  saveForm,
  tapTicketButton,
} from './steps/trader';
import { expect, test } from './support/journey';

test("a guest's order reaches a newly set-up trader, and its acceptance reaches the guest", async ({
  backend,
  openPhone,
}) => {
  const traderPhone = await openPhone();
  const guestPhone = await openPhone();

  await test.step('the trader signs in by e-mailed code', async () => {
    await searchPlace(traderPhone, 'Manchester');
    await signIn(traderPhone, backend, 'trader@example.com');
    await traderPhone.tap(/^Vendor mode/);
  });

  await test.step('the trader creates a profile, a dish and a session', async () => {
    await traderPhone.tap('Create your profile');
    await fillVendorProfile(traderPhone, 'Taco Trike');
    await saveForm(traderPhone);

    await traderPhone.tap('Add your first dish');
    await traderPhone.fill({ 'Dish name': 'Burrito', 'Price (£)': '8.50' });
    await declareAllergens(traderPhone, 'Contains Gluten', 'Contains Milk');
    await saveForm(traderPhone);

    await traderPhone.tap('Add a session');
    await addPitch(traderPhone, 'Market Square', 'M1 1AE');
    await saveForm(traderPhone);
    await traderPhone.tap('Live orders');
  });

  const publicRef = await test.step('a guest finds the trader by postcode and pays', async () => {
    await searchPlace(guestPhone, 'm11ae');
    await expect(getVendorCard(guestPhone)).toContainText('Open');
    await fillBasket(guestPhone);
    return completeCheckout(guestPhone);
  });

  await test.step('the trader is notified and accepts', async () => {
    await expect(traderPhone.notifications(`New order ${publicRef}`)).toHaveCount(1);
    await expect(getTicket(traderPhone, { publicRef })).toContainText('1 × Burrito');
    await tapTicketButton(traderPhone, { publicRef }, 'Accept');
  });

  await expect(guestPhone.role('heading', 'Order accepted')).toBeVisible();
  await expect(guestPhone.notifications('Order accepted')).toHaveCount(1);
  await expect(guestPhone.text('£8.50 paid')).toBeVisible();
  expect(listCharges(backend)).toEqual([850]);
});
