import { stopOnSignals } from '@inlay/server/server';
import { startDevServer } from './start.ts';

const server = await startDevServer();
stopOnSignals(server);
console.log(`Inlay dev server listening at ${server.url}`);
