import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppErrorCode } from '../services/index.ts';
import { accountChanged } from './data/data-reducer.ts';

/** The background work in progress. None of it is stored. */
export interface ActivityState {
  isOnline: boolean;
  isSyncing: boolean;
  syncErrorCode: AppErrorCode | null;
  readingReceiptIds: string[];
  /** The receipts captured since the extraction queue was last empty. */
  batchReceiptIds: string[];
  isPaywallRequested: boolean;
}

const initialState: ActivityState = {
  isOnline: true,
  isSyncing: false,
  syncErrorCode: null,
  readingReceiptIds: [],
  batchReceiptIds: [],
  isPaywallRequested: false,
};

const activitySlice = createSlice({
  name: 'activity',
  initialState,
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncSucceeded(state) {
      state.isSyncing = false;
      state.syncErrorCode = null;
    },
    syncFailed(state, action: PayloadAction<AppErrorCode>) {
      state.isSyncing = false;
      state.syncErrorCode = action.payload;
    },
    readingStarted(state, action: PayloadAction<string>) {
      state.readingReceiptIds.push(action.payload);
    },
    readingEnded(state, action: PayloadAction<string>) {
      state.readingReceiptIds = state.readingReceiptIds.filter((id) => id !== action.payload);
    },
    batchChanged(state, action: PayloadAction<string[]>) {
      state.batchReceiptIds = action.payload;
    },
    paywallRequested(state) {
      state.isPaywallRequested = true;
    },
    paywallOpened(state) {
      state.isPaywallRequested = false;
    },
  },
  extraReducers(builder) {
    builder.addCase(accountChanged, ({ isOnline }) => ({ ...initialState, isOnline }));
  },
});

export const activityReducer = activitySlice.reducer;
export const {
  connectivityChanged,
  syncStarted,
  syncSucceeded,
  syncFailed,
  readingStarted,
  readingEnded,
  batchChanged,
  paywallRequested,
  paywallOpened,
} = activitySlice.actions;
