import { readFileSync } from 'node:fs';
import { annexA, prepareFiling, prepareMonthFilings } from '@cuadre/core';
import { describe, expect, it } from 'vitest';
import { checkFile } from '../dgii-checker/check-file.ts';
import { INVENTED_MONTH } from './invented-month.ts';
import { MONTH, PERIOD } from './records.ts';

describe.each(['606', '607', '608', '609'])('the %s of the invented month', (form) => {
  const filing = prepareFiling({ ...MONTH, ...INVENTED_MONTH, form });
  const expectedBytes = readFileSync(new URL(`expected/${filing.fileName}`, import.meta.url));

  it('equals the stored file', () => {
    expect(filing.content).toBe(expectedBytes.toString('latin1'));
  });

  it('is the same when it is prepared with the other forms', () => {
    expect(prepareMonthFilings({ ...MONTH, ...INVENTED_MONTH })).toContainEqual(filing);
  });

  it('passes the checker', () => {
    expect(checkFile(expectedBytes, PERIOD)).toEqual([]);
  });
});

it('computes Annex A for the invented month', () => {
  expect(annexA({ ...MONTH, ...INVENTED_MONTH }).boxes).toEqual({
    45: { goods: '0.00', services: '0.00', total: '0.00' },
    46: { goods: '0.00', services: '0.00', total: '0.00' },
    47: { goods: '900.00', services: '0.00', total: '900.00' },
    48: { goods: '900.00', services: '0.00', total: '900.00' },
    49: { goods: '109.93', services: '0.00', total: '109.93' },
    // 180 + 16.67 + 9
    50: { goods: '205.67', services: '0.00', total: '205.67' },
    // 180 + 33.33 - 36 + 1,800 + 360 + 72
    51: { goods: '0.00', services: '2409.33', total: '2409.33' },
    52: { goods: '315.60', services: '2409.33', total: '2724.93' },
    53: { goods: '0.00', services: '270.00', total: '270.00' },
  });
});
