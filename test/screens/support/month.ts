import { COLLECTIONS, ZERO_PAYMENT_SPLIT, type PlanId } from '@cuadre/core';
import type { TestAccount } from '../../api/support/api-client.ts';
import { RECORD_EXAMPLES } from '../../api/support/records.ts';
import { createLongNamedAccount } from './accounts.ts';
import { test as base, expect } from './fixtures.ts';

export { expect };

export const SYNC_REQUEST = '**/changes*';
/** The only script that the app requests after it has started. */
export const SPREADSHEETS_CHUNK = '**/_expo/**/*.js';

export const LARGE_CONSUMER_TOTAL = {
  invoiceCount: 48_210,
  amount: '98765432.10',
  itbis: '17777777.78',
  payments: { ...ZERO_PAYMENT_SPLIT, cash: '16543209.88', transfer: '100000000.00' },
};

export function createImportedTotal(first: string, last: string) {
  return { ...LARGE_CONSUMER_TOTAL, source: 'import', ncfRanges: [{ first, last }] };
}

/** Each item overrides the fields of a valid record of December 2026. */
type MonthRecords = Partial<
  Record<'receipts' | 'voidedNcfs' | 'consumerTotals' | 'exportJobs' | 'businesses', object[]>
>;

type MonthOptions = MonthRecords & { plan?: PlanId; sells?: string };

export async function seedRecords({ client, businessId }: TestAccount, records: MonthRecords) {
  for (const [name, overridesList] of Object.entries(records)) {
    for (const overrides of overridesList) {
      const input = { ...RECORD_EXAMPLES[name].buildInput(businessId), ...overrides };
      const response = await client.post(COLLECTIONS[name].path, input);
      expect(response.status, JSON.stringify(response.body)).toBe(201);
    }
  }
}

export const test = base.extend<{
  /** Opens `path` in the project's language, for a business with a long name and these records. */
  openMonth: (path: string, options?: MonthOptions) => Promise<TestAccount>;
}>({
  openMonth: ({ server, openApp }, use) =>
    use(async (path, { plan = 'business', sells = 'both', ...records } = {}) => {
      const account = await createLongNamedAccount(server, plan);
      await account.client.put(`/businesses/${account.businessId}`, { sells });
      await seedRecords(account, records);
      await openApp(account, path);
      return account;
    }),
});
