import type { Receipt } from '../../receipts/receipt.ts';
import { foldToFileText } from '../../values/text.ts';
import { describeRecord, describeReport } from './describe-report.ts';
import type { MonthReport } from './month-report.ts';
import { createWorkbook, type WorkbookInput } from './workbooks.ts';
import { createZipStream, type ZipEntry } from './zip-stream.ts';

const DISCLAIMER = 'Cuadre no presenta nada ante la DGII. Sube cada TXT en la Oficina Virtual.';
const MAX_DIRECTORY_NAME_LENGTH = 50;

function createReadmeEntry(lines: readonly string[]): ZipEntry {
  return { path: 'LEEME.txt', content: [...lines, DISCLAIMER, ''].join('\r\n') };
}

/** `content` is empty for a filing that is blocked or has no rows. */
function listFilingEntries({ filings }: MonthReport, pathPrefix: string): ZipEntry[] {
  return filings
    .filter(({ content }) => content !== '')
    .map(({ fileName, content }) => ({ path: pathPrefix + fileName, content }));
}

interface MonthPackageInput extends WorkbookInput {
  invoiceFiles: readonly { fileName: string; readBytes: () => Promise<Uint8Array> }[];
  /** The receipts whose photo or PDF is not on this device. */
  receiptsWithoutFile: readonly Receipt[];
}

function describeMissingFiles(receipts: readonly Receipt[]): string[] {
  if (receipts.length === 0) return [];
  return [
    'Facturas que no se incluyen, porque su archivo no está en este dispositivo:',
    ...receipts.map((receipt) => `  ${describeRecord(receipt)}`),
    '',
  ];
}

/** The "Paquete del mes": one business's TXT files, workbook and archived invoices. */
export function createMonthPackage(input: MonthPackageInput, now: Date): AsyncIterable<Uint8Array> {
  const { business, period, invoiceFiles, receiptsWithoutFile } = input;
  const entries = [
    createReadmeEntry([...describeReport(input), ...describeMissingFiles(receiptsWithoutFile)]),
    ...listFilingEntries(input, ''),
    { path: `Cuadre_${business.taxId}_${period}.xlsx`, content: () => createWorkbook(input) },
    ...invoiceFiles.map(({ fileName, readBytes }) => ({
      path: `facturas/${fileName}`,
      content: readBytes,
    })),
  ];
  return createZipStream(entries, now);
}

/** The number distinguishes two businesses with the same name. */
function getDirectoryName({ business }: MonthReport, index: number): string {
  const words = foldToFileText(business.name).match(/[A-Za-z0-9]+/g) ?? [business.taxId];
  const number = String(index + 1).padStart(2, '0');
  return [number, ...words].join(' ').slice(0, MAX_DIRECTORY_NAME_LENGTH).trimEnd();
}

/** The TXT files of several businesses, with a directory for each. */
export function createFilingsPackage(
  reports: readonly MonthReport[],
  now: Date,
): AsyncIterable<Uint8Array> {
  const entries = [
    createReadmeEntry(reports.flatMap(describeReport)),
    ...reports.flatMap((report, index) =>
      listFilingEntries(report, `${getDirectoryName(report, index)}/`),
    ),
  ];
  return createZipStream(entries, now);
}
