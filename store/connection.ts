import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Smaller differences are the reply's time in transit. */
const CLOCK_TOLERANCE_MS = 3000;

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { online: true, clockOffsetMs: 0 },
  reducers: {
    onlineChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    /** Takes how far the server's clock is ahead of the phone's. */
    clockCompared(state, { payload }: PayloadAction<number>) {
      if (Math.abs(payload - state.clockOffsetMs) > CLOCK_TOLERANCE_MS)
        state.clockOffsetMs = payload;
    },
  },
  selectors: { selectOnline: state => state.online },
});

export const { onlineChanged, clockCompared } = connectionSlice.actions;
export const { selectOnline } = connectionSlice.selectors;
