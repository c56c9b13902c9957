import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run, type RunnerOptions, type TaskList, type WorkerEvents } from 'graphile-worker';
import type { AppContext } from './context.ts';
import { createJobPool } from './db/connection.ts';
import { FEATURES } from './features.ts';

/** Each runner holds one more connection to listen for new jobs. */
const SHARED_CONNECTION_COUNT = 2;
const RESTART_DELAY_MS = 1000;
/** A task must finish within this time, or be safe to run twice at once. */
const JOB_LOCK_TIMEOUT_SECONDS = 40;
const UNLOCK_INTERVAL_MS = 5000;

/** Runs every feature's sweeps. One that fails does not stop the others. */
export async function runSweeps(context: AppContext): Promise<void> {
  const errors: unknown[] = [];
  for (const sweep of FEATURES.flatMap((feature) => feature.sweeps ?? [])) {
    try {
      await sweep(context);
    } catch (error) {
      context.logger.error({ err: error, sweep: sweep.name }, 'Sweep failed');
      errors.push(error);
    }
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} sweeps failed`);
}

export function createTaskList(context: AppContext): TaskList {
  const taskList: TaskList = { run_sweeps: () => runSweeps(context) };
  for (const feature of FEATURES) {
    for (const [name, task] of Object.entries(feature.tasks ?? {})) {
      taskList[name] = (payload) => task(context, payload);
    }
  }
  return taskList;
}

/** Frees the jobs of a process that died. graphile-worker itself would wait four hours. */
export async function unlockAbandonedJobs({ pool }: AppContext): Promise<void> {
  await pool.query(
    `select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
     from graphile_worker.jobs
     where locked_at < now() - make_interval(secs => $1)
     having count(*) > 0`,
    [JOB_LOCK_TIMEOUT_SECONDS],
  );
}

/** Bulk work has runners of its own, so that it never occupies the slots of a message or booking. */
function listRunnerOptions(context: AppContext): RunnerOptions[] {
  const { run_sweeps, announce_postings, send_posting_summaries, send_bulk_pushes, ...otherTasks } =
    createTaskList(context);
  return [
    { taskList: otherTasks, concurrency: 6, parsedCronItems: [] },
    { taskList: { send_bulk_pushes }, concurrency: 3, parsedCronItems: [] },
    {
      taskList: { run_sweeps, announce_postings, send_posting_summaries },
      concurrency: 2,
      crontab: '* * * * * run_sweeps ?max=2&priority=-1',
    },
  ];
}

/** Runs one runner until `signal` aborts or the runner loses its database connection. */
async function runUntilInterrupted(
  { logger }: AppContext,
  options: RunnerOptions,
  signal: AbortSignal,
): Promise<void> {
  const events: WorkerEvents = new EventEmitter();
  events.on('job:error', ({ job, error }) => {
    logger.error({ err: error, task: job.task_identifier, attempts: job.attempts }, 'Job failed');
  });
  // A runner whose first fetch fails caches that failure, so a failed fetch ends the runner.
  const interruption = Promise.allSettled([once(events, 'worker:getJob:error', { signal })]);
  // After repeated failures to record results, the runner stops working but its promises never
  // settle: graphile-worker 0.17 miscounts its pending batches.
  const recordingFailure = once(events, 'pool:fatalError');
  const runner = await run({
    ...options,
    events,
    noHandleSignals: true,
    // graphile-worker's own log lines quote error messages, which can hold personal data.
    logger: new Logger(() => () => {}),
    // With batching, a failure to record a job's result stops the runner. Without it, the failure
    // is an unhandled rejection that ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  await Promise.race([runner.promise, interruption, recordingFailure]);
  // `stop` rejects if the runner has already stopped itself.
  await Promise.race([Promise.allSettled([runner.stop(), runner.promise]), recordingFailure]);
}

async function superviseRunner(
  context: AppContext,
  options: RunnerOptions,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await runUntilInterrupted(context, options, signal).catch((error: unknown) =>
      context.logger.error({ err: error }, 'Job runner failed'),
    );
    if (signal.aborted) return;
    context.logger.warn({ delayMs: RESTART_DELAY_MS }, 'Restarting a job runner');
    await sleep(RESTART_DELAY_MS);
  }
}

export async function startJobRunner(context: AppContext): Promise<{ stop(): Promise<void> }> {
  const { settings, logger } = context;
  await unlockAbandonedJobs(context);
  const unlockTimer = setInterval(() => {
    unlockAbandonedJobs(context).catch((error: unknown) =>
      logger.warn({ err: error }, 'Unlocking abandoned jobs failed'),
    );
  }, UNLOCK_INTERVAL_MS);

  const runnerOptions = listRunnerOptions(context);
  const poolSize = runnerOptions.length + SHARED_CONNECTION_COUNT;
  const pgPool = createJobPool(settings.DATABASE_URL, poolSize, logger);
  const shutdown = new AbortController();
  const supervisors = runnerOptions.map((options) =>
    superviseRunner(context, { ...options, pgPool }, shutdown.signal),
  );
  return {
    async stop() {
      clearInterval(unlockTimer);
      shutdown.abort();
      await Promise.all(supervisors);
      await pgPool.end();
    },
  };
}
