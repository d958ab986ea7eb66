import { formatTime, londonDay, londonInstant, shiftDay, toIso } from '@trundle/shared/londonTime';
import { placeOrder } from '../../support/customer';
import { query } from '../../support/database';
import { listCharges } from '../steps/checkout';
import { dropNextResponse } from '../steps/network';
import type { Fixtures } from '../steps/orderSetup';
import { addPitch, pickDateTime, saveForm, setUpVendorMode } from '../steps/trader';
import { advanceOrder, type Trader } from '../steps/traderApi';
import { expect, test } from '../support/journey';

const WEEKLY_PITCH = 'Canal Street';

async function fetchWeeklySessions({ client }: Trader) {
  const { sessions } = await client.call('GET /v1/trader/sessions', {
    query: { when: 'upcoming' },
  });
  return sessions.filter(session => session.placeLabel === WEEKLY_PITCH);
}

async function fetchWeeklyDays(trader: Trader) {
  const sessions = await fetchWeeklySessions(trader);
  return sessions.map(session => londonDay(session.startsAt));
}

/** Fills in, without saving, four weekly sessions from 12:00 to 15:00 that start on `firstDay`. */
async function setUpWeeklyForm(fixtures: Fixtures, firstDay = shiftDay(londonDay(Date.now()), 2)) {
  const { trader, phone } = await setUpVendorMode(fixtures);
  await phone.tap(/^Sessions/);
  await phone.tap('Add session');
  await addPitch(phone, WEEKLY_PITCH, 'm11ae');
  await pickDateTime(phone, 'Day', firstDay);
  await pickDateTime(phone, 'Starts', '12:00');
  await pickDateTime(phone, 'Ends', '15:00');
  await phone.role('switch', /^Repeat every week/).click();
  await phone.role('radio', '4 weeks').click();
  return { trader, phone, firstDay };
}

/** Opens the editor of a session with one live order, and that customer's phone. */
async function setUpSessionWithOrder({ backend, openPhone }: Fixtures) {
  const { trader, phone } = await setUpVendorMode({ backend, openPhone });
  const guest = backend.client();
  await placeOrder(guest, trader);
  const guestPhone = await openPhone({ near: 'M1 1AE', as: guest });
  await phone.tap(/^Sessions/);
  await phone.tap(/Market Square/);
  return { phone, guestPhone };
}

test('weekly sessions keep their London time across the spring clock change', async ({
  backend,
  openPhone,
}) => {
  const nextYear = new Date().getFullYear() + 1;
  const { trader, phone } = await setUpWeeklyForm({ backend, openPhone }, `${nextYear}-03-20`);
  await saveForm(phone);

  const sessions = await fetchWeeklySessions(trader);
  expect(sessions.map(session => formatTime(session.startsAt))).toEqual([
    '12:00',
    '12:00',
    '12:00',
    '12:00',
  ]);
  expect(sessions[0]?.startsAt).toContain('T12:00');
  expect(sessions[3]?.startsAt).toContain('T11:00');
});

test('saving again after a lost response creates the sessions once', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpWeeklyForm({ backend, openPhone });
  await dropNextResponse(phone, '**/v1/trader/sessions');
  await phone.tap('Save');
  await expect(phone.role('alert')).toBeVisible();
  await phone.tap('Save');

  await expect(phone.text(/already/).first()).toBeVisible();
  expect(await fetchWeeklySessions(trader)).toHaveLength(4);
});

test('"Save, add another" carries the hours and repeats over to the next day', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone, firstDay } = await setUpWeeklyForm({ backend, openPhone });
  await phone.tap('Save, add another');
  await expect(phone.text(/^Saved 4 weeks/)).toBeVisible();
  await saveForm(phone);

  const sessions = await fetchWeeklySessions(trader);
  expect(sessions).toHaveLength(8);
  expect(sessions[1]?.startsAt).toBe(toIso(londonInstant(shiftDay(firstDay, 1), '12:00')));
});

test('skipping one week keeps the other weeks', async ({ backend, openPhone }) => {
  const { trader, phone, firstDay } = await setUpWeeklyForm({ backend, openPhone });
  await saveForm(phone);
  await phone.button(new RegExp(WEEKLY_PITCH)).nth(1).click();
  await phone.tap('Skip this week');
  await phone.tap('Yes, cancel');

  await expect
    .poll(() => fetchWeeklyDays(trader))
    .toEqual([firstDay, shiftDay(firstDay, 14), shiftDay(firstDay, 21)]);
});

test('cancelling from one week onwards keeps the earlier weeks', async ({ backend, openPhone }) => {
  const { trader, phone, firstDay } = await setUpWeeklyForm({ backend, openPhone });
  await saveForm(phone);
  await phone.button(new RegExp(WEEKLY_PITCH)).nth(1).click();
  await phone.tap('Cancel this and later weeks');
  await phone.tap('Yes, cancel');

  await expect.poll(() => fetchWeeklyDays(trader)).toEqual([firstDay]);
});

test('moving a session with an order notifies the customer after confirmation', async ({
  backend,
  openPhone,
}) => {
  const { phone, guestPhone } = await setUpSessionWithOrder({ backend, openPhone });
  await addPitch(phone, 'Station Approach', 'M1 1AE');
  await phone.tap('Save');
  await phone.tap('Change it and tell them');

  await expect(guestPhone.notifications('new pitch')).toContainText('Station Approach');
});

test('cancelling a session with an order refunds the customer after confirmation', async ({
  backend,
  openPhone,
}) => {
  const { phone, guestPhone } = await setUpSessionWithOrder({ backend, openPhone });
  await phone.tap('Cancel this session');
  await phone.tap('Yes, cancel');
  await phone.tap('Cancel and refund');

  await expect(guestPhone.notifications('Order cancelled')).toContainText('£7.00');
  await expect.poll(() => listCharges(backend)).toEqual([]);
});

test('a session can stop accepting orders', async ({ backend, openPhone }) => {
  const { phone } = await setUpVendorMode({ backend, openPhone });
  await phone.tap(/^Sessions/);
  await phone.tap(/Market Square/);
  await phone.role('switch', /^Accepting orders/).click();
  await saveForm(phone);

  await expect(phone.button(/Market Square/)).toContainText('Not taking orders');
});

test("a pitch can take the phone's position instead of a postcode", async ({
  backend,
  openPhone,
}) => {
  const context = {
    geolocation: { latitude: 54.596, longitude: -5.922 },
    permissions: ['geolocation'],
  };
  const { trader, phone } = await setUpVendorMode({ backend, openPhone }, {}, { context });
  await phone.tap(/^Sessions/);
  await phone.tap('Pitches');
  await phone.tap('Add a pitch');
  await phone.fill({ 'Pitch name': 'Belfast market' });
  await phone.role('switch', /^Use my location/).click();
  await saveForm(phone, 'Save pitch');

  const { pitches } = await trader.client.call('GET /v1/trader/pitches');
  expect(pitches).toContainEqual(
    expect.objectContaining({ placeLabel: 'Belfast market', lat: 54.596, lng: -5.922 }),
  );
});

test('a pitch with an unknown postcode is refused beside that field', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpVendorMode({ backend, openPhone });
  await phone.tap(/^Sessions/);
  await phone.tap('Pitches');
  await phone.tap('Add a pitch');
  await phone.fill({ 'Pitch name': 'Belfast market', Postcode: 'BT1 3NQ' });
  await phone.tap('Save pitch');

  await expect(phone.field('Postcode')).toHaveAttribute('aria-invalid', 'true');
});

test('removing a pitch keeps its sessions', async ({ backend, openPhone }) => {
  const { phone } = await setUpVendorMode({ backend, openPhone });
  await phone.tap(/^Sessions/);
  await phone.tap('Pitches');
  await phone.tap('Remove Market Square');
  await phone.tap('Remove');
  await expect(phone.text('No pitches saved')).toBeVisible();
  await phone.tap('Back');
  await phone.tap(/Market Square/);

  await expect(phone.role('radio', /^Market Square/)).toBeChecked();
});

test('a past session shows its orders and takings', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpVendorMode({ backend, openPhone });
  const guest = backend.client();
  const order = await placeOrder(guest, trader);
  await advanceOrder(trader, order, 'accepted', 'ready', 'completed');
  await expect
    .poll(() => guest.call('GET /v1/orders/:id', { id: order.id }))
    .toMatchObject({ money: 'paid' });
  await query(
    backend.databaseUrl,
    "UPDATE trading_sessions SET ends_at = now() - interval '1 minute'",
  );
  await phone.tap(/^Sessions/);
  await phone.role('radio', 'Past').click();
  await phone.tap(/Market Square/);

  await expect(phone.role('group', 'Takings: £7.00')).toBeVisible();
  await expect(phone.button(new RegExp(order.publicRef))).toContainText('Completed');
});
