import type { Order } from '@trundle/shared/api/orders';
import { pitchOf, samePitch } from '@trundle/shared/trading';
import { sessionToOrderFor } from '../utils/sessionChoice';
import { send } from './api';
import { checkBasket, type Basket } from './basketRules';
import { fetchOffer } from './refreshBasket';
import type { Thunk } from './slices';

/**
 * A past order as a basket on today's menu, at the same pitch where that is on offer. Null when the
 * vendor takes no orders this week. It rejects with the failure if something cannot be fetched.
 */
export const basketFromOrder =
  (past: Order | string): Thunk<Promise<Basket | null>> =>
  async (dispatch, getState, extra) => {
    const { data: order, error } =
      typeof past === 'string'
        ? await send({ dispatch, extra }, 'GET /v1/orders/:id', { id: past })
        : { data: past };
    if (!order) throw error;

    const offer = await dispatch(fetchOffer(order.vendor.id));
    const now = Date.now() + getState().connection.clockOffsetMs;
    const session = sessionToOrderFor(offer, now, each => samePitch(each, order.session));
    if (!session) return null;

    const { deliveryFeePence } = order.fulfilment === 'delivery' ? order : offer.vendor;
    return checkBasket(
      {
        vendor: { ...offer.vendor, deliveryFeePence },
        session: { ...session, ...pitchOf(order.session) },
        lines: order.lines,
        changes: [],
      },
      offer,
    );
  };
