import type { Day, Language } from '@cuadre/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppErrorCode } from '../../services/index.ts';

/** Settings of the device, shared by its accounts. */
export interface Preferences {
  language: Language;
  isLockEnabled: boolean;
}

export interface SessionState {
  status: 'loading' | 'storageError' | 'signedOut' | 'signedIn';
  errorCode: AppErrorCode | null;
  preferences: Preferences;
  today: Day;
}

export const DEFAULT_PREFERENCES: Preferences = { language: 'es', isLockEnabled: false };

const initialState: SessionState = {
  status: 'loading',
  errorCode: null,
  preferences: DEFAULT_PREFERENCES,
  // `createAppStore` replaces it with the clock's day.
  today: '1970-01-01',
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStatusChanged(
      state,
      action: PayloadAction<{ status: SessionState['status']; errorCode?: AppErrorCode }>,
    ) {
      state.status = action.payload.status;
      state.errorCode = action.payload.errorCode ?? null;
    },
    preferencesChanged(state, action: PayloadAction<Preferences>) {
      state.preferences = action.payload;
    },
    todayChanged(state, action: PayloadAction<Day>) {
      state.today = action.payload;
    },
  },
});

export const sessionReducer = sessionSlice.reducer;
export const { sessionStatusChanged, preferencesChanged, todayChanged } = sessionSlice.actions;
