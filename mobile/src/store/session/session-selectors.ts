import type { Day, User } from '@cuadre/core';
import type { AppErrorCode } from '../../services/index.ts';
import type { RootState } from '../state.ts';
import type { Preferences } from './session-slice.ts';

export type AppPhase = 'loading' | 'storageError' | 'signedOut' | 'firstSync' | 'ready';

export function selectAppPhase({ session, data }: RootState): AppPhase {
  if (session.status !== 'signedIn') return session.status;
  return data.status?.hasCompletedSync ? 'ready' : 'firstSync';
}

/** The storage error, or the reason for being signed out. */
export function selectSessionErrorCode(state: RootState): AppErrorCode | null {
  return state.session.errorCode;
}

export function selectUser(state: RootState): User | null {
  return state.data.status?.user ?? null;
}

export function selectPreferences(state: RootState): Preferences {
  return state.session.preferences;
}

export function selectToday(state: RootState): Day {
  return state.session.today;
}
