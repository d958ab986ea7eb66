import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { OrderLine } from '@trundle/shared/api/orders';
import type { TradingSession } from '@trundle/shared/api/vendors';
import { lineKey } from '@trundle/shared/orderLines';
import { quantityOf, withLine, withoutLine } from './basketLines';
import { checkBasket, isChangeToLine, type Basket, type Offer, type Removal } from './basketRules';
import { personLeft } from './session';

const initialState: { current: Basket | null } = { current: null };

type Addition = Pick<Basket, 'vendor' | 'session'> & { line: OrderLine };

/** The same session again is left as it was first seen, so that a moved pitch is still pointed out. */
function moveTo(basket: Basket, session: TradingSession) {
  if (session.vendorId === basket.vendor.id && session.id !== basket.session.id) {
    basket.session = session;
    basket.changes = basket.changes.filter(change => 'line' in change || change.kind === 'fee');
  }
}

export const basketSlice = createSlice({
  name: 'basket',
  initialState,
  reducers: {
    /** A line from another vendor starts a new basket. */
    lineAdded(state, { payload: { vendor, session, line } }: PayloadAction<Addition>) {
      const basket = state.current;
      if (basket?.vendor.id !== vendor.id) {
        state.current = { vendor, session, lines: [line], changes: [] };
        return;
      }
      if (basket.lines.length === 0) Object.assign(basket, { vendor, session });
      moveTo(basket, session);
      basket.lines = withLine(basket.lines, line);
    },
    lineEdited(
      { current: basket },
      { payload: { key, line } }: PayloadAction<{ key: string; line: OrderLine }>,
    ) {
      const index = basket?.lines.findIndex(each => lineKey(each) === key) ?? -1;
      if (basket && index >= 0)
        basket.lines = withLine(withoutLine(basket.lines, key), line, index);
    },
    lineRemoved({ current: basket }, { payload: key }: PayloadAction<string>) {
      if (!basket) return;
      basket.lines = withoutLine(basket.lines, key);
      basket.changes = basket.changes.filter(change => !isChangeToLine(change, key));
    },
    removalUndone({ current: basket }, { payload: removal }: PayloadAction<Removal>) {
      if (basket?.vendor.id !== removal.vendorId) return;
      basket.lines = withLine(basket.lines, removal.line, removal.index);
      basket.changes.push(...removal.changes);
    },
    sessionChosen({ current: basket }, { payload }: PayloadAction<TradingSession>) {
      if (basket) moveTo(basket, payload);
    },
    offerReceived(state, { payload }: PayloadAction<Offer>) {
      if (state.current?.vendor.id !== payload.vendor.id || state.current.lines.length === 0)
        return;
      const basket = current(state.current);
      // Unchanged values keep their identity, so a check that finds nothing renders and saves nothing.
      state.current = copyWithStructuralSharing(basket, checkBasket(basket, payload));
    },
    changesAcknowledged({ current: basket }) {
      if (basket) basket.changes = [];
    },
    basketReplaced: (_, { payload }: PayloadAction<Basket>) => ({ current: payload }),
    basketCleared: () => initialState,
  },
  extraReducers: builder => builder.addCase(personLeft, () => initialState),
  selectors: {
    /** Its lines may be empty: all removed, or all gone from the menu. */
    selectBasket: state => state.current,
    selectBasketCount: state => quantityOf(state.current?.lines ?? []),
    selectDishCount: (state, itemId: string) =>
      quantityOf(state.current?.lines.filter(line => line.itemId === itemId) ?? []),
  },
});

export const {
  lineAdded,
  lineEdited,
  lineRemoved,
  removalUndone,
  sessionChosen,
  offerReceived,
  changesAcknowledged,
  basketReplaced,
  basketCleared,
} = basketSlice.actions;
export const { selectBasket, selectBasketCount, selectDishCount } = basketSlice.selectors;
