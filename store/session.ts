import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  signedIn: boolean;
  /** The server ended the session, rather than the person. */
  expired: boolean;
}

const initialState: SessionState = { signedIn: false, expired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: () => ({ signedIn: true, expired: false }),
    /** Every slice that holds something personal resets on this. */
    personLeft: (_, { payload }: PayloadAction<'signed_out' | 'expired' | 'deleted'>) => ({
      signedIn: false,
      expired: payload === 'expired',
    }),
  },
  selectors: { selectSignedIn: state => state.signedIn },
});

export const { signedIn, personLeft } = sessionSlice.actions;
export const { selectSignedIn } = sessionSlice.selectors;
