import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

export interface ZenginEntry {
  code: string;
  name: string;
  kana: string;
  roma: string;
}

type ZenginBanks = Record<string, ZenginEntry & { branches: Record<string, ZenginEntry> }>;

/**
 * zengin-code is 5 MB of JavaScript. Importing it would block the event loop and leave about 70 MB
 * of the parser's memory in this process, so a short-lived child process converts it to JSON.
 */
async function readBanks(): Promise<ZenginBanks> {
  const modulePath = createRequire(import.meta.url).resolve('zengin-code');
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--print', 'JSON.stringify(require(process.argv[1]))', modulePath],
    // A module preloaded through NODE_OPTIONS could write to stdout.
    { env: { ...process.env, NODE_OPTIONS: '' }, maxBuffer: Infinity },
  );
  return JSON.parse(stdout) as ZenginBanks;
}

let banksPromise: Promise<ZenginBanks> | undefined;

/** Returns every bank by its code. The first call loads the data, and a failed load is retried. */
export function loadBanks(): Promise<ZenginBanks> {
  banksPromise ??= readBanks().catch((error: unknown) => {
    banksPromise = undefined;
    throw error;
  });
  return banksPromise;
}
