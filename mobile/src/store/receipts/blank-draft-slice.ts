import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountChanged } from '../data/data-reducer.ts';
import type { OutboxEntry } from '../data/outbox-entry.ts';

/** The manual draft in which nothing is entered. It is in no list and is never stored. */
export type BlankDraftState = OutboxEntry | null;

export const blankDraftSlice = createSlice({
  name: 'blankDraft',
  initialState: null as BlankDraftState,
  reducers: {
    blankDraftChanged: (_, { payload }: PayloadAction<BlankDraftState>) => payload,
  },
  extraReducers(builder) {
    builder.addCase(accountChanged, () => null);
  },
});
