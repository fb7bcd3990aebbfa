import { describe, expect, it } from 'vitest';
import { checkFile } from './check-file.ts';

const VALID_ROWS = {
  606: '130999015|1|02|B0100000042||20261210||500.00|0.00|500.00|90.00|0.00|0.00|0.00|90.00|0.00||0.00|0.00|0.00|0.00|0.00|02',
  607: '130999015|1|B0100000042||01|20261210||500.00|90.00|0.00||0.00||0.00|0.00|0.00|590.00|0.00|0.00|0.00|0.00|0.00|0.00',
  608: 'B0100000042|20261210|05',
  609: 'NORTHWIND LLC|2|98765|840|2|21|0|A42|20261210|500.00||500.00|0.00',
};

function checkChangedRow(form, valueByFieldNumber) {
  const values = VALID_ROWS[form]
    .split('|')
    .map((value, index) => valueByFieldNumber[index + 1] ?? value);
  return checkFile(Buffer.from(`${form}|130999996|202612|1\r\n${values.join('|')}`), '202612');
}

describe('checkFile', () => {
  it.each(Object.keys(VALID_ROWS))('accepts a valid %s', (form) => {
    expect(checkChangedRow(form, {})).toEqual([]);
  });

  it.each([
    ['606', 'id type does not fit the id', { 2: '2' }],
    ['606', 'field 4 is malformed', { 4: 'B01000042' }],
    ['606', 'field 6 is malformed', { 6: '20261131' }],
    ['606', '24 fields, expected 23', { 23: '02|' }],
    ['606', 'type 11 without a cédula', { 4: 'B1100000042' }],
    ['606', 'invoice date after the period', { 6: '20270102' }],
    ['606', 'payment date outside the period', { 7: '20270102' }],
    ['606', 'payment date before the invoice date', { 7: '20261209' }],
    ['606', 'total is not services plus goods', { 10: '500.01' }],
    ['606', 'ITBIS withheld above ITBIS billed', { 7: '20261210', 12: '90.01' }],
    ['606', 'ITBIS withheld without a payment date', { 12: '27.00' }],
    ['606', 'ITBIS must be withheld', { 6: '20261110', 7: '20261210' }],
    ['606', 'ITBIS claimed is not billed less cost', { 14: '90.00' }],
    ['606', 'ISR without a payment date', { 17: '02', 18: '75.00' }],
    ['607', 'payments do not add up to the total', { 17: '500.00' }],
    ['607', 'withholding and its date do not go together', { 12: '25.00' }],
    ['607', 'small consumer invoice', { 3: 'B0200000042' }],
    ['608', 'field 3 is malformed', { 3: '11' }],
    ['609', 'field 1 is malformed', { 1: 'PEÑA LLC' }],
    ['609', 'field 4 is malformed', { 4: 'US' }],
  ])('rejects a %s: %s', (form, failure, changes) => {
    expect(checkChangedRow(form, changes)).toEqual([`row 1: ${failure}`]);
  });

  it.each([
    ['header count differs from the row count', `608|130999996|202612|2\n${VALID_ROWS[608]}`],
    [
      'header period differs from the selected period',
      `608|130999996|202701|1\n${VALID_ROWS[608]}`,
    ],
    ['duplicate rows', `608|130999996|202612|2\n${VALID_ROWS[608]}\n${VALID_ROWS[608]}`],
    ['malformed header', `\uFEFF608|130999996|202612|1\n${VALID_ROWS[608]}`],
  ])('rejects a file: %s', (failure, content) => {
    expect(checkFile(Buffer.from(content), '202612')).toEqual([failure]);
  });
});
