import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../services/index.ts';
import type { ActivityState } from './activity-slice.ts';
import type { DataState } from './data/data-reducer.ts';
import type { BlankDraftState } from './receipts/blank-draft-slice.ts';
import type { SessionState } from './session/session-slice.ts';
import type { ImportQueueState } from './spreadsheets/import-queue-slice.ts';

export interface RootState {
  session: SessionState;
  data: DataState;
  activity: ActivityState;
  blankDraft: BlankDraftState;
  importQueue: ImportQueueState;
}

/** The bookkeeping of background work, which no screen renders. */
export interface Runtime {
  isStarted: boolean;
  isVisible: boolean;
  syncTimer: { userId: string; dueTime: number; cancel: () => void } | null;
  syncFailureCount: number;
  /** No extraction starts before this time, as the server's `Retry-After` asked. */
  extractionResumeTime: number;
  /** When each rate was last requested, by currency and day. */
  rateRequestTimes: Map<string, number>;
  /** The ids of unanswered business creations, so that a retry makes no second business. */
  attemptedBusinessIds: Map<string, string>;
}

export interface ThunkExtra {
  services: Services;
  runtime: Runtime;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;
