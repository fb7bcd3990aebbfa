import { randomUUID } from 'node:crypto';
import {
  getButton,
  getField,
  getText,
  getTextbox,
  openFormList,
  openHome,
  seedReceipts,
  waitForDownload,
  signInInBrowser,
} from './support/actions.ts';
import {
  fillFields,
  startManualEntry,
  captureDocuments,
  createPdfFile,
  dropFiles,
  selectOption,
} from './support/capture.ts';
import { createAccount, buildBusinessInput, buildReceiptInput } from '../api/support/api-client.ts';
import { createConsumerTotal } from '../filings/records.ts';
import { expect, test } from './support/fixtures.ts';
test.use({ actionTimeout: 12000 });
const shot = (page, n) => page.screenshot({ path: `/tmp/audit-shots/${n}.png` });
const text = async (page, n) =>
  console.log(
    `\n## ${n} ${page.url().replace(/.*\d{4,5}\//, '/')}\n` +
      (await page.locator('body').innerText()).replace(/\n+/g, ' | ').slice(0, 900),
  );
async function dbl(page, loc, gap = 180) {
  await loc.click({ trial: true });
  const b = await loc.boundingBox();
  await page.mouse.move(b.x + b.width * 0.7, b.y + b.height / 2);
  await page.mouse.down({ clickCount: 1 });
  await page.mouse.up({ clickCount: 1 });
  await page.waitForTimeout(gap);
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await page.waitForTimeout(2500);
}
const list = async (a, c = 'receipts', p = '/receipts') =>
  (await a.client.get(`${p}?businessId=${a.businessId}`)).body[c];

test('dbl export with warning', async ({ page, server }) => {
  const a = await openHome(page, server, { receipts: [{ itbis: '900.00' }] });
  await openFormList(page, '606');
  await dbl(page, getButton(page, 'Exportar'));
  console.log(
    'DBL warning jobs',
    (await list(a, 'exportJobs', '/export-jobs')).map((j) => j.filedAt),
  );
});
test('dbl export empty', async ({ page, server }) => {
  const a = await openHome(page, server, { receipts: [{}] });
  await openFormList(page, '607');
  await dbl(page, getButton(page, 'Exportar'));
  console.log(
    'DBL empty jobs',
    (await list(a, 'exportJobs', '/export-jobs')).map((j) => j.filedAt),
  );
});
test('dbl save next', async ({ page, server }) => {
  const a = await openHome(page, server, { receipts: Array(3).fill({ awaiting: 'review' }) });
  await page.goto(server.url + '/revision');
  await getButton(page, /^Revisar \d+ con dudas/).click();
  await page.waitForTimeout(800);
  await dbl(page, getButton(page, 'Guardar y seguir'), 250);
  console.log(
    'DBL save',
    (await list(a)).map((j) => j.awaiting),
  );
});
test('domestic on 609', async ({ page, server }) => {
  const a = await openHome(page, server);
  await captureDocuments(page, [await createPdfFile({ isc: '100.00', payment: 'credit' })], '609');
  await getButton(page, /^Mover al 606/).waitFor({ timeout: 40000 });
  await shot(page, 'a609');
  await getButton(page, /^Mover al 606/).click();
  await page.waitForTimeout(1500);
  await text(page, 'moved');
  const [r] = await list(a);
  console.log(r.amountGoods, r.amountServices, r.itbis, r.isc, r.currency, r.paymentDate);
});
test('overlap', async ({ page, server }) => {
  const a = await createAccount(server);
  for (const [f, l] of [
    [1, 10],
    [6, 15],
  ])
    await a.client.post(
      '/consumer-totals',
      createConsumerTotal({
        id: randomUUID(),
        businessId: a.businessId,
        source: 'import',
        ncfRanges: [
          { first: 'B02' + String(f).padStart(8, '0'), last: 'B02' + String(l).padStart(8, '0') },
        ],
      }),
    );
  await signInInBrowser(page, server, a.email);
  await text(page, 'home overlap');
  await openFormList(page, '607');
  await getButton(page, 'Exportar').click();
  await page.waitForTimeout(1000);
  await shot(page, 'o1');
  await getButton(page, 'Ver las importaciones').click();
  await page.waitForTimeout(500);
  await shot(page, 'o2');
  await getButton(page, 'Eliminar esta importación').last().click();
  await getButton(page, 'Eliminar').click();
  await page.waitForTimeout(500);
  await page.goBack();
  await page.waitForTimeout(800);
  await text(page, 'resolved');
});
test('reload mid typing, 609', async ({ page, server }) => {
  const a = await openHome(page, server);
  await startManualEntry(page, '609');
  await fillFields(page, {
    Nombre: 'Acme',
    'Fecha de la factura': '12/12/2026',
    'Monto facturado': '100',
  });
  await page.reload();
  await page.waitForTimeout(2500);
  console.log(
    'RELOAD values',
    await page.getByRole('textbox').evaluateAll((e) => e.map((x) => x.value)),
  );
  await text(page, '609 reload');
  await page.goBack();
  await page.waitForTimeout(1000);
  await text(page, 'back');
});
test('blank draft reload', async ({ page, server }) => {
  await openHome(page, server, { receipts: [{}] });
  await startManualEntry(page);
  await getTextbox(page, 'NCF').waitFor();
  await page.goto(server.url);
  await page.waitForTimeout(2000);
  await text(page, 'blank draft left');
});
test('downgrade', async ({ page, server }) => {
  const a = await createAccount(server, 'accountant');
  const c = buildBusinessInput({ isClient: true, name: 'Cliente Uno', taxId: '130999023' });
  await a.client.post('/businesses', c);
  await a.client.post('/receipts', buildReceiptInput(c.id));
  await server.setPlan(a.email, 'free');
  await signInInBrowser(page, server, a.email);
  await getButton(page, /^Cambiar de negocio/).click();
  await page.getByText('Cliente Uno').click();
  await page.waitForTimeout(1000);
  await shot(page, 'd1');
  await text(page, 'downgraded');
  await openFormList(page, '606');
  console.log(
    (await waitForDownload(page, () => getButton(page, 'Exportar').click())).content.toString(),
  );
  await page.goBack();
  await page.waitForTimeout(600);
  let n = 0;
  page.on('download', () => n++);
  await page.goForward();
  await page.waitForTimeout(1500);
  console.log('forward downloads', n);
  await page.goto(server.url);
  await getButton(page, 'Capturar').waitFor();
  await dropFiles(page, [await createPdfFile()]);
  await page.waitForTimeout(2000);
  await text(page, 'drop on downgraded');
});
test('api outsider', async ({ server }) => {
  const a = await createAccount(server, 'pro');
  const b = { businessId: a.businessId, period: '202612' };
  const post = async (n, o) => {
    const r = await a.client.post('/receipts', { id: randomUUID(), ...b, ...o });
    console.log(
      n,
      r.status,
      r.body.status,
      r.body.message ?? r.body.issues.map((i) => i.code).join(),
      r.body.amountServices,
    );
    return r.body;
  };
  const base = {
    form: '606',
    counterpartyTaxId: '101850043',
    issueDate: '2026-12-01',
    amountGoods: '1000.00',
    itbis: '180.00',
  };
  const r = await post('plain', { ...base, ncf: 'B0100000001' });
  console.log(
    'PUT whole',
    (await a.client.put(`/receipts/${r.id}`, { ...r, itbis: '1.00' })).status,
  );
  await post('specnulls', {
    ...base,
    ncf: 'B0100000002',
    paymentDate: null,
    amountForeign: null,
    exchangeRate: null,
    currency: 'DOP',
    filePath: '',
    sourceType: 'photo',
    extractionConfidence: 0.9,
    ncfType: 'B01',
    isConsumer: false,
    updatedAt: new Date().toISOString(),
  });
  await post('usd606', {
    form: '606',
    counterpartyTaxId: '101850043',
    issueDate: '2026-12-01',
    ncf: 'B0100000003',
    currency: 'USD',
    amountForeign: '100.00',
    exchangeRate: '59.10',
  });
  const f = await post('609', {
    form: '609',
    counterpartyName: 'X',
    counterpartyTaxId: '12-3',
    country: '840',
    payeeKind: 'company',
    serviceDetail: '21',
    relatedParty: false,
    documentNumber: 'A1',
    issueDate: '2026-12-01',
    paymentDate: '2026-12-01',
    currency: 'USD',
    amountForeign: '10.35',
    exchangeRate: '59.10',
  });
  await post('big b02', {
    ...base,
    form: '607',
    counterpartyTaxId: null,
    ncf: 'B0200000001',
    amountGoods: '250000.00',
  });
  await post('b04', {
    ...base,
    form: '607',
    counterpartyTaxId: null,
    ncf: 'B0400000001',
    modifiedNcf: 'B0200000005',
  });
  await post('b11 cash', { ...base, counterpartyTaxId: '00100000009', ncf: 'B1100000001' });
  for (const p of [
    '/me',
    `/usage?businessId=${a.businessId}&period=202701`,
    '/rates?date=2027-01-03&base=USD',
    '/health/ready',
    '/receipts/nope',
  ]) {
    const x = await a.client.get(p);
    console.log(p, x.status, JSON.stringify(x.body).slice(0, 300));
  }
});
