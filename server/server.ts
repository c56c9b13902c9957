import type { FastifyInstance } from 'fastify';
import type { AppContext } from './context.ts';
import { startJobRunner } from './jobs.ts';

export interface RunningServer {
  url: string;
  /** Finishes the requests and jobs in progress, then closes every database connection. */
  stop(): Promise<void>;
}

export async function startServer(
  app: FastifyInstance,
  context: AppContext,
): Promise<RunningServer> {
  const url = await app.listen({ host: context.settings.HOST, port: context.settings.PORT });
  const jobRunner = await startJobRunner(context);
  return {
    url,
    async stop() {
      await app.close();
      await jobRunner.stop();
      await context.pool.end();
    },
  };
}

export function stopOnSignals(server: Pick<RunningServer, 'stop'>): void {
  let stopPromise: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      stopPromise ??= server.stop().then(() => process.exit(0));
    });
  }
}
