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
import { useValueAfterPaint } from '../../hooks/use-long-task.ts';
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
  /** Whether `plan` has yet to be computed from the current settings and records. */
  isPlanStale: boolean;
  openQuestionCount: number;
  selectTable: (table: Table) => void;
  selectForm: (form: ImportForm) => void;
  updateSettings: (patch: Partial<Omit<ImportSettings, 'form'>>) => void;
}

function countRows({ receipts, consumerTotals, payments }: ImportChanges): number {
  const saleCount = consumerTotals.reduce((count, { invoiceCount }) => count + invoiceCount, 0);
  return receipts.length + saleCount + payments.length;
}

function limitToQuota(
  spreadsheets: Spreadsheets,
  preview: ImportPreview,
  form: ImportForm,
  usage: Usage,
): ImportPlan {
  const changes = {
    ...preview.changes,
    receipts: preview.changes.receipts.slice(0, usage.remaining),
  };
  const overQuotaCount = preview.changes.receipts.length - changes.receipts.length;
  const periods = spreadsheets.countRowsByPeriod(changes);
  return {
    ...preview,
    form,
    usage,
    changes,
    periods,
    rowCount: countRows(changes),
    overQuotaCount,
  };
}

export function useTableImport(
  spreadsheets: Spreadsheets,
  firstTable: Table,
  { requestedForm, isImporting }: { requestedForm?: ImportForm; isImporting: boolean },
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

  const input = useMemo(
    () => ({ ...settings, table, business, activePeriod, receipts, consumerTotals, today }),
    [settings, table, business, activePeriod, receipts, consumerTotals, today],
  );
  // Each step of an import changes the records, which would compute the preview again.
  const previewedInput = useValueAfterPaint(input, isImporting);
  const { form: previewedForm, answers } = previewedInput;
  const preview = useMemo(
    () => previewedForm && spreadsheets.previewImport({ ...previewedInput, form: previewedForm }),
    [spreadsheets, previewedInput, previewedForm],
  );

  return {
    spreadsheets,
    table,
    settings,
    plan: preview && previewedForm && limitToQuota(spreadsheets, preview, previewedForm, usage),
    isPlanStale: previewedInput !== input,
    openQuestionCount: preview?.questions.filter(({ id }) => !(id in answers)).length ?? 0,
    selectTable: (selectedTable) => {
      setTable(selectedTable);
      setSettings(createSettings(selectedTable));
    },
    selectForm: (form) =>
      setSettings({ ...settings, form, mapping: spreadsheets.matchColumns(table.headings, form) }),
    updateSettings: (patch) => setSettings({ ...settings, ...patch }),
  };
}
