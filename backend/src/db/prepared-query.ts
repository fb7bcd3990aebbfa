import { randomUUID } from 'node:crypto';
import type { Executor } from './database.ts';

/** The value of each `sql.placeholder` in a query, by name. */
export type PlaceholderValues = Record<string, unknown>;

interface PreparedQuery<Result> {
  execute(values: PlaceholderValues): Promise<Result>;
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
