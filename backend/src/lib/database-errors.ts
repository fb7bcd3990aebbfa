import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Connection exception, transaction rollback, insufficient resources, operator intervention. */
const TRANSIENT_SQLSTATE = /^(08|25P03|40|53|57)/;

export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
}

/** Whether the same request may succeed once the database is reachable again. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof ConnectionError) return true;
  if (!(error instanceof DrizzleQueryError)) return false;
  const { cause } = error;
  return cause instanceof pg.DatabaseError ? TRANSIENT_SQLSTATE.test(cause.code ?? '') : true;
}
