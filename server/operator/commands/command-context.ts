import type { AppContext } from '../../context.ts';
import type { Terminal } from '../terminal.ts';

export interface CommandContext {
  /** Connects on first use, so that help and argument errors need no settings or database. */
  getContext(): Promise<AppContext>;
  environment: NodeJS.ProcessEnv;
  terminal: Terminal;
}
