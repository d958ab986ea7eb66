import type { OrderRequest } from '@trundle/shared/api/checkout';
import { buildLine } from '@trundle/shared/orderLines';
import { placeOrder } from '../../support/customer';
import { contains, NONE } from '../../support/trader';
import {
  getTicket,
  HOURS_IN_TWO_DAYS,
  setUpBoard,
  setUpVendorMode,
  tapTicketButton,
} from '../steps/trader';
import { advanceOrder, getMenuItem, updateMenuItem } from '../steps/traderApi';
import { expect, test } from '../support/journey';

const MILK_ALLERGY: OrderRequest['allergy'] = {
  allergens: ['milk'],
  details: 'For a child',
  consent: true,
};

test('a ticket starts with the declared allergy', async ({ backend, openPhone }) => {
  const { ticket } = await setUpBoard({ backend, openPhone }, { allergy: MILK_ALLERGY });

  await expect(ticket).toHaveText(/^Allergy: Milk“For a child”/);
});

test('a ticket marks only the lines that clash with the allergy', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpVendorMode({ backend, openPhone });
  const lines = ['Burrito', 'Lemonade'].map(name => buildLine(getMenuItem(trader, name), [], 1));
  const order = await placeOrder(backend.client(), trader, { lines, allergy: MILK_ALLERGY });
  await phone.tap(/^Live orders/);

  await expect(getTicket(phone, order)).toContainText(
    /Burrito.*Clashes with their allergy.*Lemonade/,
  );
  await expect(phone.text('Clashes with their allergy')).toHaveCount(1);
});

test('accepting an order tells the customer that the kitchen saw the allergy', async ({
  backend,
  openPhone,
}) => {
  const { phone, guest, order } = await setUpBoard(
    { backend, openPhone },
    { allergy: MILK_ALLERGY },
  );
  await tapTicketButton(phone, order, 'Allergy read, accept');

  const guestPhone = await openPhone({ near: 'M1 1AE', as: guest });
  await guestPhone.tap(new RegExp(order.publicRef));
  await expect(guestPhone.text(/^The kitchen saw your allergy/)).toBeVisible();
});

test('an automatically accepted order hides its lines until the allergy is acknowledged', async ({
  backend,
  openPhone,
}) => {
  const { phone, order, ticket } = await setUpBoard(
    { backend, openPhone },
    { allergy: MILK_ALLERGY },
    { vendor: { autoAcceptAdvance: true }, hours: HOURS_IN_TWO_DAYS },
  );
  await expect(ticket).toContainText('accepted automatically');
  await expect(ticket).not.toContainText(/1 × Taco|Ready to collect/);

  await tapTicketButton(phone, order, "I've read the allergy");
  await expect(ticket).toContainText('1 × Taco');
});

test("handover lists the order's frozen allergens, options included", async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpVendorMode({ backend, openPhone });
  const taco = getMenuItem(trader, 'Taco');
  const satay = taco.groups[0]!.options[1]!;
  const order = await placeOrder(backend.client(), trader, {
    lines: [buildLine(taco, [satay.id], 1)],
  });
  await updateMenuItem(trader, 'Taco', { allergens: NONE, groups: [] });
  await advanceOrder(trader, order, 'accepted', 'ready');
  await phone.tap(/^Live orders/);

  await expect(phone.role('group', 'Tell them as you hand it over')).toContainText(
    /Milk.*Peanuts.*Sesame/,
  );
});

test('a delivery lists its allergens before it leaves', async ({ backend, openPhone }) => {
  const address = { line1: '1 Sample Street', town: 'Manchester', postcode: 'M1 1AE' };
  const { phone, order } = await setUpBoard(
    { backend, openPhone },
    { fulfilment: 'delivery', address },
    { vendor: { deliveryEnabled: true } },
  );
  await tapTicketButton(phone, order, 'Accept');

  await expect(phone.role('group', 'Send in writing with the food')).toContainText('Milk');
});

test('a correction appears on the ticket beside the original allergens', async ({
  backend,
  openPhone,
}) => {
  const { trader, ticket } = await setUpBoard({ backend, openPhone });
  await updateMenuItem(trader, 'Taco', { allergens: contains('milk', 'mustard') });

  await expect(ticket).toContainText(/Milk.*Corrected at.*Also contains.*Mustard/);
});

test('a correction is included at handover', async ({ backend, openPhone }) => {
  const { trader, phone, order } = await setUpBoard({ backend, openPhone });
  await advanceOrder(trader, order, 'accepted', 'ready');
  await updateMenuItem(trader, 'Taco', { allergens: contains('milk', 'mustard') });

  await expect(phone.role('group', 'Tell them as you hand it over')).toContainText(/Milk.*Mustard/);
});
