import { describe, expect, it } from 'vitest';
import { createPageText, formatTable, parseText } from '../../../test/fixtures/page-text.ts';
import { parseQrLink } from '../ecf/qr-link.ts';
import { CONFIDENCE } from '../fields/finding.ts';
import { parsePages } from '../parsing/parse-pages.ts';

const createBill = (table) => `Farmacia La Ceiba\nRNC 130999015\n\n${formatTable(table)}`;
const SHARED_BILL = 'Subtotal|900.00; Total|900.00; Cobertura ARS|720.00; Diferencia|180.00';

describe("an insurer's share", () => {
  // prettier-ignore
  it.each([
    ['both shares below the total', SHARED_BILL],
    ['both shares above the total', 'Monto ARS|720.00; Copago|180.00; Total general|900.00'],
    ['the insurer among the payments', 'Total a pagar|900.00; Seguro|720.00; Efectivo|200.00; Cambio|20.00'],
    ['a share that lost its last digit', 'Total|900.00; Cobertura ARS|720.0'],
    ['a total for each payer', 'Total ARS|720.00; Total paciente|180.00'],
    ['a column for each payer', 'Descripcion|Cobertura|Diferencia|Valor; Jarabe|400.00|100.00|500.00; Crema|320.00|80.00|400.00; Total|900.00'],
  ])('is deducted and flagged on a bill with %s', (_, table) => {
    const expected = { value: '180.00', needsReview: true };
    expect(parseText(createBill(table)).fields).toMatchObject({ total: expected, subtotal: expected });
  });

  it('leaves the ITBIS with the patient', () => {
    const table = 'Subtotal|1,000.00; ITBIS|18.00; Total|1,018.00; Cobertura|720.00';
    expect(parseText(createBill(table)).values).toMatchObject({
      subtotal: '280.00',
      itbis: '18.00',
      total: '298.00',
    });
  });

  it.each([
    'Subtotal|900.00; Cobertura ARS|300.00; Total a pagar|600.00',
    'Subtotal|900.00; Total a pagar|600.00; Su seguro cubre|300.00',
  ])('is not deducted twice from %j', (table) => {
    expect(parseText(createBill(table)).values.total).toBe('600.00');
  });

  it('flags a bill that the insurer pays in full', () => {
    const { total } = parseText(createBill('Total|900.00; Cobertura|900.00; Copago|0.00')).fields;
    expect(total).toMatchObject({ value: '900.00', needsReview: true });
  });

  it("flags a QR code's total that includes it", () => {
    const qrLink = parseQrLink(
      'https://fc.dgii.gov.do/ecf/ConsultaTimbreFC?RncEmisor=130999015&ENCF=E320000000417&MontoTotal=900.00',
    );
    const { total } = parsePages([createPageText(createBill(SHARED_BILL))], {}, qrLink).findings;
    expect(total).toMatchObject({ value: '900.00', confidence: CONFIDENCE.ambiguous });
  });

  // prettier-ignore
  it.each([
    ['a bill without coverage', createBill('Total|900.00; Cobertura ARS|0.00; Diferencia|900.00')],
    ["an insurer's own invoice", `ARS La Ceiba\n${formatTable('Plan básico|700.00; Cobertura dental|200.00; Total|900.00')}`],
    ['an insured shipment', formatTable('Total|900.00; Seguro incluido|50.00')],
  ])('is not found on %s', (_, text) => {
    expect(parseText(text).fields.total).toMatchObject({ value: '900.00', needsReview: false });
  });
});
