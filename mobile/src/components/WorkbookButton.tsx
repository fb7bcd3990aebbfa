import type { Filing } from '@cuadre/core';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveBusiness } from '../hooks/use-active-month.ts';
import { useLongAction } from '../hooks/use-long-task.ts';
import { shareFilingWorkbook, useAppDispatch } from '../store/index.ts';
import { Button } from './ui/index.ts';

/** `filing` must belong to the active business and must not be blocked. */
export function WorkbookButton({ filing }: { filing: Filing }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const business = useActiveBusiness();
  const { run, isRunning } = useLongAction(() => dispatch(shareFilingWorkbook(filing, business)));
  return (
    <Button
      variant="secondary"
      isCompact
      icon={FileSpreadsheet}
      label={t('packages.downloadWorkbook')}
      isLoading={isRunning}
      onPress={run}
    />
  );
}
