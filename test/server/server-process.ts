import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { onTestFinished, vi } from 'vitest';

/** Runs a production entry point in a process of its own, which ends with the test at the latest. */
export function spawnEntryPoint(path, environment) {
  const env = { ...process.env, DATABASE_URL: '', GOOGLE_CLIENT_IDS: '', ...environment };
  const child = spawn(process.execPath, ['--import', 'tsx', path], { env });
  const entryPoint = { child, output: '', exitCode: once(child, 'close').then(([code]) => code) };
  child.stdout.on('data', (chunk) => (entryPoint.output += chunk));
  child.stderr.on('data', (chunk) => (entryPoint.output += chunk));
  onTestFinished(() => void child.kill('SIGKILL'));
  return entryPoint;
}

/** Starts the production server as another instance on the database of `server`. */
export async function spawnInstance({ config: { DATABASE_URL } }) {
  const environment = { DATABASE_URL, GOOGLE_CLIENT_IDS: 'unused', HOST: '127.0.0.1', PORT: '0' };
  const instance = spawnEntryPoint('server/main.ts', environment);
  const [, url] = await vi.waitUntil(
    () => /listening at (http:[^"]+)/.exec(instance.output),
    90_000,
  );
  return Object.assign(instance, { url });
}
