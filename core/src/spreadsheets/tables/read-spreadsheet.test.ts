import { describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { createXlsx, editSheetXml, readContent } from '../../../../test/spreadsheets/support.ts';
import { LIMITS } from '../../limits.ts';

const ROWS = [
  ['NCF', 'Fecha', 'Monto'],
  ['B0100000001', '15/12/2026', 100],
];
const HEADER = 'NCF,Fecha,Monto\n';
const LINE = 'B0100000001,15/12/2026,100\n';

async function createEditedXlsx(pattern, replacement) {
  return editSheetXml(await createXlsx(ROWS), (xml) => xml.replace(pattern, replacement));
}

describe('rejects', () => {
  test.each([
    ['an empty file', '', { code: 'headerMissing' }],
    ['a file without a header', LINE, { code: 'headerMissing' }],
    ['a header without rows', HEADER, { code: 'noRows' }],
    [
      'an unclosed quote',
      `${HEADER}${LINE}"${LINE}${LINE}`,
      { code: 'unbalancedQuotes', params: { rowNumber: 3 } },
    ],
    ['an .xls file', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1), { code: 'legacyWorkbook' }],
    [
      'an .xls file that holds HTML',
      '<table><tr><td>NCF</td></tr></table>',
      { code: 'legacyWorkbook' },
    ],
    ['an Excel 2003 XML file', '<?xml version="1.0"?>\n<Workbook/>', { code: 'legacyWorkbook' }],
    [
      'a 608',
      '608|130999996|202612|1\nB0100000008|20261211|04',
      { code: 'unsupportedForm', params: { form: '608' } },
    ],
    [
      'a truncated 606',
      '606|130999996|202612|2\n130999015|1',
      { code: 'rowCountMismatch', params: { statedCount: 2, rowCount: 1 } },
    ],
    ['200,000 lines', HEADER + LINE.repeat(200_000), { code: 'tooManyRows' }],
  ])('%s', async (_description, content, problem) => {
    expect(await readContent(content)).toEqual({ status: 'rejected', problem });
  });

  test('a file above the size limit', async () => {
    expect((await readContent(new Uint8Array(LIMITS.fileBytes + 1))).problem.code).toBe('tooLarge');
  });

  test('a small workbook that unpacks to a huge one', async () => {
    const workbook = await createEditedXlsx('<sheetData>', `$&${' '.repeat(51_000_000)}`);

    expect(workbook.length).toBeLessThan(500_000);
    expect((await readContent(workbook)).problem.code).toBe('tooLarge');
  });

  test.each([
    ["a value in Excel's last cell", '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'],
    ["a row number beyond Excel's", '<row r="2000000000"></row>'],
  ])('%s', async (_description, rowXml) => {
    const workbook = await createEditedXlsx('</sheetData>', `${rowXml}$&`);

    expect((await readContent(workbook)).problem.code).toBe('tooLarge');
  });
});

test.each([
  ['its stored result', '<c r="C2"><f>50*2</f><v>100</v></c>', 100],
  ['its error', '<c r="C2" t="e"><f>1/0</f><v>#DIV/0!</v></c>', '#DIV/0!'],
  ['text when it has no stored result', '<c r="C2"><f>50*2</f><v /></c>', '=50*2'],
])('reads a formula as %s', async (_description, cellXml, expected) => {
  const { tables } = await readContent(await createEditedXlsx(/<c r="C2".*?<\/c>/, cellXml));

  expect(tables[0].rows[0].cells[2]).toBe(expected);
});

test('lists the sheets that have the required columns first', async () => {
  const workbook = await writeXlsxFile([
    { sheet: 'Notas', data: [['Preparado para el contador']] },
    { sheet: 'Anulados', data: ROWS.map((cells) => cells.slice(0, 2)) },
    { sheet: 'Ventas', data: ROWS },
  ]).toBuffer();

  expect((await readContent(workbook)).tables.map(({ name }) => name)).toEqual([
    'Ventas',
    'Anulados',
  ]);
});

test.each([
  ['a heading', `Proveedor,${HEADER}X,${LINE}`, 'ventas.csv', '606'],
  ['the title', `Reporte de ventas\n${HEADER}${LINE}`, 'datos.csv', '607'],
  ['the file name', HEADER + LINE, 'Compras_diciembre.csv', '606'],
  ['nothing, when nothing suggests one', HEADER + LINE, 'datos.csv', null],
])('takes the form from %s', async (_description, content, fileName, expected) => {
  expect((await readContent(content, fileName)).tables[0].form).toBe(expected);
});
