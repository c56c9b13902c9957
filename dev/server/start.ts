import { buildApp } from '@inlay/server/app';
import { startServer, type RunningServer } from '@inlay/server/server';
import { loadSampleData } from '../sample-data/index.ts';
import { subscribeToHeldTime } from './clock.ts';
import { prepareDevContext } from './context.ts';
import { addDevControls } from './controls.ts';

export async function startDevServer(): Promise<RunningServer> {
  const context = await prepareDevContext();
  if (process.env.SEED !== '0') await loadSampleData(context);
  await subscribeToHeldTime(context.settings.DATABASE_URL, context.clock);
  const app = await buildApp(context);
  addDevControls(app, context);
  return startServer(app, context);
}
