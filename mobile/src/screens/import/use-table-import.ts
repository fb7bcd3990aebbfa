import type { Period } from '@cuadre/core';
import type {
  ColumnMapping,
  ImportAnswers,
  ImportChanges,
  ImportForm,
  ImportPreview,
  Table,
} from '@cuadre/core/spreadsheets';
import { useMemo, useState } from 'react';
import { useActiveMonth } from '../../hooks/use-active-month.ts';
import { selectUsage, useAppSelector, type Spreadsheets, type Usage } from '../../store/index.ts';

interface ImportSettings {
  /** Null until the user chooses, when the file does not show whether it lists purchases or sales. */
  form: ImportForm | null;
  /** Null sends each row to the month of its date. */
  period: Period | null;
  mapping: ColumnMapping;
  answers: ImportAnswers;
}

/** A preview, limited to the quota. */
export interface ImportPlan extends ImportPreview {
  form: ImportForm;
  usage: Usage;
  /** The rows that `changes` stores. */
  rowCount: number;
  overQuotaCount: number;
}

export interface TableImport {
  spreadsheets: Spreadsheets;
  table: Table;
  settings: ImportSettings;
  plan: ImportPlan | null;
  hasOpenQuestions: boolean;
  selectTable: (table: Table) => void;
  selectForm: (form: ImportForm) => void;
  updateSettings: (patch: Partial<Omit<ImportSettings, 'form'>>) => void;
}

function countRows({ receipts, consumerTotals, payments }: ImportChanges): number {
  const saleCount = consumerTotals.reduce((count, { invoiceCount }) => count + invoiceCount, 0);
  return receipts.length + saleCount + payments.length;
}

function limitToQuota(preview: ImportPreview, form: ImportForm, usage: Usage): ImportPlan {
  const changes = {
    ...preview.changes,
    receipts: preview.changes.receipts.slice(0, usage.remaining),
  };
  const overQuotaCount = preview.changes.receipts.length - changes.receipts.length;
  return { ...preview, form, usage, changes, rowCount: countRows(changes), overQuotaCount };
}

export function useTableImport(
  spreadsheets: Spreadsheets,
  firstTable: Table,
  requestedForm?: ImportForm,
): TableImport {
  const { business, period: activePeriod, receipts, consumerTotals, today } = useActiveMonth();
  const usage = useAppSelector((state) => selectUsage(state, business.id));

  const createSettings = (table: Table): ImportSettings => {
    const form = table.form ?? requestedForm ?? null;
    const mapping = form ? spreadsheets.matchColumns(table.headings, form) : [];
    return { form, period: table.period, mapping, answers: {} };
  };
  const [table, setTable] = useState(firstTable);
  const [settings, setSettings] = useState(() => createSettings(firstTable));

  const preview = useMemo(() => {
    const { form } = settings;
    const records = { business, activePeriod, receipts, consumerTotals, today };
    return form && spreadsheets.previewImport({ ...settings, ...records, form, table });
  }, [spreadsheets, table, settings, business, activePeriod, receipts, consumerTotals, today]);

  return {
    spreadsheets,
    table,
    settings,
    plan: preview && settings.form && limitToQuota(preview, settings.form, usage),
    hasOpenQuestions: preview?.questions.some(({ id }) => !(id in settings.answers)) ?? false,
    selectTable: (selectedTable) => {
      setTable(selectedTable);
      setSettings(createSettings(selectedTable));
    },
    selectForm: (form) =>
      setSettings({ ...settings, form, mapping: spreadsheets.matchColumns(table.headings, form) }),
    updateSettings: (patch) => setSettings({ ...settings, ...patch }),
  };
}
