import type { ImportForm, Table } from '@cuadre/core/spreadsheets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { confirmWithHaptics } from '../../components/haptics.ts';
import { Screen } from '../../components/Screen.tsx';
import { Button, useToast } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import {
  applyImport,
  setActivePeriod,
  useAppDispatch,
  type Spreadsheets,
} from '../../store/index.ts';
import { useIsWideLayout } from '../../theme/hooks.ts';
import { BusinessField } from './BusinessField.tsx';
import { ImportFooter } from './ImportFooter.tsx';
import { ImportNotices } from './ImportNotices.tsx';
import { ImportQuestions } from './ImportQuestions.tsx';
import { ImportRowList } from './ImportRowList.tsx';
import { ImportSettingsCard } from './ImportSettingsCard.tsx';
import { ImportSummary } from './ImportSummary.tsx';
import { useTableImport, type ImportPlan } from './use-table-import.ts';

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
  const tableImport = useTableImport(spreadsheets, tables[0], requestedForm);
  const { table, plan, hasOpenQuestions } = tableImport;

  const confirmation = useAction(
    async ({ changes, periods: [mainPeriod], rowCount, form }: ImportPlan) => {
      await dispatch(applyImport(changes));
      if (mainPeriod) await dispatch(setActivePeriod(mainPeriod.period));
      confirmWithHaptics();
      showToast({ message: t('import.done', { count: rowCount, form }) });

      const nextTable = tables[tables.indexOf(table) + 1];
      if (nextTable && spreadsheets.hasRequiredColumns(nextTable))
        tableImport.selectTable(nextTable);
      else onFinish(form);
    },
  );

  const finalPlan = hasOpenQuestions ? null : plan;
  const overview = (
    <View className="gap-4">
      <BusinessField />
      <ImportQuestions tableImport={tableImport} />
      {finalPlan?.blockers.length === 0 && <ImportSummary plan={finalPlan} />}
      {finalPlan && <ImportNotices plan={finalPlan} filerTaxId={table.filerTaxId} />}
      <ImportSettingsCard tables={tables} tableImport={tableImport} />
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
          isRunning={confirmation.isRunning}
          onConfirm={confirmation.run}
        />
      }
    >
      {isWide ? (
        <View className="flex-1 flex-row">
          <ScrollView className="w-[420px] grow-0" contentContainerClassName="px-4 pb-6 pt-2">
            {overview}
          </ScrollView>
          <View className="flex-1">
            <ImportRowList plan={plan} />
          </View>
        </View>
      ) : (
        <ImportRowList plan={plan} header={overview} />
      )}
    </Screen>
  );
}
