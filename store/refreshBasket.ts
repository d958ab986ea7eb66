import { itemsOf } from '@trundle/shared/menuRules';
import { offerReceived, selectBasket } from './basket';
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

/** Compares the basket with the current vendor and menu. A failed fetch leaves it unchanged. */
export const refreshBasket = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const basket = selectBasket(getState());
  if (!basket) return;
  const offer = await dispatch(fetchOffer(basket.vendor.id)).catch(() => null);
  if (offer) dispatch(offerReceived(offer));
};
