import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { checkFile } from './check-file.ts';

// Compares the checker with DGII's pre-validator. The directory holds TXT files and a verdicts.csv
// whose first two columns are a file name and "accept" or "reject".
const [directory, selectedPeriod = '202609'] = process.argv.slice(2);
if (!directory) {
  console.error('Usage: npx tsx test/dgii-checker/compare-verdicts.ts DIRECTORY [PERIOD]');
  process.exit(2);
}

const verdictsText = readFileSync(join(directory, 'verdicts.csv'), 'utf8');
const results = [...verdictsText.matchAll(/^([^,\n]+),(accept|reject)\b/gm)].map(
  ([, file, expected]) => {
    const failures = checkFile(readFileSync(join(directory, file)), selectedPeriod);
    return {
      file,
      expected,
      actual: failures.length > 0 ? 'reject' : 'accept',
      reasons: failures.join('; '),
    };
  },
);
const agreementCount = results.filter(({ expected, actual }) => expected === actual).length;

console.table(results);
console.log(`${agreementCount} of ${results.length} verdicts agree`);
process.exitCode = results.length > 0 && agreementCount === results.length ? 0 : 1;
