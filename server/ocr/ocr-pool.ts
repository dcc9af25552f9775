import path from 'node:path';

import workerpool from 'workerpool';

import { addDaysToDate, toLocalDate } from '@/domain/dates';

import { HttpError } from '../http/errors';

import type { RecogniseReceipt } from './worker';
import type { DateOrder } from '@/domain/date-order';
import type { ReceiptFields } from '@/protocol/ocr';

export interface OcrPoolOptions {
  workerCount: number;
  /** Counted from when a worker takes the image. The worker is then killed and replaced. */
  timeoutMs: number;
}

export interface OcrPool {
  recogniseReceipt(content: Uint8Array, dateOrder: DateOrder): Promise<ReceiptFields>;
  close(): Promise<void>;
}

/** Includes the image in progress. */
export const MAX_IMAGES_PER_WORKER = 6;

/** Reads receipts in child processes, which start on first use. */
export function createOcrPool({ workerCount, timeoutMs }: OcrPoolOptions): OcrPool {
  const pool = workerpool.pool(path.join(__dirname, 'worker.ts'), {
    workerType: 'process',
    maxWorkers: workerCount,
    forkOpts: {
      execArgv: ['--import', 'tsx'],
      cwd: path.join(__dirname, '..'),
      // The workers parse untrusted files, so they do not inherit the server's secrets.
      env: {} as NodeJS.ProcessEnv,
      serialization: 'advanced',
    },
  });
  const maxImageCount = workerCount * MAX_IMAGES_PER_WORKER;

  return {
    async recogniseReceipt(content, dateOrder) {
      const { activeTasks, pendingTasks } = pool.stats();
      if (activeTasks + pendingTasks >= maxImageCount) {
        throw new HttpError(
          'ocr_busy',
          `The OCR queue holds its maximum of ${maxImageCount} images`,
        );
      }
      // The user's time zone can be a day ahead of the server's.
      const latestDate = addDaysToDate(toLocalDate(Date.now()), 1);
      try {
        const result = await pool
          .exec<RecogniseReceipt>('recogniseReceipt', [content, { dateOrder, latestDate }])
          .timeout(timeoutMs);
        if ('code' in result) throw new HttpError(result.code, result.message);
        return result;
      } catch (error) {
        if (!(error instanceof workerpool.Promise.TimeoutError)) throw error;
        throw new HttpError('ocr_timeout', `Recognition exceeded ${timeoutMs} ms`);
      }
    },

    async close() {
      await pool.terminate(true);
    },
  };
}
