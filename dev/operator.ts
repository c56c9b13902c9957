import { runOperatorProcess } from '@inlay/server/operator/program';
import { prepareDevContext } from './server/context.ts';
import { getDevEnvironment } from './server/settings.ts';

await runOperatorProcess(getDevEnvironment(), prepareDevContext);
