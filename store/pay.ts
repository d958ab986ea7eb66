import type { Checkout, OrderRequest } from '@trundle/shared/api/checkout';
import type { Failure } from '../services/http';
import { submitPayment, type Payer } from '../services/payments/submitPayment';
import { pause } from '../utils/pause';
import { send } from './api';
import { selectBasket } from './basket';
import { paymentFailed, selectPaymentStage, stageReached } from './payment';
import {
  ASK_AGAIN_MS,
  conclude,
  findOutcome,
  giveUp,
  isOutcome,
  SAVED_KEY,
  settle,
} from './paymentOutcome';
import type { Thunk } from './slices';

export type Purchase = Omit<OrderRequest, 'idempotencyKey'>;

// Only for an attempt in which no card or token has left the phone.
const NOT_CHARGED = {
  not_started: "We couldn't start your payment, and you haven't been charged. Please try again.",
  wallet_closed: "Payment cancelled. You haven't been charged.",
  wallet_failed: "Google Pay didn't work, and you haven't been charged. Try a card instead.",
};

/** After one of these the server may have acted all the same. */
const isDoubtful = (failure?: Failure) =>
  !!failure && ['offline', 'timeout', 'internal', 'unavailable'].includes(failure.code);

const notStarted = paymentFailed(NOT_CHARGED.not_started);

const payFor =
  (
    { orderId, payment }: Extract<Checkout, { state: 'unpaid' }>,
    key: string,
    payer: Payer,
  ): Thunk<Promise<unknown>> =>
  async (dispatch, _, extra) => {
    const { deviceId } = extra.credentials.current();
    const result = await submitPayment(payment, payer, extra.services).catch(
      extra.services.reportCrash,
    );

    if (result === 'wallet_closed' || result === 'wallet_failed') {
      const errorMessage = NOT_CHARGED[result];
      return (await dispatch(settle(key)))
        ? dispatch(giveUp(errorMessage))
        : dispatch(paymentFailed(errorMessage));
    }
    if (result === 'sent') {
      const { data } = await send({ dispatch, extra }, 'POST /v1/orders/:id/confirm', {
        id: orderId,
      });
      if (isOutcome(data)) return dispatch(conclude(data));
      // Settling cancels an unpaid order, so the bank's answer gets a moment to arrive.
      dispatch(stageReached('checking'));
      await pause(ASK_AGAIN_MS);
    }
    return dispatch(findOutcome(key, deviceId));
  };

const attempt =
  (purchase: Purchase, payer: Payer): Thunk<Promise<unknown>> =>
  async (dispatch, _, extra) => {
    const { storage, newId } = extra.services;
    const { deviceId } = extra.credentials.current();

    // A key is replaced only once the server has ended its attempt.
    const earlierKey = await storage.getItem(SAVED_KEY);
    if (earlierKey) {
      const earlier = await dispatch(settle(earlierKey));
      if (!earlier) return dispatch(notStarted);
      if (earlier.state === 'placed') return dispatch(conclude(earlier));
    }
    const key = newId();
    await storage.setItem(SAVED_KEY, key);

    const start = () =>
      send({ dispatch, extra }, 'POST /v1/orders', { body: { ...purchase, idempotencyKey: key } });
    const first = await start();
    const { data, error } = isDoubtful(first.error) ? await start() : first;
    if (error) return isDoubtful(error) ? dispatch(notStarted) : dispatch(giveUp(error.message));
    return dispatch(
      data.state === 'unpaid' ? payFor(data, key, payer) : findOutcome(key, deviceId),
    );
  };

/** One attempt at a time, and none while an earlier one's outcome is unknown. */
export const pay =
  (purchase: Purchase, payer: Payer): Thunk<Promise<void>> =>
  async (dispatch, getState, { services }) => {
    if (selectPaymentStage(getState()) !== 'idle' || !selectBasket(getState())) return;
    dispatch(stageReached('paying'));
    await dispatch(attempt(purchase, payer)).catch(error => {
      // Only reading or saving the key can throw, and nothing is sent before that.
      services.reportCrash(error);
      dispatch(notStarted);
    });
  };
