import type { TradingSession, Vendor } from '@trundle/shared/api/vendors';
import { buildLine } from '@trundle/shared/orderLines';
import { taco } from '@trundle/shared/test/samples';
import { checkBasket, type Basket } from './basketRules';

const vendor = { id: 'vendor', deliveryEnabled: false } as Vendor;
const session = {
  id: 'session',
  startsAt: '2026-06-01T11:00:00.000Z',
  placeLabel: 'Market Square',
  lat: 53.48,
  lng: -2.24,
} as TradingSession;

/** The pending changes of a basket holding one Taco, after the item takes each of `names` in turn. */
function listChangesAfterRenames(names: string[]) {
  let basket: Basket = { vendor, session, lines: [buildLine(taco(), [], 1)], changes: [] };
  for (const name of names)
    basket = checkBasket(basket, { vendor, sessions: [session], items: [taco({ name })] });
  return basket.changes;
}

it('merges two renames into one change from the accepted name to the current name', () => {
  expect(listChangesAfterRenames(['Pork taco', 'Beef taco'])).toMatchObject([
    { kind: 'name', was: { itemName: 'Taco' }, now: { itemName: 'Beef taco' } },
  ]);
});

it('drops a rename that the trader reverts', () => {
  expect(listChangesAfterRenames(['Pork taco', 'Taco'])).toEqual([]);
});
