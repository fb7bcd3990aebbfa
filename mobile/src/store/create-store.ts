import { getToday } from '@cuadre/core';
import { configureStore, type Store } from '@reduxjs/toolkit';
import type { Services } from '../services/index.ts';
import { activityReducer } from './activity-slice.ts';
import { dataReducer } from './data/data-reducer.ts';
import { blankDraftSlice } from './receipts/blank-draft-slice.ts';
import { sessionReducer, todayChanged } from './session/session-slice.ts';
import { importQueueSlice } from './spreadsheets/import-queue-slice.ts';
import type { AppDispatch, RootState, Runtime } from './state.ts';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** The store does nothing until `startApp()` is dispatched. */
export function createAppStore(services: Services): AppStore {
  const runtime: Runtime = {
    isStarted: false,
    isVisible: true,
    syncTimer: null,
    syncFailureCount: 0,
    extractionResumeTime: 0,
    rateRequestTimes: new Map(),
    attemptedBusinessIds: new Map(),
  };
  const store = configureStore({
    reducer: {
      session: sessionReducer,
      data: dataReducer,
      activity: activityReducer,
      blankDraft: blankDraftSlice.reducer,
      importQueue: importQueueSlice.reducer,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, runtime } },
        // Both development checks traverse every receipt on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(todayChanged(getToday(services.clock.now())));
  return store;
}
