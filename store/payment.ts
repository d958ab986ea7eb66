import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Order } from '@trundle/shared/api/orders';
import { changesAcknowledged } from './basket';
import { personLeft } from './session';

interface PaymentState {
  /** While `checking`, money may have moved and the server has yet to say. Only `idle` can pay. */
  stage: 'idle' | 'paying' | 'checking';
  /** Why the last attempt made no order. */
  problem: string | null;
  /** Until its tracking has been opened. */
  placedOrderId: string | null;
}

const initialState: PaymentState = { stage: 'idle', problem: null, placedOrderId: null };

const withoutOutcome = ({ stage }: PaymentState) => ({ ...initialState, stage });

export const paymentSlice = createSlice({
  name: 'payment',
  initialState,
  reducers: {
    stageReached: (_, { payload }: PayloadAction<PaymentState['stage']>) => ({
      ...initialState,
      stage: payload,
    }),
    paymentFailed: (_, { payload }: PayloadAction<string | null>) => ({
      ...initialState,
      problem: payload,
    }),
    orderPlaced: (_, { payload }: PayloadAction<Order>) => ({
      ...initialState,
      placedOrderId: payload.id,
    }),
    outcomeSeen: withoutOutcome,
  },
  extraReducers: builder =>
    builder.addCase(personLeft, withoutOutcome).addCase(changesAcknowledged, withoutOutcome),
  selectors: {
    selectPaymentStage: state => state.stage,
    selectPaymentProblem: state => state.problem,
    selectPlacedOrderId: state => state.placedOrderId,
  },
});

export const { stageReached, paymentFailed, orderPlaced, outcomeSeen } = paymentSlice.actions;
export const { selectPaymentStage, selectPaymentProblem, selectPlacedOrderId } =
  paymentSlice.selectors;
