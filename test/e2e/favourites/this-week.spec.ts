import { formatDate, londonDay, shiftDay } from '@trundle/shared/londonTime';
import { completeCheckout } from '../steps/checkout';
import { addTrader, POSTCODE } from '../steps/discover';
import { addFollower, openFavourites } from '../steps/favourites';
import { addDish, viewBasket } from '../steps/menu';
import type { Trader } from '../steps/traderApi';
import { expect, test } from '../support/journey';
import type { Phone } from '../support/Phone';

async function addLunchSession({ client, pitch }: Trader, daysAhead: number) {
  const day = shiftDay(londonDay(Date.now()), daysAhead);
  const hours = { day, startTime: '12:00', endTime: '14:00' };
  const body = { ...hours, pitchId: pitch.id, acceptingOrders: true, weeks: 1 };
  const { sessions } = await client.call('POST /v1/trader/sessions', { body });
  return sessions[0]!;
}

async function openThisWeek(phone: Phone) {
  await openFavourites(phone);
  await phone.role('radio', 'This week').click();
}

test("groups every favourite's sessions by day", async ({ backend, openPhone }) => {
  const tacoTrader = await addTrader(backend, { name: 'Taco Trike', hours: [-120, 240] });
  const pizzaTrader = await addTrader(backend, {
    name: 'Pizza Pedaller',
    hours: [-30, 240],
    northKm: 1,
  });
  const laterSession = await addLunchSession(tacoTrader, 5);
  const earlierSession = await addLunchSession(pizzaTrader, 3);
  const customer = await addFollower(backend, tacoTrader, pizzaTrader);
  const phone = await openPhone({ near: POSTCODE, as: customer });
  await openThisWeek(phone);

  const dayHeadings = phone.page.getByRole('heading', { level: 2 });
  await expect(dayHeadings.or(phone.button(/Market Square/))).toHaveText([
    'Today',
    /Taco Trike.*Order now/,
    /Pizza Pedaller.*Order now/,
    formatDate(earlierSession.startsAt),
    /Pizza Pedaller.*Order ahead/,
    formatDate(laterSession.startsAt),
    /Taco Trike.*Order ahead/,
  ]);
});

test('a day chip lists only that day', async ({ backend, openPhone }) => {
  const trader = await addTrader(backend);
  const lunchSession = await addLunchSession(trader, 4);
  const phone = await openPhone({ near: POSTCODE, as: await addFollower(backend, trader) });
  await openThisWeek(phone);

  await phone.role('radio', formatDate(lunchSession.startsAt)).click();
  await expect(phone.button(/Market Square/)).toHaveText([/Order ahead/]);
});

test('a row orders ahead for its own session', async ({ backend, openPhone }) => {
  const trader = await addTrader(backend);
  const lunchSession = await addLunchSession(trader, 4);
  const phone = await openPhone({ near: POSTCODE, as: await addFollower(backend, trader) });
  await openThisWeek(phone);

  await phone.tap(/Order ahead/);
  await addDish(phone, 'Burrito');
  await viewBasket(phone);
  const publicRef = await completeCheckout(phone);

  const { orders } = await trader.client.call('GET /v1/trader/sessions/:id/orders', {
    id: lunchSession.id,
    query: {},
  });
  expect(orders).toMatchObject([{ publicRef }]);
});

test('omits a cancelled session', async ({ backend, openPhone }) => {
  const trader = await addTrader(backend);
  await trader.client.call('POST /v1/trader/sessions/:id/cancel', {
    id: trader.session.id,
    body: {},
  });
  const phone = await openPhone({ near: POSTCODE, as: await addFollower(backend, trader) });
  await openThisWeek(phone);

  await expect(phone.text('No dates this week')).toBeVisible();
});
