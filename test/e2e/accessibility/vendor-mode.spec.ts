import { expectNoViolations } from '../steps/accessibility';
import { setUpBoard, setUpDishForm, setUpVendorMode } from '../steps/trader';
import { test } from '../support/journey';

test('the vendor home screen has no accessibility violations', async ({ backend, openPhone }) => {
  const { phone } = await setUpVendorMode({ backend, openPhone });
  await expectNoViolations(phone.button(/^Live orders/));
});

test('the board with an allergy ticket has no accessibility violations', async ({
  backend,
  openPhone,
}) => {
  const { ticket } = await setUpBoard(
    { backend, openPhone },
    { allergy: { allergens: ['milk'], details: 'For a child', consent: true } },
  );
  await expectNoViolations(ticket);
});

test('Rush controls has no accessibility violations', async ({ backend, openPhone }) => {
  const { phone } = await setUpVendorMode({ backend, openPhone });
  await phone.tap(/^Live orders/);
  await phone.tap('Rush controls');
  await expectNoViolations(phone.role('switch', 'Satay sold out'));
});

test('the vendor profile form has no accessibility violations', async ({ backend, openPhone }) => {
  const { phone } = await setUpVendorMode({ backend, openPhone });
  await phone.tap(/^(Vendor p|P)rofile/);
  await expectNoViolations(phone.field('Trading name'));
});

test('the menu editor has no accessibility violations', async ({ backend, openPhone }) => {
  const { phone } = await setUpVendorMode({ backend, openPhone });
  await phone.tap(/^Menu/);
  await expectNoViolations(phone.button('Reorder Mains'));
});

test('the dish form has no accessibility violations', async ({ backend, openPhone }) => {
  const { phone } = await setUpVendorMode({ backend, openPhone });
  await phone.tap(/^Menu/);
  await phone.button(/^Taco/).first().click();
  await expectNoViolations(phone.field('Dish name'));
});

test('the allergen declaration sheet has no accessibility violations', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpDishForm({ backend, openPhone });
  await phone.tap(/^Declare allergens/);
  await phone.role('checkbox', 'Contains Milk').click();
  await expectNoViolations(phone.role('dialog'));
});

test('Sessions has no accessibility violations', async ({ backend, openPhone }) => {
  const { phone } = await setUpVendorMode({ backend, openPhone });
  await phone.tap(/^Sessions/);
  await expectNoViolations(phone.button(/Market Square/).first());
});

test('the session form has no accessibility violations', async ({ backend, openPhone }) => {
  const { phone } = await setUpVendorMode({ backend, openPhone });
  await phone.tap(/^Sessions/);
  await phone
    .button(/Market Square/)
    .first()
    .click();
  await expectNoViolations(phone.button('Cancel this session'));
});
