import { randomUUID } from 'node:crypto';
import { COLLECTION_NAMES, COLLECTIONS, ZERO_PAYMENT_SPLIT } from '@cuadre/core';
import {
  buildBusinessInput,
  buildReceiptInput,
  createAccount,
  type ApiServer,
} from './api-client.ts';

function buildPeriodRecord(businessId: string) {
  return { id: randomUUID(), businessId, period: '202612', createdAt: '2026-12-20T15:00:00Z' };
}

/** A valid POST body and a valid PUT body for each collection. */
export const RECORD_EXAMPLES = {
  businesses: {
    buildInput: () => buildBusinessInput({ isClient: true }),
    patch: { name: 'Colmado Las Palmas SRL' },
  },
  receipts: {
    buildInput: buildReceiptInput,
    patch: { counterpartyName: 'Papelería La Tinta SRL' },
  },
  voidedNcfs: {
    buildInput: (businessId: string) => ({
      ...buildPeriodRecord(businessId),
      ncf: 'B0100000099',
      issueDate: '2026-12-03',
      reason: '02',
    }),
    patch: { reason: '04' },
  },
  consumerTotals: {
    buildInput: (businessId: string) => ({
      ...buildPeriodRecord(businessId),
      source: 'typed',
      invoiceCount: 40,
      amount: '10000.00',
      itbis: '1800.00',
      isc: '0.00',
      otherTaxes: '0.00',
      tip: '0.00',
      payments: { ...ZERO_PAYMENT_SPLIT, cash: '11800.00' },
      ncfRanges: [],
    }),
    patch: { invoiceCount: 41 },
  },
  exportJobs: {
    buildInput: (businessId: string) => ({
      ...buildPeriodRecord(businessId),
      form: '606',
      recordCount: 0,
      filePath: 'DGII_F_606_130999996_202612.TXT',
      layoutVersion: '1',
      // Twenty of these fill a page.
      content: '0'.repeat(53_000),
      filedAt: null,
    }),
    patch: { filedAt: '2027-01-05T12:00:00.000Z' },
  },
};

/** Creates an accountant with one record in each collection. `records` holds the POST bodies. */
export async function createAccountWithRecords(server: ApiServer) {
  const account = await createAccount(server, 'accountant');
  const records: Record<string, { id: string }> = {};
  for (const name of COLLECTION_NAMES) {
    records[name] = RECORD_EXAMPLES[name].buildInput(account.businessId);
    await account.client.post(COLLECTIONS[name].path, records[name]);
  }
  return { ...account, records };
}
