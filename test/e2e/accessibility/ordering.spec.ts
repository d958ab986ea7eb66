import { expectNoViolations } from '../steps/accessibility';
import { getConsentCheckbox, getPayButton } from '../steps/checkout';
import { avoidAllergens, addDish, getDishRow, openDish, viewBasket } from '../steps/menu';
import { setUpMenu } from '../steps/menuSetup';
import { setUpCheckout, setUpTracking } from '../steps/orderSetup';
import { test } from '../support/journey';

test('a menu with allergen clashes has no accessibility violations', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpMenu({ backend, openPhone });
  await avoidAllergens(phone, 'Milk');
  await expectNoViolations(getDishRow(phone, 'Burrito'));
});

test('the item sheet has no accessibility violations', async ({ backend, openPhone }) => {
  const { phone } = await setUpMenu({ backend, openPhone });
  await openDish(phone, 'Taco');
  await phone.tap('Increase quantity');
  await expectNoViolations(phone.button('Add £14.00'));
});

test('My allergens has no accessibility violations', async ({ backend, openPhone }) => {
  const { phone } = await setUpMenu({ backend, openPhone });
  await phone.tap(/^My allergens/);
  await expectNoViolations(phone.role('checkbox', 'Milk'));
});

test('the allergen chart has no accessibility violations', async ({ backend, openPhone }) => {
  const { phone } = await setUpMenu({ backend, openPhone });
  await phone.tap('Allergen chart');
  await expectNoViolations(phone.text(/Satay on Taco/));
});

test('Basket has no accessibility violations', async ({ backend, openPhone }) => {
  const { phone } = await setUpMenu({ backend, openPhone });
  await addDish(phone, 'Taco', { options: ['Satay'] });
  await viewBasket(phone);
  await expectNoViolations(phone.button(/^Checkout/));
});

test('Checkout with delivery, an allergy and field errors has no accessibility violations', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpCheckout(
    { backend, openPhone },
    { vendor: { deliveryEnabled: true } },
  );
  await phone.role('radio', 'Delivery').click();
  await phone.role('switch', /^Someone has an allergy/).click();
  await getPayButton(phone).click();
  await expectNoViolations(getConsentCheckbox(phone));
});

test('Order tracking has no accessibility violations', async ({ backend, openPhone }) => {
  const { phone } = await setUpTracking({ backend, openPhone });
  await expectNoViolations(phone.role('heading', 'Order placed'));
});

test('Orders has no accessibility violations', async ({ backend, openPhone }) => {
  const { phone, order } = await setUpTracking({ backend, openPhone });
  await phone.tap('Back');
  await phone.tab('Orders');
  await expectNoViolations(phone.button(new RegExp(order.publicRef)));
});
