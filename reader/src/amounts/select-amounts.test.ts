import { formatAmount, multiplyMoney, subtractMoney, sumMoney } from '@cuadre/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createPageText, formatTable, getValues } from '../../../test/fixtures/page-text.ts';
import { CONFIDENCE } from '../fields/finding.ts';
import { buildRows } from '../layout/rows.ts';
import { collectAlignedFigures } from './align-figures.ts';
import { convertToMoney } from './cents.ts';
import { selectAmounts } from './select-amounts.ts';

function readAmounts(table, options) {
  const rows = buildRows([createPageText(formatTable(table), options)]);
  return selectAmounts(collectAlignedFigures(rows));
}

describe('total and ITBIS', () => {
  // prettier-ignore
  it.each([
    ['cash above the total', 'Subtotal|700.00; ITBIS|126.00; Total|826.00; Efectivo|1,000.00; Cambio|174.00', '826.00', '126.00'],
    ['ITBIS as a column', 'DESCRIPCION|ITBIS|VALOR; Jabon|27.00|177.00; Arroz|0.00|300.00; TOTAL|27.00|477.00', '477.00', '27.00'],
    ['an item count in the totals row', 'TOTAL|306.00|14.00|2,006.00', '2006.00', '306.00'],
    ['a row for each rate', 'Subtotal|1,500.00; ITBIS 16%|80.00; ITBIS 18%|180.00; Total|1,760.00', '1760.00', '260.00'],
    ['two rates and no subtotal', 'TOTAL A PAGAR|2,760.00; ITBIS 16.00%|80.00; ITBIS 18.00%|180.00', '2760.00', '260.00'],
    ['an unused rate', 'ITBIS 16%|0.00; ITBIS 18%|45.00; Total|900.00', '900.00', '45.00'],
    ['a discount', 'Subtotal|1,000.00; Descuento|100.00; ITBIS|162.00; Total|1,062.00', '1062.00', '162.00'],
    ['a discount and no tax', 'Jarabe|1,000.00; Subtotal|1,000.00; Descuento|100.00; ITBIS|0.00; Total|900.00', '900.00', '0.00'],
    ['a discount and no ITBIS row', 'Subtotal|1,000.00; Desc.|150.00; Total|850.00', '850.00', undefined],
    ['freight and no ITBIS row', 'Subtotal|1,000.00; Flete|150.00; Total|1,150.00', '1150.00', undefined],
    ['a subtotal without the exempt items', 'Sub-total|300.00; ITBIS|54.00; Monto total|474.00', '474.00', '54.00'],
    ['the subtotal labeled as a total', 'Total|2,000.00; ITBIS|360.00; Total general|2,360.00', '2360.00', '360.00'],
    ['the total labeled as net', 'Total bruto|2,000.00; ITBIS|360.00; Total neto|2,360.00', '2360.00', '360.00'],
    ['the subtotal labeled as net', 'Neto|2,000.00; Impuestos|360.00; Total RD$|2,360.00', '2360.00', '360.00'],
    ['a previous balance', 'Balance anterior|900.00; Subtotal|1,000.00; ITBIS|180.00; Total del mes|1,180.00; Total a pagar|2,080.00', '1180.00', '180.00'],
    ['a withholding', 'Subtotal|5,000.00; ITBIS|900.00; Total|5,900.00; ITBIS retenido|270.00; Neto a pagar|5,630.00', '5900.00', '900.00'],
    ['a withholding before the only total', 'Subtotal|5,000.00; ITBIS|900.00; Ret. 30% ITBIS|-270.00; Total|5,630.00', '5900.00', '900.00'],
    ['withholdings in one row', 'Subtotal|5,000.00; ITBIS|900.00; Retenciones|-1,400.00; Total|4,500.00', '5900.00', '900.00'],
    ['all of its ITBIS withheld', 'Subtotal|5,000.00; ITBIS|900.00; ITBIS retenido|900.00; Total a pagar|5,000.00', '5900.00', '900.00'],
    ['a withholding and no tax', 'Subtotal|5,000.00; Retención 2%|100.00; Total a pagar|4,900.00', '5000.00', undefined],
    ['a withholding that is not deducted', 'Subtotal|5,000.00; Retención ISR|500.00; Total|5,000.00', '5000.00', undefined],
    ['a card slip that adds a gratuity', 'Consumo|500.00; Impuesto|90.00; Servicio|50.00; Total|640.00; Monto|550.00; ITBIS|90.00; Propina|75.00; Total|715.00', '640.00', '90.00'],
    ['a fuel pump', 'Galones|5.171; Precio|290.10; Monto RD$|1,500.00', '1500.00', undefined],
    ['a toll', 'Categoria 1; Tarifa|RD$ 60', '60.00', undefined],
    ['a product named Total', 'Crema dental Total|250.00; Pan|90.00; Total|340.00', '340.00', undefined],
    ['a count of items', 'Total|95.00; Total articulos|120.00', '95.00', undefined],
    ['labels above the values', '|Subtotal|ITBIS|Total; |4,000.00|540.00|4,540.00', '4540.00', '540.00'],
    ['each value on the line after its label', 'SUBTOTAL; |800.00; ITBIS; |90.00; TOTAL; |890.00', '890.00', '90.00'],
    ['illegible labels', 'xq|3,200.00; vv|576.00; mm|3,776.00', '3776.00', '576.00'],
    ['misread labels', 'SU8T0TAL|640.00; ITEIS|72.00; T0TA1|712.00', '712.00', '72.00'],
    ['a comma read as a point', 'ITBIS|1.080.00; Total|7.080.00', '7080.00', '1080.00'],
    ['a dollar sign read as 5', 'ITBIS|RD5360.00; Total|RD52,360.00', '2360.00', '360.00'],
    ['a bare dollar sign read as 5 twice', 'Importe|5250.00; Neto|$211.86; ITBIS|$38.14; Entregado|5500.00; Devuelto|$250.00', '250.00', '38.14'],
    ['the sign of US$ read as 5', 'Total|US51,416.00', '1416.00', undefined],
    ['letters read for digits', 'ITBIS|18O.OO; Total|1,1B0.0O', '1180.00', '180.00'],
    ['a space after the point', 'ITBIS|90. 36; Total|592. 36', '592.36', '90.36'],
    ['two joined amounts', 'TOTAL|72.00472.00', '472.00', '72.00'],
    ['decimal commas', 'Base imponible|1.000,00; IVA|160,00; Total|1.160,00', '1160.00', '160.00'],
    ['spaces between thousands', 'Total|1 234 567,89', '1234567.89', undefined],
    ['negative amounts', 'Subtotal|-200.00; ITBIS|-36.00; Total|(236.00)', '236.00', '36.00'],
    ['whole pesos', 'Subtotal|5,000; ITBIS|900; Total|5,900', '5900.00', '900.00'],
    ['whole pesos without commas', 'Subtotal|15000; ITBIS|2700; Total|17700', '17700.00', '2700.00'],
    ['ITBIS included in a discounted total', 'Total bruto|1,200.00; Descuento|95.00; Total neto|1,105.00; ITBIS incluido|38.14', '1105.00', '38.14'],
    ['rates for labels', 'Neto|2,500.00; 18%|450.00; 10%|250.00; Total|3,200.00; Propina adicional|300.00; Total pagado|3,500.00', '3200.00', '450.00'],
    ['a quantity among the labels above', 'Cant.|Total bruto|ITBIS|Total neto; 15.00|8,500.00|930.00|9,430.00', '9430.00', '930.00'],
    ['unlabeled cash and change', 'Monto|274.60; xq|500.00; vv|225.40', '274.60', undefined],
    ['two rates with their bases', 'Pan|200.00; Total|1,016.00; ITBIS 16% de 500.00|80.00; ITBIS 18% de 200.00|36.00', '1016.00', '116.00'],
    ['a rate and no ITBIS', 'Subtotal|8,000.00; ITBIS 18; Total|8,000.00', '8000.00', undefined],
    ['a zero in a column of another kind', 'Prueba|Precio|Cobertura|Diferencia; Totales|900.00|0.00|900.00', '900.00', undefined],
    ['an opening balance and no subtotal', 'Saldo inicial|700.00; Total|900.00; Total a pagar|1,600.00', '900.00', undefined],
    ['an unlabeled sum', 'Viaje|950.00; Carga|625.00; |1,575.00', '1575.00', undefined],
    ['quantities only', 'Bloques|500.00; Arena|12.00; Total unidades|512.00; Recibido conforme', undefined, undefined],
    ['an apostrophe between thousands', "Total|1'180.00", '1180.00', undefined],
    ['a point that the total lost', 'Subtotal|25.00; Total|$2500', '25.00', undefined],
    ['no totals', 'DESCRIPCION|PRECIO|TOTAL; Cemento|450.00|900.00; Arena|80.00|80.00; Balance pendiente|0.00', undefined, undefined],
  ])('reads an invoice with %s', (_, table, total, itbis) => {
    const findings = readAmounts(table);
    expect([findings.total?.value, findings.itbis?.value]).toEqual([total, itbis]);
  });

  it.each([-1, -0.5, 0.5, 1])(
    'pairs values that are printed %d lines off their labels',
    (valueOffset) => {
      const table = 'Subtotal|2,450.00; Descuento|0.00; ITBIS|441.00; Total|2,891.00';
      expect(getValues(readAmounts(table, { valueOffset }))).toEqual({
        subtotal: '2450.00',
        itbis: '441.00',
        total: '2891.00',
      });
    },
  );

  it.each([-0.7, 0.7])('shifts the whole column by %d lines where no rate fits', (valueOffset) => {
    const table =
      'Bruto|1,324.23; Descuento|132.42; ITBIS|41.19; Neto a pagar|1,233.00; Recibido|1,300.00; Devolver|67.00';
    expect(getValues(readAmounts(table, { valueOffset }))).toMatchObject({
      itbis: '41.19',
      total: '1233.00',
    });
  });
});

describe('other charges', () => {
  // prettier-ignore
  it.each([
    ['the legal tip', 'Subtotal|800.00; 10% Ley|80.00; ITBIS|144.00; Total|1,024.00', { subtotal: '800.00', tip: '80.00', itbis: '144.00', total: '1024.00' }],
    ['a tip after a gross subtotal', 'SUBTOTAL|144.00|944.00; % LEY|80.00; TOTAL|144.00|1,024.00', { subtotal: '800.00', tip: '80.00', itbis: '144.00', total: '1024.00' }],
    ['no tip when it is outside the total', 'Subtotal|800.00; ITBIS|144.00; Total|944.00; Propina|100.00', { subtotal: '800.00', itbis: '144.00', total: '944.00' }],
    ['telecom taxes', 'Subtotal|1,000.00; ITBIS 18%|180.00; CDT 2%|20.00; ISC 10%|100.00; Total|1,300.00', { subtotal: '1000.00', itbis: '180.00', otherTaxes: '20.00', isc: '100.00', total: '1300.00' }],
    ['the ISC of an insurer', 'Prima neta|5,000.00; Impuesto selectivo|800.00; Total|5,800.00', { subtotal: '5000.00', isc: '800.00', total: '5800.00' }],
    ['the printed subtotal of a rounded total', 'Subtotal|410.50; ITBIS|73.89; Total|484.00', { subtotal: '410.50', itbis: '73.89', total: '484.00' }],
    ['taxed and exempt parts', 'Gravado|600.00; Exento|250.00; ITBIS|108.00; Total|958.00', { subtotal: '850.00', itbis: '108.00', total: '958.00' }],
  ])('reads %s', (_, table, expected) => {
    expect(getValues(readAmounts(table))).toEqual(expected);
  });
});

describe('confidence', () => {
  it('restores a lost decimal point that the sum confirms', () => {
    expect(readAmounts('Subtotal|700.00; ITBIS|126.00; Total|82600').total.value).toBe('826.00');
  });

  it('flags a zero ITBIS that leaves the total unexplained', () => {
    const { itbis } = readAmounts('Subtotal|700.00; ITBIS|0.00; Total|813.45');
    expect(itbis.confidence).toBeLessThan(CONFIDENCE.trusted);
  });

  it('trusts an uncertain digit that the sum confirms', () => {
    const { total } = readAmounts('Subtotal|700.00; ITBIS|126.00; Total|8{2}6.00');
    expect(total.confidence).toBeGreaterThanOrEqual(CONFIDENCE.trusted);
  });

  // prettier-ignore
  it.each([
    ['has an uncertain digit that nothing confirms', 'Total|8{2}6.00', '826.00'],
    ['was corrected by the sum', 'Subtotal|700.00; ITBIS|126.00; Total|{6}26.00', '826.00'],
    ['may have lost its point twice', 'Subtotal|$2500; Total|$2500', '2500.00'],
    ['is cut off but follows from its parts', 'Subtotal|700.00; ITBIS|126.00', '826.00'],
    ['contradicts the subtotal', 'Subtotal|700.00; ITBIS|50.00; Total|1,934.25', '1934.25'],
  ])('flags a total that %s', (_, table, expected) => {
    const { total } = readAmounts(table);
    expect(total.value).toBe(expected);
    expect(total.confidence).toBeLessThan(CONFIDENCE.trusted);
  });
});

describe('any consistent block of totals', () => {
  const money = fc.integer({ min: 1000, max: 90_000_000 }).map(convertToMoney);
  const invoices = fc.record({
    taxed: money,
    exempt: fc.option(money, { nil: '0.00', freq: 2 }),
    discountRate: fc.constantFrom('0', '0.05', '0.1'),
    tipRate: fc.constantFrom('0', '0.1'),
    change: money,
    subtotalLabel: fc.constantFrom('Subtotal', 'SUB-TOTAL:', 'Total bruto'),
    itbisLabel: fc.constantFrom('ITBIS', 'I.T.B.I.S.', 'Total ITBIS', 'Itbis 18%', 'Impuestos'),
    totalLabel: fc.constantFrom('TOTAL', 'Total a pagar', 'Total RD$', 'Monto total', 'Neto'),
    tilt: fc.integer({ min: -12, max: 12 }),
  });

  it('gives back its total and ITBIS', () => {
    fc.assert(
      fc.property(invoices, (invoice) => {
        const discount = multiplyMoney(invoice.taxed, invoice.discountRate);
        const subtotal = sumMoney([invoice.taxed, invoice.exempt]);
        const net = subtractMoney(subtotal, discount);
        const itbis = multiplyMoney(subtractMoney(invoice.taxed, discount), '0.18');
        const tip = multiplyMoney(net, invoice.tipRate);
        const total = sumMoney([net, itbis, tip]);
        const table = [
          [invoice.subtotalLabel, subtotal],
          ['Descuento', discount],
          [invoice.itbisLabel, itbis],
          ['Propina', tip],
          [invoice.totalLabel, total],
          ['Efectivo', sumMoney([total, invoice.change])],
          ['Devuelta', invoice.change],
        ].map(([label, amount]) => `${label}|${formatAmount(amount)}`);

        const findings = readAmounts(table.join(';'), { tilt: invoice.tilt });
        expect(getValues(findings)).toMatchObject({ subtotal: net, itbis, total });
      }),
    );
  });
});
