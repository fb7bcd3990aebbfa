import type { FilingForm } from '../regime/forms.ts';
import { LAYOUTS, type LayoutColumn } from '../regime/layouts.ts';
import { compareText } from '../values/text.ts';
import type { FilingKey } from './entries.ts';

export interface FilingRow {
  recordId: string;
  /** In column order: a Day, a Money or text, as the column's type says. Null is an empty field. */
  cells: (string | null)[];
}

type FileHeader = FilingKey & { taxId: string };

const FIELD_SEPARATOR = '|';
const LINE_SEPARATOR = '\r\n';

/** Rows are ordered by date, NCF and content, so equal records give equal bytes on any device. */
export function createFilingRows<Item extends { id: string }>(
  form: FilingForm,
  records: readonly Item[],
  getValues: (record: Item) => Record<string, string | null>,
): FilingRow[] {
  return records
    .map((record) => {
      const values = getValues(record);
      const cells = LAYOUTS[form].columns.map(({ id }) => values[id] ?? null);
      return {
        row: { recordId: record.id, cells },
        sortKey: `${values.issueDate}${values.ncf ?? ''}`,
      };
    })
    .sort(
      (left, right) =>
        compareText(left.sortKey, right.sortKey) ||
        compareText(left.row.cells.join(), right.row.cells.join()),
    )
    .map(({ row }) => row);
}

export function getFileName({ form, taxId, period }: FileHeader): string {
  return `DGII_F_${form}_${taxId}_${period}.TXT`;
}

function serializeCell(cell: string, { type }: LayoutColumn): string {
  return type === 'date' ? cell.replaceAll('-', '') : cell;
}

/** The file is ASCII, with no byte order mark and no final line break. */
export function serializeFiling(
  { form, taxId, period }: FileHeader,
  rows: readonly FilingRow[],
): string {
  const { columns } = LAYOUTS[form];
  const lines = rows.map(({ cells }) =>
    columns.map((column, index) => serializeCell(cells[index] ?? '', column)),
  );
  return [[form, taxId, period, rows.length], ...lines]
    .map((fields) => fields.join(FIELD_SEPARATOR))
    .join(LINE_SEPARATOR);
}
