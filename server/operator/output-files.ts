import { existsSync } from 'node:fs';
import { access, constants, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { OperatorError } from './context.ts';

/** `npm run` changes to the project's root, and passes the caller's directory as `INIT_CWD`. */
export function resolveOutputPath(environment: NodeJS.ProcessEnv, path: string): string {
  return resolve(environment.INIT_CWD ?? '', path);
}

/** Lets a command refuse a bad path before it changes anything. */
export async function assertCreatableFile(path: string): Promise<void> {
  if (existsSync(path)) throw new OperatorError(`${path} already exists; choose another --out`);
  await access(`${dirname(path)}/`, constants.W_OK).catch(() => {
    throw new OperatorError(`${dirname(path)} is not a writable directory`);
  });
}

/** Creates a file that only its owner can read. It never replaces an existing one. */
export async function createPrivateFile(path: string, content: Buffer | string): Promise<void> {
  await writeFile(path, content, { flag: 'wx', mode: 0o600 }).catch((error: Error) => {
    throw new OperatorError(`Cannot write ${path}: ${error.message}`);
  });
}
