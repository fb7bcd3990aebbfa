import { buildApp } from './app.ts';
import type { Context, ServerDependencies } from './context.ts';
import { createDatabase } from './db/database.ts';
import { migrateDatabase } from './db/migrate.ts';
import { startJobs } from './jobs.ts';

export interface RunningServer {
  context: Context;
  /** Finishes the requests in flight, then closes the reader and the database pool. */
  close(): Promise<void>;
}

/** Migrates the database, listens and starts the scheduled jobs. */
export async function startServer(dependencies: ServerDependencies): Promise<RunningServer> {
  const { config, logger, reader } = dependencies;
  await migrateDatabase(config.databaseUrl);

  const database = createDatabase(config.databaseUrl, logger);
  const context = { ...dependencies, database };
  const app = await buildApp(context);
  await app.listen({ host: config.host, port: config.port });
  const stopJobs = startJobs(context);

  return {
    context,
    async close() {
      await Promise.all([app.close(), stopJobs()]);
      await Promise.all([reader.close(), database.$client.end()]);
    },
  };
}
