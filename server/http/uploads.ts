import { MAX_FILE_BYTES } from '@/domain/limits';

import { HttpError } from './errors';

import type { FastifyRequest } from 'fastify';

export interface UploadedFile {
  content: Buffer;
  mimeType: string;
}

const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

/** Reads the one file of a multipart body, of at most MAX_FILE_BYTES. */
export async function readUploadedFile(request: FastifyRequest): Promise<UploadedFile> {
  if (Number(request.headers['content-length']) > MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES) {
    throw new HttpError('too_large', `The file exceeds ${MAX_FILE_BYTES} bytes`);
  }
  try {
    const part = await request.file({ limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 0 } });
    if (part) return { content: await part.toBuffer(), mimeType: part.mimetype };
  } catch (error) {
    // The plugin's errors have a status. The parser's syntax errors have none.
    if (error instanceof Error && 'statusCode' in error) throw error;
  }
  throw new HttpError('invalid_request', 'The body must be multipart/form-data with one file');
}
