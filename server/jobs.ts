import { Logger, run, type TaskList } from 'graphile-worker';
import type { AppContext } from './context.ts';
import { createJobPool } from './db/connection.ts';
import { FEATURES } from './features.ts';

const JOB_CONCURRENCY = 3;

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

export async function startJobRunner(context: AppContext): Promise<{ stop(): Promise<void> }> {
  const { settings, logger } = context;
  const jobPool = createJobPool(settings.DATABASE_URL, JOB_CONCURRENCY, logger);
  const runner = await run({
    pgPool: jobPool,
    concurrency: JOB_CONCURRENCY,
    taskList: createTaskList(context),
    crontab: '* * * * * run_sweeps ?max=1',
    noHandleSignals: true,
    // graphile-worker's own log lines quote error messages, which can hold personal data.
    logger: new Logger(() => () => {}),
  });
  runner.events.on('job:error', ({ job, error }) => {
    logger.error({ err: error, task: job.task_identifier, attempts: job.attempts }, 'Job failed');
  });
  return {
    async stop() {
      await runner.stop();
      await jobPool.end();
    },
  };
}
