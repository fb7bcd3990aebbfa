import type { Cell, Row } from 'write-excel-file/universal-single-thread';
import type { LayoutColumn } from '../../regime/layouts.ts';

const TEXT_FORMAT = '@';
const HEADING_HEIGHT = 48;

/** A string cell is never evaluated, and the text format keeps it so after an edit in Excel. */
export function createTextCell(text: string | null): Cell {
  return { type: String, value: text ?? undefined, format: TEXT_FORMAT };
}

/** An amount has at most 15 digits, all of which a double preserves. */
export function createAmountCell(amount: string | null): Cell {
  return { type: Number, value: amount === null ? undefined : Number(amount), format: '#,##0.00' };
}

export function createDateCell(day: string | null): Cell {
  return { type: Date, value: day === null ? undefined : new Date(day), format: 'dd/mm/yyyy' };
}

export const CELL_FACTORIES: Record<LayoutColumn['type'], (value: string | null) => Cell> = {
  text: createTextCell,
  amount: createAmountCell,
  date: createDateCell,
};

export function createTitleRow(title: string): Row {
  return [{ type: String, value: title, format: TEXT_FORMAT, fontWeight: 'bold', fontSize: 14 }];
}

export function createHeaderRow(headings: readonly string[]): Row {
  return headings.map((heading) => ({
    type: String,
    value: heading,
    fontWeight: 'bold',
    bottomBorderStyle: 'medium',
    height: HEADING_HEIGHT,
    wrap: true,
  }));
}
