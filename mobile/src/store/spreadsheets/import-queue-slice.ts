import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PickedFile } from '../../services/index.ts';

/** The files that wait for the Import screen, which previews the first. */
export type ImportQueueState = PickedFile[];

const initialState: ImportQueueState = [];

export const importQueueSlice = createSlice({
  name: 'importQueue',
  initialState,
  reducers: {
    importQueueChanged: (_, { payload }: PayloadAction<PickedFile[]>) => payload,
  },
});
