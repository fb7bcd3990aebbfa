import { LIMITS, type ReceiptForm } from '@cuadre/core';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ui/index.ts';
import { useActiveBusiness } from '../../hooks/use-active-month.ts';
import { useUnloadGuard } from '../../hooks/use-unload-guard.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { getErrorCode } from '../../services/index.ts';
import {
  captureReceipts,
  createDraft,
  selectActivePeriod,
  selectUsage,
  useAppDispatch,
  useAppSelector,
  type CaptureResult,
} from '../../store/index.ts';
import type { PickedReceipts } from './pick-files.ts';
import { useOpenCaptured } from './use-open-captured.ts';

export type NamedCaptureResult = CaptureResult & { fileName: string | null };

export interface Capture {
  hasQuota: boolean;
  /** Returns false, and opens the Paywall, when the quota is used up. */
  checkQuota: () => boolean;
  /** Stores `receipts` in the active business and month, and starts reading them. */
  storeReceipts: (form: ReceiptForm, receipts: PickedReceipts) => Promise<NamedCaptureResult[]>;
  /** Opens what was captured, or sets `report` when a file was skipped. */
  showResults: (results: NamedCaptureResult[]) => void;
  reportSkippedFiles: (results: NamedCaptureResult[]) => void;
  startManualEntry: (form: ReceiptForm) => Promise<void>;
  storingCount: number;
  report: NamedCaptureResult[] | null;
  closeReport: () => void;
}

export function listCapturedIds(results: readonly CaptureResult[]): string[] {
  return results.flatMap((result) => (result.status === 'captured' ? [result.receiptId] : []));
}

function findLimitMessage(receipts: PickedReceipts, t: TFunction): string | null {
  if (receipts.length > LIMITS.filesPerBatch) {
    return t('capture.tooManyFiles', { limit: LIMITS.filesPerBatch });
  }
  if (receipts.some((files) => files.length > LIMITS.photosPerReceipt)) {
    return t('capture.tooManyPhotos', { limit: LIMITS.photosPerReceipt });
  }
  return null;
}

export function useCapture(): Capture {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const openCaptured = useOpenCaptured();
  const businessId = useActiveBusiness().id;
  const period = useAppSelector(selectActivePeriod);
  const hasQuota = useAppSelector((state) => selectUsage(state, businessId).remaining > 0);
  const [storingCount, setStoringCount] = useState(0);
  const [report, setReport] = useState<NamedCaptureResult[] | null>(null);
  useUnloadGuard(() => storingCount > 0);

  const checkQuota: Capture['checkQuota'] = () => {
    if (!hasQuota) navigation.navigate('Paywall', { reason: 'quota' });
    return hasQuota;
  };

  const storeReceipts: Capture['storeReceipts'] = async (form, receipts) => {
    const limitMessage = findLimitMessage(receipts, t);
    if (limitMessage !== null) {
      showToast({ tone: 'error', message: limitMessage });
      return [];
    }
    setStoringCount((count) => count + receipts.length);
    const results = await dispatch(captureReceipts({ businessId, form, period, receipts })).catch(
      (error: unknown) =>
        receipts.map((): CaptureResult => ({ status: 'rejected', errorCode: getErrorCode(error) })),
    );
    setStoringCount((count) => count - receipts.length);
    return results.map((result, index) => ({
      ...result,
      fileName: receipts[index]?.[0]?.name ?? null,
    }));
  };

  const reportSkippedFiles: Capture['reportSkippedFiles'] = (results) => {
    if (results.some(({ status }) => status !== 'captured')) setReport(results);
  };

  const showResults: Capture['showResults'] = (results) => {
    const [firstResult] = results;
    const capturedIds = listCapturedIds(results);
    if (!firstResult) return;
    if (!navigation.isFocused()) {
      // The user left while the files were being stored.
      showToast({
        tone: 'info',
        message: t('capture.storedCount', { stored: capturedIds.length, total: results.length }),
      });
    } else if (capturedIds.length === results.length) {
      openCaptured(capturedIds);
    } else if (results.length === 1 && firstResult.status === 'duplicate') {
      showToast({ tone: 'info', message: t('capture.duplicateOpened') });
      openCaptured([firstResult.receiptId]);
    } else {
      setReport(results);
    }
  };

  const startManualEntry: Capture['startManualEntry'] = async (form) => {
    if (!checkQuota()) return;
    openCaptured([await dispatch(createDraft({ businessId, form, period }))], form);
  };

  return {
    hasQuota,
    checkQuota,
    storeReceipts,
    showResults,
    reportSkippedFiles,
    startManualEntry,
    storingCount,
    report,
    closeReport: () => setReport(null),
  };
}
