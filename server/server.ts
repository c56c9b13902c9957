import type { FastifyInstance } from 'fastify';
import type { AppContext } from './context.ts';
import { startJobRunner } from './jobs.ts';

const DRAIN_POLL_INTERVAL_MS = 100;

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
      // A keep-alive connection that was busy at the close would otherwise stay open for 72 s.
      const timer = setInterval(() => app.server.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
      await app.close().finally(() => clearInterval(timer));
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
