import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { onTestFinished, vi } from 'vitest';

import { scripts } from '../../package.json';

/** The process ends with the test at the latest. */
function spawnCommand(command, args, environment) {
  const env = { ...process.env, DATABASE_URL: '', GOOGLE_CLIENT_IDS: '', ...environment };
  const child = spawn(command, args, { env });
  const entryPoint = { child, output: '', exitCode: once(child, 'close').then(([code]) => code) };
  child.stdout.on('data', (chunk) => (entryPoint.output += chunk));
  child.stderr.on('data', (chunk) => (entryPoint.output += chunk));
  onTestFinished(() => void child.kill('SIGKILL'));
  return entryPoint;
}

/** Runs a production entry point in a process of its own. */
export function spawnEntryPoint(path, environment) {
  return spawnCommand(process.execPath, ['--import', 'tsx', path], environment);
}

/** Runs the script of `npm run server` as another instance on the database of `server`. */
export async function spawnInstance({ config: { DATABASE_URL } }) {
  const environment = { DATABASE_URL, GOOGLE_CLIENT_IDS: 'unused', HOST: '127.0.0.1', PORT: '0' };
  const instance = spawnCommand('sh', ['-c', scripts.server], environment);
  const [, url] = await vi.waitUntil(
    () => /listening at (http:[^"]+)/.exec(instance.output),
    90_000,
  );
  return Object.assign(instance, { url });
}
