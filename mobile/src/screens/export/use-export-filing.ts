import type { Filing } from '@cuadre/core';
import { useTranslation } from 'react-i18next';
import { confirmWithHaptics } from '../../components/haptics.ts';
import { useToast } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { MIME_TYPES, useServices } from '../../services/index.ts';
import { prepareStoredFiling, recordExport, syncNow, useAppStore } from '../../store/index.ts';

type Warnings = Filing['warnings'];

export interface ExportAction {
  /** Exports unless the filing has a warning that is not among `confirmedWarnings`. */
  run: (confirmedWarnings: Warnings) => Promise<void>;
  isRunning: boolean;
}

function getWarningKey({ record, issue }: Warnings[number]): string {
  return `${record.id} ${issue.message}`;
}

function canExport(filing: Filing, confirmedWarnings: Warnings): boolean {
  const confirmedKeys = new Set(confirmedWarnings.map(getWarningKey));
  return (
    filing.content !== '' &&
    filing.warnings.every((warning) => confirmedKeys.has(getWarningKey(warning)))
  );
}

export function useExportFiling(businessId: string, shownFiling: Filing): ExportAction {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { sharing } = useServices();

  return useAction(async (confirmedWarnings: Warnings) => {
    // Another device may have changed the month. Offline, the local records are exported.
    await store.dispatch(syncNow());
    if (!navigation.isFocused()) return;

    const filing = prepareStoredFiling(store.getState(), businessId, shownFiling);
    if (!canExport(filing, confirmedWarnings)) {
      const hasChanged = canExport(shownFiling, confirmedWarnings);
      if (hasChanged) showToast({ tone: 'info', message: t('export.changedMeanwhile') });
      return;
    }
    await store.dispatch(recordExport(filing, businessId));
    confirmWithHaptics();
    await sharing.shareFile({
      fileName: filing.fileName,
      mimeType: MIME_TYPES.txt,
      content: filing.content,
    });
  });
}
