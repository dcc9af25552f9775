import cors from '@fastify/cors';
import { fastify } from 'fastify';

import { getDevPort, getDevUrl, LOOPBACK_HOST } from '../ports';
import { createPdfRenderer } from './pdf-renderer';

import type { PrintJob } from '@/services/services';

const MAX_JOB_BYTES = 64 * 1024 * 1024;

const renderer = createPdfRenderer();
const server = fastify({ bodyLimit: MAX_JOB_BYTES, logger: { level: 'error' } });

void server.register(cors, { origin: getDevUrl('app') });
server.get('/health', async () => ({ status: 'ok' }));
server.post<{ Body: PrintJob }>('/pdf', async (request, reply) => {
  const pdf = await renderer.renderPdf(request.body);
  return reply.type('application/pdf').send(pdf);
});

void server
  .listen({ host: LOOPBACK_HOST, port: getDevPort('printer') })
  .then((url) => console.log(`Listening on ${url}`));
