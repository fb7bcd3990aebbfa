import { LIMITS } from '../../limits.ts';
import { sanitizeText } from '../../values/text.ts';
import { isBlank, type Cell } from '../cells/cell.ts';
import type { CodeParser } from '../cells/codes.ts';
import type { ColumnId } from '../columns/headings.ts';
import type { ColumnMapping } from '../columns/match-columns.ts';
import { getColumnName, type Table, type TableRow } from '../tables/table.ts';
import type { ImportAnswers, ImportQuestion, RowProblem, RowRemark } from './notices.ts';

export interface MappedTable {
  table: Table;
  mapping: ColumnMapping;
  answers: ImportAnswers;
}

/** Gives a row's cells by column id, and collects what is reported while they are read. */
export class RowReader {
  readonly row: TableRow;
  readonly problems: RowProblem[] = [];
  readonly remarks: RowRemark[] = [];
  readonly questions: ImportQuestion[] = [];
  private readonly source: MappedTable;

  constructor(row: TableRow, source: MappedTable) {
    this.row = row;
    this.source = source;
  }

  /** Returns "" for a blank cell and for a column that the table lacks. */
  getCell(columnId: ColumnId): Cell {
    const columnIndex = this.source.mapping.indexOf(columnId);
    if (columnIndex === -1) return '';
    const cell = this.row.cells[columnIndex] ?? '';
    return isBlank(cell) ? '' : cell;
  }

  getText(columnId: ColumnId, maxLength: number = LIMITS.identifierLength): string {
    const cell = this.getCell(columnId);
    return cell === '' ? '' : sanitizeText(String(cell), maxLength).replace(/\s+/g, ' ');
  }

  /** Returns undefined for a blank cell, and after it reports text that `parse` rejects. */
  parseText<Value>(columnId: ColumnId, parse: CodeParser<Value>): Value | undefined {
    const text = this.getText(columnId, LIMITS.nameLength);
    if (text === '') return undefined;
    const value = parse(text);
    if (value === null) this.reportProblem('invalidValue', columnId);
    return value ?? undefined;
  }

  reportProblem(code: RowProblem['code'], columnId: ColumnId): void {
    this.problems.push({ code, params: this.describeCell(columnId) });
  }

  /** Records the question and returns its answer. Without an answer, the row has a problem. */
  askQuestion<Id extends keyof ImportAnswers>(id: Id, columnId: ColumnId): ImportAnswers[Id] {
    this.questions.push({ id, rowNumber: this.row.number, ...this.describeCell(columnId) });
    const answer = this.source.answers[id];
    if (answer === undefined) this.reportProblem('unanswered', columnId);
    return answer;
  }

  private describeCell(columnId: ColumnId): { column: string; value: string } {
    const { table, mapping } = this.source;
    return {
      column: getColumnName(table, mapping.indexOf(columnId)),
      value: this.getText(columnId),
    };
  }
}
