import { expect, test } from 'vitest';
import { parseAmountCell } from './amounts.ts';
import { parseCurrency, parseExpenseType, parsePaymentMethod } from './codes.ts';
import { detectDateOrder, parseDateCell } from './dates.ts';

test.each([
  [180.00499999999997, '180.01'],
  [1180.5, '1180.50'],
  [1.005, '1.01'],
  [1e14, null],
  ['222.2208', '222.22'],
  ["1'180.50", '1180.50'],
  ['RD$ -', '0.00'],
  ['1.250050E+04', '12500.50'],
  ['1.25E+04', null],
  ['#REF!', null],
  ['1,18,0.00', null],
  ['99999999999999', null],
])('parses the amount %j as %j', (cell, expected) => {
  expect(parseAmountCell(cell).values['.']).toBe(expected);
});

test.each([
  [46371, '2026-12-15'],
  [20261215, '2026-12-15'],
  ['20122026', '2026-12-20'],
  ['martes, 15 de diciembre de 2026', '2026-12-15'],
  ['Dec 15, 2026', '2026-12-15'],
  ['2026-12-15T00:00:00.000Z', '2026-12-15'],
  ['2027-01-01T02:00:00Z', '2026-12-31'],
  ['31/11/2026', null],
  [202612, null],
])('parses the date %j as %j', (cell, expected) => {
  expect(parseDateCell(cell).dayFirst).toBe(expected);
});

test.each([
  [['03/11/2026', '15/11/2026'], 'dayFirst'],
  [['11/03/2026', '11/15/2026'], 'monthFirst'],
  [['03/12/2026', '04/12/2026'], 'dayFirst'],
  [['12/03/2026', '12/04/2026'], null],
  [['15/12/2026', '12/16/2026'], null],
])('detects in %j, for December, the order %j', (cells, expected) => {
  expect(detectDateOrder(cells.map(parseDateCell), '202612')).toBe(expected);
});

test.each([
  ['3', '03'],
  ['TARJETA DE CRÉDITO', '03'],
  ['Crédito 30 días', '04'],
  ['7 días', '04'],
  ['Nota de crédito', '06'],
  ['Efectivo y tarjeta', '07'],
  ['Bank transfer', '02'],
  ['08', null],
  ['Puntos', null],
])('parses the payment method %j as %j', (text, expected) => {
  expect(parsePaymentMethod(text)).toBe(expected);
});

test.each([
  ['09 -COMPRAS Y GASTOS QUE FORMARAN PARTE DEL COSTO DE VENTA', '09'],
  ['GASTOS DE SEGUROS', '11'],
  ['Varios', null],
])('parses the expense type %j as %j', (text, expected) => {
  expect(parseExpenseType(text)).toBe(expected);
});

test.each([
  ['DOP.', 'DOP'],
  ['R.D.$', 'DOP'],
  ['U.S.D.', 'USD'],
  ['Dólares', 'USD'],
  ['$', null],
])('parses the currency %j as %j', (text, expected) => {
  expect(parseCurrency(text)).toBe(expected);
});
