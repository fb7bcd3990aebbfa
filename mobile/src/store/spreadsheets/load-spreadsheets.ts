import type * as SpreadsheetsEntry from '@cuadre/core/spreadsheets';
import { runWithErrorCode } from '../../services/index.ts';

export type Spreadsheets = typeof SpreadsheetsEntry;

/** In a browser this downloads a separate chunk, which keeps its libraries out of the first load. */
export function loadSpreadsheets(): Promise<Spreadsheets> {
  return runWithErrorCode('network_error', () => import('@cuadre/core/spreadsheets'));
}
