import type { Reading } from '@cuadre/core';
import type { ReadErrorCode, ReadOptions } from '../invoice-reader.ts';

export interface JobRequest {
  files: Uint8Array[];
  options: ReadOptions;
}

export type JobOutcome = { reading: Reading } | { code: ReadErrorCode; message: string };

export type ChildMessage =
  { type: 'ready' } | { type: 'finished'; outcome: JobOutcome; isOversized: boolean };
