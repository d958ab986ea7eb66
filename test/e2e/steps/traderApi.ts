import type { StatusMove } from '@trundle/shared/api/board';
import type { ItemInput } from '@trundle/shared/api/menu';
import type { RushEdit, SessionInput, VendorInput } from '@trundle/shared/api/trader';
import { formatTime, londonDay } from '@trundle/shared/londonTime';
import { vendorInput, type setUpTrader } from '../../support/trader';
import { expect } from '../support/journey';

export type Trader = Awaited<ReturnType<typeof setUpTrader>>;

export async function listBoardOrders({ client }: Trader) {
  const board = await client.call('GET /v1/trader/board');
  return board.orders;
}

/** Asserts that the trader's board has exactly one order, and returns it. */
export async function getOnlyOrder(trader: Trader) {
  const orders = await listBoardOrders(trader);
  expect(orders).toHaveLength(1);
  return orders[0]!;
}

/** Applies each of `statuses` in turn, acknowledging any declared allergy. */
export async function advanceOrder(
  { client }: Trader,
  { id }: { id: string },
  ...statuses: StatusMove['to'][]
) {
  for (const status of statuses) {
    const body = { to: status, allergySeen: true };
    await client.call('POST /v1/trader/orders/:id/status', { id, body });
  }
}

export function getMenuItem({ items }: Trader, name: string) {
  const item = items.find(candidate => candidate.name === name);
  if (!item) throw new Error(`No menu item has name "${name}".`);
  return item;
}

export function updateMenuItem(trader: Trader, name: string, changes: Partial<ItemInput>) {
  const { id, soldOut, portionsLeft, ...item } = getMenuItem(trader, name);
  return trader.client.call('PUT /v1/trader/items/:id', { id, body: { ...item, ...changes } });
}

export const updateVendor = ({ client }: Trader, changes: Partial<VendorInput>) =>
  client.call('PUT /v1/trader/vendor', { body: vendorInput(changes) });

export const updateRushControls = ({ client }: Trader, body: RushEdit) =>
  client.call('PATCH /v1/trader/rush', { body });

export function rescheduleSession(
  { client, session, pitch }: Trader,
  hours: Pick<SessionInput, 'day' | 'startTime' | 'endTime'>,
) {
  const body = { ...hours, acceptingOrders: true, pitchId: pitch.id, confirmed: true };
  return client.call('PUT /v1/trader/sessions/:id', { id: session.id, body });
}

/** Moves the trader's session to a new pitch named `placeLabel`, keeping its hours. */
export async function moveSession({ client, session }: Trader, placeLabel: string) {
  const pitch = await client.call('POST /v1/trader/pitches', {
    body: { placeLabel, postcode: 'M1 1AE' },
  });
  const body = {
    day: londonDay(session.startsAt),
    startTime: formatTime(session.startsAt),
    endTime: formatTime(session.endsAt),
    acceptingOrders: true,
    pitchId: pitch.id,
    confirmed: true,
  };
  await client.call('PUT /v1/trader/sessions/:id', { id: session.id, body });
}
