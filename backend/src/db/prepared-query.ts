import { randomUUID } from 'node:crypto';
import { sql, type SQL } from 'drizzle-orm';
import type { Executor } from './database.ts';

/** The value of each `sql.placeholder` in a query, by name. */
export type PlaceholderValues = Record<string, unknown>;

interface PreparedQuery<Result> {
  execute(values: PlaceholderValues): Promise<Result>;
}

/**
 * Returns the values of a prepared INSERT or UPDATE: for each column, a placeholder of its name.
 * The driver encodes them, because Drizzle's own encoder for a timestamp placeholder throws on null.
 */
export function createColumnPlaceholders<Name extends string>(
  columnNames: Name[],
): Record<Name, SQL> {
  const entries = columnNames.map((name) => [name, sql`${sql.placeholder(name)}`]);
  return Object.fromEntries(entries) as Record<Name, SQL>;
}

/** For a query that most requests run: Drizzle builds it, and PostgreSQL parses it, only once. */
export function definePreparedQuery<Result>(
  buildQuery: (executor: Executor) => { prepare(name: string): PreparedQuery<Result> },
): (executor: Executor, values: PlaceholderValues) => Promise<Result> {
  const statementName = randomUUID();
  const queriesByExecutor = new WeakMap<Executor, PreparedQuery<Result>>();
  return (executor, values) => {
    const query = queriesByExecutor.get(executor) ?? buildQuery(executor).prepare(statementName);
    queriesByExecutor.set(executor, query);
    return query.execute(values);
  };
}
