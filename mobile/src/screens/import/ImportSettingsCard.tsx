import { addMonths, getPeriod } from '@cuadre/core';
import type { Table } from '@cuadre/core/spreadsheets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Field, Row, SegmentedControl, SelectField } from '../../components/ui/index.ts';
import { useActiveMonth } from '../../hooks/use-active-month.ts';
import { usePeriodFormatters } from '../../i18n/hooks.ts';
import type { TableImport } from './use-table-import.ts';

const RECENT_MONTH_COUNT = 6;
const BY_DATE = 'byDate';

interface FieldProps {
  tableImport: TableImport;
}

function FormField({ tableImport: { settings, selectForm } }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const label = t('import.settings.form');
  return (
    <Field
      label={label}
      messages={
        settings.form ? [] : [{ severity: 'warning', text: t('import.settings.formUnknown') }]
      }
    >
      <SegmentedControl
        label={label}
        options={(['606', '607'] as const).map((form) => ({
          value: form,
          label: `${form} · ${t(`forms.${form}`)}`,
        }))}
        value={settings.form ?? ''}
        onChange={(form) => form !== '' && selectForm(form)}
      />
    </Field>
  );
}

function MonthField({ tableImport: { table, settings, updateSettings } }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatPeriod } = usePeriodFormatters();
  const { period: activePeriod, today } = useActiveMonth();
  const recentPeriods = Array.from({ length: RECENT_MONTH_COUNT }, (_, index) =>
    addMonths(getPeriod(today), -index),
  );
  const periods = [...new Set([...recentPeriods, activePeriod, table.period ?? activePeriod])];
  return (
    <SelectField
      label={t('import.settings.month')}
      options={[
        { value: BY_DATE, label: t('import.settings.byDate') },
        ...periods.map((period) => ({ value: period, label: formatPeriod(period) })),
      ]}
      value={settings.period ?? BY_DATE}
      onChange={(value) => updateSettings({ period: value === BY_DATE ? null : value })}
    />
  );
}

export function ImportSettingsCard({
  tables,
  tableImport,
  onOpenColumns,
}: FieldProps & { tables: readonly Table[]; onOpenColumns: () => void }): ReactNode {
  const { t } = useTranslation();
  const {
    table,
    settings: { form, mapping },
    selectTable,
  } = tableImport;
  return (
    <Card>
      {tables.length > 1 && (
        <SelectField
          label={t('import.settings.sheet', {
            number: tables.indexOf(table) + 1,
            total: tables.length,
          })}
          options={tables.map(({ name }, index) => ({ value: String(index), label: name }))}
          value={String(tables.indexOf(table))}
          onChange={(index) => selectTable(tables[Number(index)] ?? table)}
        />
      )}
      {!table.isDgiiFile && <FormField tableImport={tableImport} />}
      <MonthField tableImport={tableImport} />
      {!table.isDgiiFile && form && (
        <View className="-mx-4 -mb-4 overflow-hidden rounded-b-card border-t border-hairline">
          <Row
            title={t('import.settings.columns')}
            description={t('import.settings.columnCount', {
              used: mapping.filter(Boolean).length,
              total: mapping.length,
            })}
            onPress={onOpenColumns}
          />
        </View>
      )}
    </Card>
  );
}
