import { strFromU8, unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { createCsv } from '../spreadsheets/support.ts';
import {
  expectNoSeriousViolations,
  getButton,
  getText,
  openFormList,
  openHome,
  waitForDownload,
} from './support/actions.ts';
import {
  captureDocuments,
  createPdfFile,
  dropFiles,
  pickFiles,
  selectOption,
} from './support/capture.ts';
import { expect, test } from './support/fixtures.ts';

/** Encodes `text` as Excel on Windows does. */
function createCsvFile(name: string, text: string) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(text, 'latin1') };
}

test('an import stops at the quota, and the same file adds nothing twice', async ({
  page,
  server,
}) => {
  const sales = [...Array(6).fill({ Cliente: 'Panadería Peña' }), { NCF: 'B0200000001' }];
  const file = createCsvFile('ventas.csv', createCsv(sales));
  await openHome(page, server);

  await getButton(page, /^Importar Excel/).click();
  await pickFiles(page, /^Elegir archivo/, [file]);
  await expect(getText(page, '1 factura no cabe en tu plan')).toBeVisible();
  await expectNoSeriousViolations(page);
  await getButton(page, 'Importar 6 filas').click();
  await expect(getButton(page, /^Panadería Peña/)).toHaveCount(5);

  await dropFiles(page, [file]);
  await expect(page.getByRole('radio', { name: /^Omitidas\s*6$/ })).toBeVisible();
  await expect(getButton(page, 'Importar')).toBeDisabled();
});

test('an unclear file is imported after the user names its form, a column and the date order', async ({
  page,
  server,
}) => {
  await openHome(page, server);
  await dropFiles(page, [
    createCsvFile('datos.csv', 'NCF,RNC,Fecha,Cobrado\nB0100000001,130999988,11/03/2026,500'),
  ]);

  await page.getByRole('radio', { name: /^606/ }).click();
  await expect(getText(page, /No aparece la columna del monto/)).toBeVisible();
  await getButton(page, /^Columnas/).click();
  await selectOption(page, 'Cobrado', /^Monto sin impuestos/);
  await getButton(page, 'Listo').click();
  await expect(getText(page, /En la fila 2, «Fecha» dice 11\/03\/2026/)).toBeVisible();
  await expect(getButton(page, 'Falta 1 respuesta')).toBeDisabled();
  await page.getByRole('radio', { name: 'El mes' }).click();
  await getButton(page, 'Importar 1 fila').click();

  await expect(getButton(page, /500\.00.*B0100000001 · 03\/11\/2026/)).toBeVisible();
});

test('an unreadable file says why, and the next dropped file follows', async ({ page, server }) => {
  await openHome(page, server);

  await dropFiles(page, [
    createCsvFile('notas.txt', 'Llamar al banco'),
    createCsvFile('ventas.csv', createCsv([{}])),
  ]);
  await expect(getText(page, /le falta la fila de títulos/)).toBeVisible();
  await getButton(page, 'Seguir con el próximo archivo').click();

  await expect(getButton(page, 'Importar 1 fila')).toBeEnabled();
});

test('Export downloads the form as a workbook', async ({ page, server }) => {
  await openHome(page, server, { receipts: [{ ncf: 'B0100000777' }] });
  await openFormList(page, '606');
  await waitForDownload(page, () => getButton(page, 'Exportar').click());

  const { fileName, content } = await waitForDownload(page, () =>
    getButton(page, 'Descargar en Excel').click(),
  );

  expect(fileName).toBe('Formato_606_130999996_202612.xlsx');
  expect((await readXlsxFile(content))[0].data.at(-1)).toContain('B0100000777');
});

test("the month package holds the files, the workbook and this device's invoices, and says what it lacks", async ({
  page,
  server,
}) => {
  const invoice = await createPdfFile({ ncf: 'B0100004271' });
  const otherDevicePurchase = { ncf: 'B0100000555', sourceType: 'photo', itbis: '300.00' };
  await openHome(page, server, { receipts: [otherDevicePurchase, { form: '607', ncf: 'B01' }] });
  await captureDocuments(page, [invoice]);
  await getButton(page, 'Guardar').click();
  await getButton(page, /^Paquete del mes/).click();
  await expect(getButton(page, /^607.*Queda fuera/)).toBeVisible();
  await expect(getText(page, 'Falta el archivo de 1 factura')).toBeVisible();
  await expectNoSeriousViolations(page);

  await getButton(page, 'Descargar paquete').click();
  const { content } = await waitForDownload(page, () =>
    getButton(page, 'Confirmar y exportar').click(),
  );

  const files = unzipSync(content);
  const [workbookPath, invoicePath] = [
    'Cuadre_130999996_202612.xlsx',
    'facturas/202612_606_B0100004271_130999015.pdf',
  ];
  expect(Object.keys(files)).toEqual([
    'LEEME.txt',
    'DGII_F_606_130999996_202612.TXT',
    workbookPath,
    invoicePath,
  ]);
  expect(invoice.buffer.equals(files[invoicePath])).toBe(true);
  expect(strFromU8(files['LEEME.txt'])).toMatch(/NO SE INCLUYE.*este dispositivo:\s+B0100000555/s);
  const sheets = await readXlsxFile(Buffer.from(files[workbookPath]));
  expect(sheets.map(({ sheet }) => sheet)).toEqual([
    '606',
    '608',
    '609',
    'Anexo A',
    'Detalle del Anexo A',
  ]);
});
