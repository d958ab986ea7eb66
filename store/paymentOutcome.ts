import type { Checkout } from '@trundle/shared/api/checkout';
import { MESSAGES } from '@trundle/shared/messages';
import { pause } from '../utils/pause';
import { api, send } from './api';
import { basketCleared, selectBasket } from './basket';
import { selectOnline } from './connection';
import { orderPlaced, paymentFailed, selectPaymentStage, stageReached } from './payment';
import { refreshBasket } from './refreshBasket';
import { KEPT_PREFIX, type Thunk } from './slices';

/** Holds an attempt's idempotency key, from before it is sent until its outcome is known. */
export const SAVED_KEY = `${KEPT_PREFIX}paymentKey`;

export const ASK_AGAIN_MS = 2000;

// Once a card has been sent the bank may hold the money for a while, so neither says "not charged".
const RELEASED = 'so no order was placed. Anything held on your card will be released.';
const PROBLEMS = {
  declined: MESSAGES.paymentDeclined,
  abandoned: `Your payment didn't finish, ${RELEASED}`,
  changed: `Something changed while you were paying, ${RELEASED}`,
};
const SIGNED_OUT =
  'You were signed out while paying. Sign in and check Orders before you pay again.';

type Outcome = Exclude<Checkout, { orderId: string }>;

export const isOutcome = (checkout?: Checkout): checkout is Outcome =>
  !!checkout && checkout.state !== 'unpaid' && checkout.state !== 'processing';

/** Has the server end the attempt: a paid order is placed, an unpaid one cancelled. */
export const settle =
  (key: string): Thunk<Promise<Outcome | null>> =>
  async (dispatch, _, extra) => {
    const { data } = await send({ dispatch, extra }, 'POST /v1/checkouts/:id/settle', { id: key });
    return isOutcome(data) ? data : null;
  };

const unsave =
  (name: string): Thunk<Promise<void>> =>
  (_dispatch, _, { services }) =>
    services.storage.removeItem(name).catch(services.reportCrash);

/** Ends an attempt that made no order, with the basket and its ready times read afresh. */
export const giveUp =
  (problem: string | null): Thunk<Promise<void>> =>
  async dispatch => {
    dispatch(api.util.invalidateTags(['Slots']));
    await Promise.all([dispatch(unsave(SAVED_KEY)), dispatch(refreshBasket())]);
    dispatch(paymentFailed(problem));
  };

export const conclude =
  (outcome: Outcome): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (outcome.state !== 'placed') return dispatch(giveUp(PROBLEMS[outcome.state]));

    const isPaidFor = selectBasket(getState())?.vendor.id === outcome.order.vendor.id;
    // The basket goes first, so that a killed app never holds a paid basket without its key.
    if (isPaidFor) await dispatch(unsave(`${KEPT_PREFIX}basket`));
    await dispatch(unsave(SAVED_KEY));
    if (isPaidFor) dispatch(basketCleared());
    dispatch(orderPlaced(outcome.order));
    dispatch(api.util.invalidateTags(['Orders']));
  };

/** Asks until the server says how the attempt ended, for as long as `deviceId` is this phone's. */
export const findOutcome =
  (key: string, deviceId: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { credentials }) => {
    while (credentials.current().deviceId === deviceId) {
      const outcome = selectOnline(getState()) && (await dispatch(settle(key)));
      if (outcome) return dispatch(conclude(outcome));
      dispatch(stageReached('checking'));
      await pause(ASK_AGAIN_MS);
    }
    return dispatch(giveUp(getState().session.expired ? SIGNED_OUT : null));
  };

/** At launch: finishes the attempt that the app was closed in the middle of, if there is one. */
export const resumePayment =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { services, credentials }) => {
    const { deviceId } = credentials.current();
    const key = await services.storage.getItem(SAVED_KEY);
    if (!key || selectPaymentStage(getState()) !== 'idle') return;
    dispatch(stageReached('checking'));
    await dispatch(findOutcome(key, deviceId));
  };
