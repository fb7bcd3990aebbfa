import type { ImportForm, Table } from '@cuadre/core/spreadsheets';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { confirmWithHaptics } from '../../components/haptics.ts';
import { Screen } from '../../components/Screen.tsx';
import { Button, useToast } from '../../components/ui/index.ts';
import { useLongAction } from '../../hooks/use-long-task.ts';
import {
  applyImport,
  setActivePeriod,
  useAppDispatch,
  type Spreadsheets,
} from '../../store/index.ts';
import { useIsWideLayout } from '../../theme/hooks.ts';
import { BusinessField } from './BusinessField.tsx';
import { ColumnsSheet } from './ColumnsSheet.tsx';
import { ImportFooter } from './ImportFooter.tsx';
import { ImportNotices } from './ImportNotices.tsx';
import { ImportQuestions } from './ImportQuestions.tsx';
import { ImportRowList } from './ImportRowList.tsx';
import { ImportSettingsCard } from './ImportSettingsCard.tsx';
import { ImportSummary } from './ImportSummary.tsx';
import { useTableImport, type ImportPlan, type TableImport } from './use-table-import.ts';

interface FilePreviewProps {
  fileName: string;
  tables: readonly [Table, ...Table[]];
  spreadsheets: Spreadsheets;
  requestedForm?: ImportForm;
  nextFileCount: number;
  onClose: () => void;
  /** Called after the file's last importable sheet is imported. */
  onFinish: (form: ImportForm) => void;
}

export function FilePreview({
  fileName,
  tables,
  spreadsheets,
  requestedForm,
  nextFileCount,
  onClose,
  onFinish,
}: FilePreviewProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isWide = useIsWideLayout();
  const [isColumnsSheetOpen, setIsColumnsSheetOpen] = useState(false);

  const confirmation = useLongAction(
    async (
      { changes, periods: [mainPeriod], rowCount, form }: ImportPlan,
      { table, selectTable }: TableImport,
    ) => {
      await dispatch(applyImport(changes));
      if (mainPeriod) await dispatch(setActivePeriod(mainPeriod.period));
      confirmWithHaptics();
      showToast({ message: t('import.done', { count: rowCount, form }) });

      const nextTable = tables[tables.indexOf(table) + 1];
      if (nextTable && spreadsheets.hasRequiredColumns(nextTable)) selectTable(nextTable);
      else onFinish(form);
    },
  );

  const tableImport = useTableImport(spreadsheets, tables[0], {
    requestedForm,
    isImporting: confirmation.isRunning,
  });
  const { table, settings, plan, isPlanStale, openQuestionCount } = tableImport;

  const openColumnsSheet = (): void => setIsColumnsSheetOpen(true);
  const finalPlan = openQuestionCount > 0 ? null : plan;
  const overview = (
    <View className="gap-4">
      <BusinessField />
      <ImportQuestions tableImport={tableImport} />
      {finalPlan?.blockers.length === 0 && <ImportSummary plan={finalPlan} />}
      {finalPlan && (
        <ImportNotices
          plan={finalPlan}
          filerTaxId={table.filerTaxId}
          onOpenColumns={openColumnsSheet}
        />
      )}
      <ImportSettingsCard
        tables={tables}
        tableImport={tableImport}
        onOpenColumns={openColumnsSheet}
      />
    </View>
  );

  return (
    <Screen
      title={t('import.previewTitle')}
      subtitle={
        nextFileCount > 0 ? t('import.queuedFiles', { fileName, count: nextFileCount }) : fileName
      }
      actions={
        <Button
          variant="ghost"
          isCompact
          label={t(nextFileCount > 0 ? 'import.skipFile' : 'import.changeFile')}
          onPress={onClose}
        />
      }
      width="wide"
      isScrollable={false}
      footer={
        <ImportFooter
          plan={finalPlan}
          openQuestionCount={openQuestionCount}
          isBusy={confirmation.isRunning || isPlanStale}
          onConfirm={(confirmedPlan) => confirmation.run(confirmedPlan, tableImport)}
        />
      }
    >
      <View className="flex-1 flex-row">
        {isWide && (
          <ScrollView className="w-[390px] grow-0" contentContainerClassName="px-4 pb-6 pt-2">
            {overview}
          </ScrollView>
        )}
        <View className="flex-1">
          <ImportRowList plan={plan} header={!isWide && overview} />
        </View>
      </View>
      {isColumnsSheetOpen && settings.form && (
        <ColumnsSheet
          form={settings.form}
          tableImport={tableImport}
          onClose={() => setIsColumnsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
