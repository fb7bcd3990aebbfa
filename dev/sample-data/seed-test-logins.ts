import { randomUUID } from 'node:crypto';
import { createRecord, users, type Context } from '@cuadre/backend';
import {
  addDays,
  addMonths,
  businessInputSchema,
  createExportJobFields,
  getFirstDay,
  getPeriod,
  getToday,
  prepareFiling,
  receiptFormSchema,
  type Day,
  type ExportJob,
  type Period,
  type Receipt,
} from '@cuadre/core';
import { TEST_LOGINS, type SampleBusiness } from './companies.ts';
import { buildSampleReceipts } from './sample-receipts.ts';

/** This month and the previous one are still to be filed. */
const OPEN_MONTH_COUNT = 2;

function buildFiledExports(
  business: SampleBusiness & { id: string },
  receipts: Receipt[],
  period: Period,
  today: Day,
): ExportJob[] {
  const filedAt = `${addDays(getFirstDay(addMonths(period, 1)), 9)}T15:00:00.000Z`;
  return receiptFormSchema.options
    .map((form) => prepareFiling({ business, receipts, form, period, today }))
    .filter((filing) => filing.recordCount > 0)
    .map((filing) => createExportJobFields(filing, business.id))
    .map((fields) => ({ ...fields, id: randomUUID(), createdAt: filedAt, filedAt }));
}

async function seedBusiness(
  context: Context,
  userId: string,
  sampleBusiness: SampleBusiness,
  monthCount: number,
): Promise<void> {
  const today = getToday(context.getNow());
  const business = { ...sampleBusiness, id: randomUUID(), defaultPeriod: getPeriod(today) };
  const businessInput = businessInputSchema.parse(business);
  await createRecord(context, { userId, name: 'businesses', id: business.id }, businessInput);

  for (let monthsAgo = 0; monthsAgo < monthCount; monthsAgo += 1) {
    const period = addMonths(getPeriod(today), -monthsAgo);
    const receipts = buildSampleReceipts(business, period, today);
    for (const receipt of receipts) {
      // Backdating the clock charges each receipt to the quota of its own month.
      const backdatedContext = { ...context, getNow: () => new Date(receipt.createdAt) };
      await createRecord(backdatedContext, { userId, name: 'receipts', id: receipt.id }, receipt);
    }
    if (monthsAgo < OPEN_MONTH_COUNT) continue;
    for (const job of buildFiledExports(business, receipts, period, today)) {
      await createRecord(context, { userId, name: 'exportJobs', id: job.id }, job);
    }
  }
}

/** Creates each test login that does not exist, with its sample data. */
export async function seedTestLogins(context: Context): Promise<void> {
  for (const { email, plan, businesses, monthCount } of TEST_LOGINS) {
    const [newUser] = await context.database
      .insert(users)
      .values({ email, plan })
      .onConflictDoNothing()
      .returning();
    if (!newUser) continue;
    for (const business of businesses)
      await seedBusiness(context, newUser.id, business, monthCount);
  }
}
