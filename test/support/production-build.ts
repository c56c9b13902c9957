import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { findBankBusinessDay } from '@inlay/core/rules/bank-accounts';
import { addDaysToDate, getJapanDate } from '@inlay/core/rules/time';

const SERVER_DIRECTORY = fileURLToPath(new URL('../../server', import.meta.url));

/** Runs `npm run build` into a directory of its own. The caller ends with `dispose`. */
export function createProductionBuild() {
  const directory = join(SERVER_DIRECTORY, 'dist', `test-${randomBytes(6).toString('hex')}`);
  execFileSync('npm', ['run', 'build', '--', directory], { cwd: SERVER_DIRECTORY, stdio: 'pipe' });
  const baseEnvironment = {
    PORT: '0',
    SECRET_KEY: randomBytes(32).toString('hex'),
    BANK_DATA_KEY: randomBytes(32).toString('hex'),
    GATEWAY_MODULE: fileURLToPath(new URL('file-gateways.js', import.meta.url)),
    OUTBOX_FILE: join(directory, 'outbox.jsonl'),
    REMITTER_CODE: '0000000042',
    REMITTER_NAME: 'カ)テスト',
    REMITTER_BANK_CODE: '0001',
    REMITTER_BRANCH_CODE: '001',
    REMITTER_ACCOUNT_NUMBER: '42',
    ...Object.fromEntries(
      Object.entries(process.env).filter(([name]) => /^(PG|USER$|HOME$)/.test(name)),
    ),
  };
  writeFileSync(baseEnvironment.OUTBOX_FILE, '');
  const processes = [];

  function startProcess(fileName, environment, args = []) {
    const child = spawn(process.execPath, [join(directory, fileName), ...args], {
      cwd: directory,
      env: { ...baseEnvironment, ...environment },
    });
    const running = { child, output: '' };
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => (running.output += text));
    }
    running.result = once(child, 'close').then(([exitCode]) => ({
      exitCode,
      output: running.output,
    }));
    processes.push(running);
    return running;
  }

  async function stopProcesses() {
    for (const { child, result } of processes.splice(0)) {
      child.kill('SIGKILL');
      await result;
    }
  }

  return {
    directory,
    startProcess,
    stopProcesses,

    /** Resolves once the server is listening. */
    async startServer(environment) {
      const running = startProcess('main.js', environment);
      running.url = await new Promise((resolve, reject) => {
        running.child.stdout.on('data', () => {
          const url = /listening at (http:[^"]+)"/.exec(running.output)?.[1];
          if (url) resolve(url);
        });
        running.result.then(({ output }) => reject(new Error(`The server exited: ${output}`)));
      });
      return running;
    },

    readOutbox() {
      const lines = readFileSync(baseEnvironment.OUTBOX_FILE, 'utf8').split('\n').slice(0, -1);
      const messages = lines.map((line) => JSON.parse(line));
      return {
        sms: messages.filter(({ channel }) => channel === 'sms'),
        push: messages.filter(({ channel }) => channel === 'push'),
      };
    },

    async dispose() {
      await stopProcesses();
      rmSync(directory, { recursive: true });
    },
  };
}

/** Sends JSON over real HTTP. */
export async function sendRequest(url, { method = 'POST', body, headers } = {}) {
  const response = await fetch(url, {
    method,
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}

/** The built server reads the real clock, so its dates are relative to today. */
export function getRelativeDate(dayCount) {
  return addDaysToDate(getJapanDate(new Date()), dayCount);
}

export function getNextPayDate() {
  return findBankBusinessDay(getRelativeDate(1));
}
