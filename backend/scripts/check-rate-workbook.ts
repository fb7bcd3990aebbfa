// Compares the rates that the server parses from the dollar workbook with a CSV of expected values.
import { readFile } from 'node:fs/promises';
import { roundRate } from '@cuadre/core';
import {
  DOLLAR_WORKBOOK,
  parseRateWorkbook,
} from '../src/integrations/central-bank/parse-workbook.ts';

const [workbookPath, csvPath] = process.argv.slice(2);
if (!workbookPath || !csvPath) {
  console.error('Usage: check-rate-workbook.ts WORKBOOK.xlsx EXPECTED.csv (date,compra,venta)');
  process.exit(2);
}

const rates = await parseRateWorkbook(await readFile(workbookPath), DOLLAR_WORKBOOK);
const ratesByDate = new Map(rates.map(({ date, rate }) => [date, rate]));
const expectedLines = (await readFile(csvPath, 'utf8')).trim().split(/\r?\n/).slice(1);

const mismatches = expectedLines.flatMap((line) => {
  const [date = '', , sellingRate = ''] = line.split(',');
  const actualRate = ratesByDate.get(date);
  return actualRate === roundRate(sellingRate)
    ? []
    : [`${date}: expected ${sellingRate}, parsed ${actualRate}`];
});

for (const mismatch of mismatches) console.error(mismatch);
const matchCount = expectedLines.length - mismatches.length;
console.log(
  `Parsed ${rates.length} days; ${matchCount} of ${expectedLines.length} expected rates match.`,
);
process.exitCode = mismatches.length === 0 ? 0 : 1;
