import type { Vendor } from '@trundle/shared/api/vendors';
import { buildLine } from '@trundle/shared/orderLines';
import { declares, SESSION, taco } from '@trundle/shared/test/samples';
import { basketSlice, lineAdded, offerReceived } from './basket';

const vendor = { id: SESSION.vendorId, deliveryEnabled: false } as Vendor;
const initialState = basketSlice.reducer(
  undefined,
  lineAdded({ vendor, session: SESSION, line: buildLine(taco(), [], 1) }),
);

function checkAgainstItem(item: ReturnType<typeof taco>) {
  const offer = { vendor: { ...vendor }, sessions: [{ ...SESSION }], items: [item] };
  return basketSlice.reducer(initialState, offerReceived(offer));
}

it('keeps the same state object when an offer changes nothing', () => {
  expect(checkAgainstItem(taco())).toBe(initialState);
});

it('updates a line when an offer changes its allergens', () => {
  const state = checkAgainstItem(taco({ allergens: declares(['lupin']) }));
  expect(state.current?.lines[0]?.allergens.contains).toEqual(['lupin']);
});
