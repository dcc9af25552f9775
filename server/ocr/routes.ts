import { ocrQuerySchema } from '@/protocol/ocr';

import { createOcrPool } from './ocr-pool';
import { readUploadedFile } from '../http/uploads';

import type { Routes } from '../context';

const MAX_REQUESTS_PER_MINUTE = 60;

export const ocrRoutes: Routes = async (app, { config }) => {
  const pool = createOcrPool({ workerCount: config.OCR_WORKERS, timeoutMs: config.OCR_TIMEOUT_MS });
  app.addHook('onClose', pool.close);

  app.post(
    '/ocr',
    {
      schema: { querystring: ocrQuerySchema },
      config: { rateLimit: { max: MAX_REQUESTS_PER_MINUTE } },
    },
    async (request) => {
      const { content } = await readUploadedFile(request);
      return pool.recogniseReceipt(content, request.query.dateOrder);
    },
  );
};
