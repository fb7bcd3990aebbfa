import type { Period } from '@cuadre/core';
import { useTranslation } from 'react-i18next';
import { confirmWithHaptics } from '../components/haptics.ts';
import { useToast } from '../components/ui/index.ts';
import { exportReadyFilings, useAppDispatch } from '../store/index.ts';
import { useConfirmWarnings } from './use-confirm-warnings.ts';
import { useLongAction } from './use-long-task.ts';

export function useExportReadyFilings(period: Period): {
  exportAll: () => Promise<void>;
  isExporting: boolean;
} {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const confirmWarnings = useConfirmWarnings();

  const { run, isRunning } = useLongAction(async () => {
    const result = await dispatch(exportReadyFilings({ period, confirmWarnings }));
    if (result.status === 'nothingReady')
      showToast({ tone: 'info', message: t('packages.nothingReady') });
    if (result.status !== 'exported') return;
    confirmWithHaptics();
    showToast({ message: t('packages.exported', { count: result.filingCount }) });
  });
  return { exportAll: run, isExporting: isRunning };
}
