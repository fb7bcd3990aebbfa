import { LAYOUTS } from '../../regime/layouts.ts';
import { periodSchema } from '../../values/period.ts';
import { SpreadsheetError } from './spreadsheet-error.ts';
import { IMPORT_FORMS, listFilledRows, type Table } from './table.ts';

const HEADER_LINE = /^\s*(60[6-9]) *\| *(\d{9}|\d{11}) *\| *(\d{6}) *\| *(\d+)/;

/** `text` must use "\n" line endings. Returns null when it does not start with DGII's header. */
export function readDgiiTable(text: string): Table | null {
  const match = HEADER_LINE.exec(text);
  if (!match) return null;
  const [, statedForm = '', filerTaxId = null, period, statedCount] = match;

  const form = IMPORT_FORMS.find((importForm) => importForm === statedForm);
  if (!form) throw new SpreadsheetError({ code: 'unsupportedForm', params: { form: statedForm } });

  const grid = text.split('\n').map((line) => line.split('|').map((field) => field.trim()));
  const rows = listFilledRows(grid).slice(1);
  if (rows.length !== Number(statedCount)) {
    const params = { statedCount: Number(statedCount), rowCount: rows.length };
    throw new SpreadsheetError({ code: 'rowCountMismatch', params });
  }

  const headings = LAYOUTS[form].columns.map(({ label }) => label.es);
  return {
    name: '',
    isDgiiFile: true,
    form,
    filerTaxId,
    period: periodSchema.safeParse(period).data ?? null,
    headings,
    rows: rows.map(({ number, cells }) => ({
      number,
      cells,
      isMisaligned: cells.length !== headings.length,
    })),
  };
}
