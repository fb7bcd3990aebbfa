import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { SpreadsheetError } from './spreadsheet-error.ts';

/** A sheet of 10,000 rows in DGII's layout takes about 10 MB of XML. */
const MAX_UNPACKED_BYTES = 48 * 1024 * 1024;
/** read-excel-file allocates every cell up to the last row and column that hold a value. */
const MAX_CELL_COUNT = 4_000_000;
const EXCEL_MAX_ROW_NUMBER = 1_048_576;

const ROW_NUMBER = /<(?:\w+:)?row\s[^<>]*?\br=["'](\d+)/g;
const FILLED_CELL_ADDRESS = /<(?:\w+:)?c\s(?![^<>]*\/>)[^<>]*?\br=["']([A-Z]+)(\d+)/g;
const ERROR_CELL_TYPE = /(<(?:\w+:)?c\s[^<>]*?\bt=)"e"/g;
const UNCALCULATED_FORMULA =
  /<c ((?:[rs]="\w+" ?)+)(?:t="n")?><f>([^<]*)<\/f>(?:<v ?\/>|<v><\/v>)?<\/c>/g;

function getColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

function countAllocatedCells(sheetXml: string): number {
  let [rowCount, columnCount] = [0, 0];
  for (const [, rowNumber] of sheetXml.matchAll(ROW_NUMBER)) {
    if (Number(rowNumber) > EXCEL_MAX_ROW_NUMBER) return Infinity;
  }
  for (const [, letters = '', rowNumber] of sheetXml.matchAll(FILLED_CELL_ADDRESS)) {
    rowCount = Math.max(rowCount, Number(rowNumber));
    columnCount = Math.max(columnCount, getColumnNumber(letters));
  }
  return rowCount * columnCount;
}

/**
 * read-excel-file returns "#REF!" and a formula without a stored result as empty cells, which
 * would import as zero. As text, they are reported on their row.
 */
function convertFailedFormulasToText(sheetXml: string): string {
  return sheetXml
    .replace(ERROR_CELL_TYPE, '$1"str"')
    .replace(UNCALCULATED_FORMULA, '<c $1 t="str"><v>=$2</v></c>');
}

/** fflate allocates an entry's stated size and never more, so the sum bounds the memory. */
function unzipXmlParts(bytes: Uint8Array): Record<string, Uint8Array> {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter: ({ name, originalSize, size }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpackedBytes += Math.max(originalSize, size);
      if (unpackedBytes > MAX_UNPACKED_BYTES) throw new SpreadsheetError({ code: 'tooLarge' });
      return true;
    },
  });
}

/**
 * Enforces the size limits and returns the workbook as a ZIP without compression. read-excel-file
 * has no limits of its own, and inflates a large entry in a Worker, which Hermes lacks.
 */
export function unpackWorkbook(bytes: Uint8Array): Uint8Array {
  const parts = unzipXmlParts(bytes);
  let cellCount = 0;
  for (const [path, content] of Object.entries(parts)) {
    const xml = strFromU8(content);
    if (!xml.includes('sheetData')) continue;
    cellCount += countAllocatedCells(xml);
    if (cellCount > MAX_CELL_COUNT) throw new SpreadsheetError({ code: 'tooLarge' });
    parts[path] = strToU8(convertFailedFormulasToText(xml));
  }
  return zipSync(parts, { level: 0 });
}
