// A separate entry, so that the app loads the CSV, XLSX and ZIP libraries only when it needs them.
export type { ColumnId } from './columns/headings.ts';
export { listColumnIds, matchColumns, type ColumnMapping } from './columns/match-columns.ts';
export { hasRequiredColumns } from './columns/required-columns.ts';
export type { MonthReport } from './export/month-report.ts';
export { createFilingsPackage, createMonthPackage } from './export/packages.ts';
export { createImportTemplate, createWorkbook } from './export/workbooks.ts';
export type { ImportInput, ImportRow } from './import/import-row.ts';
export type { ImportAnswers, ImportNotice } from './import/notices.ts';
export {
  countRowsByPeriod,
  previewImport,
  type ImportChanges,
  type ImportPreview,
} from './import/preview-import.ts';
export { readSpreadsheet, type SpreadsheetResult } from './tables/read-spreadsheet.ts';

export { getColumnName, type ImportForm, type Table } from './tables/table.ts';
