import type { OrderChange } from '@trundle/shared/api/checkout';
import { itemsOf } from '@trundle/shared/menuRules';
import { changesFound, offerReceived, selectBasket } from './basket';
import type { Offer } from './basketRules';
import type { Thunk } from './slices';
import { vendorApi } from './vendorApi';

const AFRESH = { forceRefetch: true, subscribe: false };

/** Never answers from the cache: it rejects with the failure instead. */
export const fetchOffer =
  (id: string): Thunk<Promise<Offer>> =>
  async dispatch => {
    const [{ vendor, sessions }, menu] = await Promise.all([
      dispatch(vendorApi.endpoints.vendor.initiate({ id }, AFRESH)).unwrap(),
      dispatch(vendorApi.endpoints.menu.initiate({ id }, AFRESH)).unwrap(),
    ]);
    return { vendor, sessions, items: itemsOf(menu) };
  };

/**
 * Checks the basket against today's vendor and menu, and resolves with whether they could be reached.
 * Of the changes that an order was `refused` for, it keeps those that no menu shows: the ready time's.
 */
export const refreshBasket =
  (refused: readonly OrderChange[] = []): Thunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const basket = selectBasket(getState());
    if (!basket) return true;
    const offer = await dispatch(fetchOffer(basket.vendor.id)).catch(() => null);
    if (offer) dispatch(offerReceived(offer));
    const slots = refused.flatMap(each =>
      each.kind === 'slot_lapsed' || each.kind === 'slot_full' ? [each] : [],
    );
    if (slots.length > 0) dispatch(changesFound(slots));
    return offer !== null;
  };
