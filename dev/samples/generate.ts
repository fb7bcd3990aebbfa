// Rewrites the sample invoices in this directory: npx tsx dev/samples/generate.ts
import { writeFile } from 'node:fs/promises';
import {
  COMPANIES,
  createEcfXml,
  createInvoice,
  createInvoicePdf,
  createInvoicePhoto,
  createQrLink,
} from '../../test/fixtures/index.ts';

const hardwareInvoice = createInvoice({ subtotal: '3450.00' });
const telecomInvoice = createInvoice({
  issuer: COMPANIES.telecom,
  ncf: 'E310000058213',
  issueDate: '2026-12-04',
  subtotal: '2500.00',
  isc: '250.00',
  otherTaxes: '50.00',
  kind: 'services',
  payment: 'transfer',
});
const stationeryInvoice = createInvoice({
  issuer: COMPANIES.stationer,
  ncf: 'E310000000764',
  issueDate: '2026-12-18',
  subtotal: '1875.50',
  payment: 'card',
});
const foreignInvoice = createInvoice({
  issuer: { name: 'Quiet Harbor Hosting LLC', taxId: '98-7654321' },
  ncf: null,
  issueDate: '2026-12-10',
  currency: 'USD',
  subtotal: '100.00',
  itbis: '0.00',
});

const samples = {
  'factura-ferreteria.jpg': await createInvoicePhoto(hardwareInvoice, { rotation: 2 }),
  'factura-internet.pdf': await createInvoicePdf(telecomInvoice, {
    qrText: createQrLink(telecomInvoice),
  }),
  'factura-papeleria.xml': createEcfXml(stationeryInvoice),
  'factura-exterior.pdf': await createInvoicePdf(foreignInvoice, { layout: 'foreign' }),
};
for (const [fileName, content] of Object.entries(samples)) {
  await writeFile(new URL(fileName, import.meta.url), content);
}
