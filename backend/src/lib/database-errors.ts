import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const TRANSIENT_SQLSTATE_PREFIXES = [
  '08', // Connection exception
  '25006', // Read-only transaction, as on a primary that a failover demoted
  '25P03', // Idle-in-transaction timeout
  '28', // Credentials refused
  '3D000', // Database absent, as during a restore
  '40', // Transaction rollback
  '53', // Insufficient resources
  '55', // Connections not allowed, or lock timeout
  '57', // Operator intervention
  '58', // I/O error
];

export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
}

/** Whether the same request may succeed once the database is reachable again. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof ConnectionError) return true;
  if (!(error instanceof DrizzleQueryError)) return false;
  const { cause } = error;
  if (!(cause instanceof pg.DatabaseError)) return true;
  return TRANSIENT_SQLSTATE_PREFIXES.some((prefix) => cause.code?.startsWith(prefix));
}
