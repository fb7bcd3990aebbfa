import { getToday, roundRate, type Day, type ExchangeRate } from '@cuadre/core';
import { and, desc, eq, lte, sql } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { exchangeRates } from '../db/schema/exchange-rates.ts';
import type { RateSource } from '../integrations/rate-source.ts';
import { ApiError } from '../lib/api-error.ts';

/** Returns the rate of `date` or, when that day has none, of the latest earlier day. */
export async function getExchangeRate(
  context: Context,
  base: string,
  date: Day,
): Promise<ExchangeRate> {
  const [row] = await context.database
    .select()
    .from(exchangeRates)
    .where(and(eq(exchangeRates.base, base), lte(exchangeRates.date, date)))
    .orderBy(desc(exchangeRates.date))
    .limit(1);
  if (!row) throw new ApiError('not_found', `No ${base} rate exists on or before ${date}`);
  return {
    ...row,
    quote: 'DOP',
    rate: roundRate(row.rate),
    fetchedAt: row.fetchedAt.toISOString(),
  };
}

/** Adds new rates and applies corrections in one statement. It deletes nothing. */
export async function importRateSource(context: Context, source: RateSource): Promise<void> {
  const now = context.getNow();
  const rates = await source.fetchRates(getToday(now));
  await context.database
    .insert(exchangeRates)
    .select(
      sql`select base, date, rate, ${now.toISOString()}::timestamptz
          from json_to_recordset(${JSON.stringify(rates)}) as (base text, date date, rate numeric)`,
    )
    .onConflictDoUpdate({
      target: [exchangeRates.base, exchangeRates.date],
      set: { rate: sql`excluded.rate`, fetchedAt: now },
      setWhere: sql`${exchangeRates.rate} <> excluded.rate`,
    });
}

/** Imports every source, unless another server copy is doing so. */
export async function importExchangeRates(context: Context): Promise<void> {
  if (context.rateSources.length === 0) return;
  const lockClient = await context.database.$client.connect();
  try {
    const { rows } = await lockClient.query<{ isAcquired: boolean }>(
      `select pg_try_advisory_lock(hashtext('cuadre.rates')) as "isAcquired"`,
    );
    if (!rows[0]?.isAcquired) return;
    for (const source of context.rateSources) {
      await importRateSource(context, source).catch((error: unknown) => {
        context.logger.error({ err: error, source: source.name }, 'Rate import failed');
        context.crashReporter?.reportError(error);
      });
    }
    await lockClient.query('select pg_advisory_unlock_all()');
  } finally {
    // Destroyed, so that no connection that may hold the lock returns to the pool.
    lockClient.release(true);
  }
}
