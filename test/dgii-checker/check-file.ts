import { isTaxId, type Findings, type Format, type Row } from './fields.ts';
import { FORMATS } from './formats.ts';

const listFailures = (findings: Findings) =>
  findings.filter(([hasFailed]) => hasFailed).map(([, description]) => description);

const createRow =
  (values: string[]): Row =>
  (fieldNumber) =>
    values[fieldNumber - 1];

function splitLines(bytes: Uint8Array) {
  const text = Buffer.from(bytes).toString('latin1');
  return text
    .replace(/\r?\n$/, '')
    .split(/\r?\n/)
    .map((line) => line.split('|'));
}

function checkLine(values: string[], format: Format, header: { taxId: string; period: string }) {
  if (values.length !== format.fields.length) {
    return [`${values.length} fields, expected ${format.fields.length}`];
  }
  const malformed = listFailures(
    values.map((value, index) => [
      !/^[ -~]*$/.test(value) || !format.fields[index](value),
      `field ${index + 1} is malformed`,
    ]),
  );
  return malformed.length > 0
    ? malformed
    : listFailures(format.checkRow(createRow(values), header));
}

export function parseRows(bytes: Uint8Array) {
  return splitLines(bytes).slice(1).map(createRow);
}

/** Returns the reasons for which DGII would reject a file uploaded for `selectedPeriod`. */
export function checkFile(bytes: Uint8Array, selectedPeriod: string) {
  const [header, ...lines] = splitLines(bytes);
  const [form, taxId, period, rowCount] = header;
  const format = FORMATS[form];
  if (!format || header.length !== 4) return ['malformed header'];

  const rowKeys = new Set(lines.map(createRow).map(format.getRowKey));
  return [
    ...listFailures([
      [!isTaxId(taxId), "malformed filer's id"],
      [period !== selectedPeriod, 'header period differs from the selected period'],
      [rowCount !== String(lines.length), 'header count differs from the row count'],
      [lines.length === 0 || lines.length > format.maxRowCount, 'row count out of range'],
      [rowKeys.size < lines.length, 'duplicate rows'],
    ]),
    ...lines.flatMap((values, index) =>
      checkLine(values, format, { taxId, period }).map((failure) => `row ${index + 1}: ${failure}`),
    ),
  ];
}
