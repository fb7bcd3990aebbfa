import { schedule } from 'node-cron';
import type { Context } from './context.ts';
import { importExchangeRates } from './services/exchange-rates.ts';
import { deleteExpiredRows } from './services/expired-rows.ts';
import { refreshSubscriptions } from './services/subscriptions/refresh-subscriptions.ts';

/** Every server copy runs every job, so a job must be safe to run concurrently with itself. */
interface Job {
  name: string;
  /** In Santo Domingo's time. */
  cronExpression: string;
  run(context: Context): Promise<void>;
}

const JOBS: Job[] = [
  { name: 'deleteExpiredRows', cronExpression: '* * * * *', run: deleteExpiredRows },
  { name: 'refreshSubscriptions', cronExpression: '* * * * *', run: refreshSubscriptions },
  // The Banco Central publishes by about 18:30. The morning run covers a late publication.
  { name: 'importExchangeRates', cronExpression: '0 7,19 * * *', run: importExchangeRates },
];

/** Runs each job now and on its schedule. Returns a function that stops them and awaits their runs. */
export function startJobs(context: Context): () => Promise<void> {
  const activeRuns = new Map<Job, Promise<void>>();

  function startRun(job: Job): void {
    if (activeRuns.has(job)) return;
    const activeRun = job
      .run(context)
      .catch((error: unknown) => {
        context.logger.error({ err: error, job: job.name }, 'Job failed');
        context.crashReporter?.reportError(error);
      })
      .finally(() => activeRuns.delete(job));
    activeRuns.set(job, activeRun);
  }

  JOBS.forEach(startRun);
  const tasks = JOBS.map((job) =>
    schedule(job.cronExpression, () => startRun(job), { timezone: 'America/Santo_Domingo' }),
  );
  return async () => {
    await Promise.all(tasks.map((task) => task.destroy()));
    await Promise.all(activeRuns.values());
  };
}
