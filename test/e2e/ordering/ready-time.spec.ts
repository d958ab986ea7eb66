import { formatDate, formatTime, londonDay, shiftDay, toIso } from '@trundle/shared/londonTime';
import { MESSAGES } from '@trundle/shared/messages';
import { readySlots } from '@trundle/shared/trading';
import { millisecondsInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { TEST_CARDS } from '../../stand-ins/switch';
import { placeOrder } from '../../support/customer';
import { addSession, setUpTrader } from '../../support/trader';
import {
  getBankButton,
  getSlotChips,
  GUEST_DETAILS,
  listCharges,
  payWithCard,
  waitForTracking,
} from '../steps/checkout';
import { fillBasket } from '../steps/menu';
import { setUpCheckout, type Fixtures } from '../steps/orderSetup';
import {
  listBoardOrders,
  rescheduleSession,
  updateRushControls,
  updateVendor,
  type Trader,
} from '../steps/traderApi';
import { expect, test } from '../support/journey';
import type { Phone } from '../support/Phone';

const listSlotTimes = ({ vendor, session }: Trader) =>
  readySlots(vendor, session, Date.now()).map(toIso);

const getSelectedChip = (phone: Phone) =>
  getSlotChips(phone).and(phone.page.getByRole('radio', { checked: true }));

async function pickTime(phone: Phone, time: string) {
  await phone.tap('Another time');
  await phone.page.locator('input[type=time]').fill(time);
  await phone.tap('Done');
}

/** Opens checkout, without selecting a slot, for a session in three days' time. */
async function setUpAdvanceCheckout(
  { backend, openPhone }: Fixtures,
  startTime: string,
  endTime: string,
) {
  const trader = await setUpTrader(await backend.client().signIn(), { hours: [30, 240] });
  const day = shiftDay(londonDay(Date.now()), 3);
  const session = await rescheduleSession(trader, { day, startTime, endTime });
  const phone = await openPhone({ near: 'M1 1AE' });
  await fillBasket(phone);
  await phone.tap(/^Checkout/);
  return { session, phone };
}

test('The opening time is preselected for a session that has not started', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpAdvanceCheckout({ backend, openPhone }, '13:00', '15:00');
  await expect(getSelectedChip(phone)).toHaveText('13:00');
});

test('A slot after midnight is ordered for the following day', async ({ backend, openPhone }) => {
  const { session, phone } = await setUpAdvanceCheckout({ backend, openPhone }, '23:30', '00:30');
  await expect(getSlotChips(phone)).toHaveText(['23:30', '23:45', '00:00', '00:15', '00:30']);
  await phone.role('radio', '00:15').click();
  await phone.fill(GUEST_DETAILS);
  await payWithCard(phone);

  await waitForTracking(phone);
  await expect(phone.text(`Collect ${formatDate(session.endsAt)} at 00:15`)).toBeVisible();
});

test('A picked time outside the session selects the nearest slot', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpAdvanceCheckout({ backend, openPhone }, '12:00', '15:00');
  await pickTime(phone, '15:40');

  await expect(phone.text("15:40 isn't available. The nearest is 15:00.")).toBeVisible();
  await expect(getSelectedChip(phone)).toHaveText('15:00');
});

test('Only the last slot is offered when the preparation time excludes the others', async ({
  backend,
  openPhone,
}) => {
  const trader = await setUpTrader(await backend.client().signIn(), { hours: [-60, 110] });
  const lastSlot = listSlotTimes(trader).at(-1)!;
  await updateVendor(trader, { prepMinutes: differenceInMinutes(lastSlot, Date.now()) - 7 });
  const phone = await openPhone({ near: 'M1 1AE' });
  await fillBasket(phone);
  await phone.tap(/^Checkout/);

  await expect(getSlotChips(phone)).toHaveText([formatTime(lastSlot)]);
});

test("Slots follow the server's clock when the phone's is wrong", async ({
  backend,
  openPhone,
}) => {
  const trader = await setUpTrader(await backend.client().signIn(), { hours: [30, 240] });
  const phone = await openPhone({ near: 'M1 1AE' });
  // Not page.clock: its Date cannot be subclassed, which breaks the UTC dates that formatTime uses.
  await phone.page.addInitScript(offsetMs => {
    const getRealTime = Date.now;
    Date.now = () => getRealTime() + offsetMs;
  }, 2 * millisecondsInHour);
  await phone.restart();
  await fillBasket(phone);
  await phone.tap(/^Checkout/);

  await expect(getSelectedChip(phone)).toHaveText(formatTime(listSlotTimes(trader)[0]!));
});

test('Free slots are shown when the first six are full', async ({ backend, openPhone }) => {
  const trader = await setUpTrader(await backend.client().signIn(), { hours: [30, 360] });
  const slotTimes = listSlotTimes(trader);
  for (const readyAt of slotTimes.slice(0, 6))
    await placeOrder(backend.client(), trader, { readyAt });
  await updateRushControls(trader, { ordersPerSlot: 1 });
  const phone = await openPhone({ near: 'M1 1AE' });
  await fillBasket(phone);
  await phone.tap(/^Checkout/);

  await expect(getSlotChips(phone)).toHaveText(slotTimes.slice(6, 11).map(formatTime));
});

test('A preselected slot that expires is not replaced by another', async ({
  backend,
  openPhone,
}) => {
  const trader = await setUpTrader(await backend.client().signIn(), { hours: [30, 360] });
  const firstTime = formatTime(listSlotTimes(trader)[0]!);
  const phone = await openPhone({ near: 'M1 1AE' });
  await fillBasket(phone);
  await phone.tap(/^Checkout/);
  await expect(getSelectedChip(phone)).toHaveText(firstTime);
  await updateVendor(trader, { prepMinutes: 180 });
  await phone.fill(GUEST_DETAILS);
  await payWithCard(phone);

  await expect(phone.text(`${firstTime} is no longer available`)).toBeInViewport();
  await expect(getSelectedChip(phone)).toBeHidden();
  expect(backend.switch.ledger.size).toBe(0);
});

test('A slot that expires during 3-D Secure is not charged or moved to another day', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpCheckout({ backend, openPhone }, { hours: [-60, 110] });
  await addSession(trader.client, trader.pitch.id, 24 * 60, 27 * 60);
  await payWithCard(phone, TEST_CARDS.threeDSecure);
  await expect(getBankButton(phone, 'Approve')).toBeVisible();
  // Raising prepMinutes expires the slot without waiting for the clock.
  await updateVendor(trader, { prepMinutes: 180 });
  await getBankButton(phone, 'Approve').click();

  await expect(phone.text(MESSAGES.notTakingOrders)).toBeInViewport();
  expect(await listBoardOrders(trader)).toEqual([]);
  await expect.poll(() => listCharges(backend)).toEqual([]);
  await phone.tap('Back to basket');
  await expect(phone.text('1 × Burrito')).toBeVisible();
});

test('A slot that fills just before payment is refused and marked as full', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpCheckout({ backend, openPhone }, { hours: [30, 240] });
  const readyAt = listSlotTimes(trader)[1]!;
  await updateRushControls(trader, { ordersPerSlot: 1 });
  await phone.page.route(
    '**/v1/orders',
    async route => {
      await placeOrder(backend.client(), trader, { readyAt });
      await route.continue();
    },
    { times: 1 },
  );
  await payWithCard(phone);

  await expect(phone.text(`${formatTime(readyAt)} is now full`)).toBeInViewport();
  await expect(phone.role('radio', `${formatTime(readyAt)} Full`)).toBeDisabled();
  expect(listCharges(backend)).toEqual([700]);
});

test('A pause refuses the order and shows when it ends', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpCheckout({ backend, openPhone });
  const { pausedUntil } = await updateRushControls(trader, { pauseMinutes: 30 });
  await payWithCard(phone);

  await expect(
    phone.text(new RegExp(`^Orders are paused until ${formatTime(pausedUntil!)}`)),
  ).toBeInViewport();
  expect(backend.switch.ledger.size).toBe(0);
});
