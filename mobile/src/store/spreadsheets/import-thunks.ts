import type { ImportChanges, ImportForm, SpreadsheetResult } from '@cuadre/core/spreadsheets';
import { MIME_TYPES, type PickedFile } from '../../services/index.ts';
import { addReceipts, updateReceipt } from '../receipts/receipt-thunks.ts';
import { addRecords } from '../records/record-thunks.ts';
import type { AppThunk, RootState } from '../state.ts';
import { syncNow } from '../sync/sync-thunks.ts';
import { importQueueSlice } from './import-queue-slice.ts';
import { loadSpreadsheets, type Spreadsheets } from './load-spreadsheets.ts';

export function selectImportQueue(state: RootState): PickedFile[] {
  return state.importQueue;
}

/** Also deletes the temporary copies of the files that leave the queue. */
export function setImportQueue(files: readonly PickedFile[]): AppThunk {
  return async (dispatch, getState, { services }) => {
    const removedFiles = selectImportQueue(getState()).filter(
      (queuedFile) => !files.some(({ uri }) => uri === queuedFile.uri),
    );
    // A picker's asset also holds a `File`, which is not serializable.
    dispatch(
      importQueueSlice.actions.importQueueChanged(files.map(({ uri, name }) => ({ uri, name }))),
    );
    await Promise.allSettled(
      removedFiles.map((file) => services.pickedFiles.deleteTemporaryCopy(file)),
    );
  };
}

/** Comes with the loaded entry, whose functions compute the preview during a render. */
export type ImportFileResult = SpreadsheetResult & { spreadsheets: Spreadsheets };

export function readImportFile(file: PickedFile): AppThunk<Promise<ImportFileResult>> {
  return async (dispatch, _getState, { services }) => {
    // The preview updates when what other devices have imported arrives.
    void dispatch(syncNow());
    const [spreadsheets, bytes] = await Promise.all([
      loadSpreadsheets(),
      services.pickedFiles.readBytes(file),
    ]);
    return { ...(await spreadsheets.readSpreadsheet(bytes, file.name ?? '')), spreadsheets };
  };
}

/** After a failure midway, a new preview shows the stored rows as recorded, so a retry is safe. */
export function applyImport({ receipts, consumerTotals, payments }: ImportChanges): AppThunk {
  return async (dispatch) => {
    await dispatch(addRecords('consumerTotals', consumerTotals));
    await dispatch(addReceipts(receipts));
    for (const { receiptId, patch } of payments) await dispatch(updateReceipt(receiptId, patch));
  };
}

export function shareImportTemplate(form: ImportForm): AppThunk {
  return async (_dispatch, _getState, { services }) => {
    const { createImportTemplate } = await loadSpreadsheets();
    await services.sharing.shareFile({
      fileName: `Plantilla_${form}.xlsx`,
      mimeType: MIME_TYPES.xlsx,
      content: await createImportTemplate(form),
    });
  };
}
