import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SignInState } from '@/sync/account/AccountManager';

/** Mirrors `AccountManager` for the screens. The token itself never enters the store. */
export const signInSlice = createSlice({
  name: 'signIn',
  initialState: (): SignInState => ({ status: 'signedOut', phone: null }),
  reducers: {
    setSignInState: (_state, action: PayloadAction<SignInState>) => action.payload,
  },
  selectors: {
    selectIsSignedIn: (state) => state.status === 'signedIn',
  },
});

export const { setSignInState } = signInSlice.actions;
export const { selectIsSignedIn } = signInSlice.selectors;
