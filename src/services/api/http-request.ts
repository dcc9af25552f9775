import { errorReplySchema } from '@/protocol/errors';
import { REQUEST_TIMEOUT_MS } from '@/protocol/limits';
import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '@/protocol/version';

import { ApiError } from './api-error';
import { encodeMultipart, type EncodedBody } from './multipart';

import type { Backend, FileContent } from '../services';
import type { z } from 'zod';

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  query?: Record<string, string | number>;
  json?: unknown;
  /** Sent as multipart/form-data. */
  file?: FileContent;
  /** Covers the whole exchange. The default is REQUEST_TIMEOUT_MS. */
  timeoutMs?: number;
}

export type HttpEndpoint = Pick<Backend, 'serverUrl' | 'fetch'>;

export function parseReply<T>(schema: z.ZodType<T>, { bytes }: FileContent): T {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    throw new ApiError('invalid_reply', 'The response body does not match its schema');
  }
}

function buildUrl(serverUrl: string, { path, query = {} }: HttpRequest): string {
  const pairs = Object.entries(query).map(([name, value]) => [name, String(value)]);
  const search = pairs.length > 0 ? `?${new URLSearchParams(pairs)}` : '';
  return serverUrl.replace(/\/+$/, '') + path + search;
}

function encodeBody({ json, file }: HttpRequest): EncodedBody | undefined {
  if (file) return encodeMultipart(file);
  if (json === undefined) return undefined;
  return { contentType: 'application/json', content: JSON.stringify(json) };
}

/** Sends one request and returns the response body. Every failure is an ApiError. */
export async function sendHttpRequest(
  endpoint: HttpEndpoint,
  request: HttpRequest,
  sessionToken?: string,
): Promise<FileContent> {
  const body = encodeBody(request);
  const headers: Record<string, string> = { [PROTOCOL_HEADER]: String(PROTOCOL_VERSION) };
  if (body) headers['content-type'] = body.contentType;
  if (sessionToken) headers.authorization = `Bearer ${sessionToken}`;

  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), request.timeoutMs ?? REQUEST_TIMEOUT_MS);
  try {
    const response = await endpoint.fetch(buildUrl(endpoint.serverUrl, request), {
      method: request.method,
      headers,
      body: body?.content,
      signal: controller.signal,
    });
    const reply = {
      bytes: new Uint8Array(await response.arrayBuffer()),
      mimeType: response.headers.get('content-type') ?? '',
    };
    if (response.ok) return reply;
    // The code comes from the body, so a proxy's or captive portal's 401 ends no session.
    const { code, message } = parseReply(errorReplySchema, reply);
    throw new ApiError(code, message);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'offline', String(error));
  } finally {
    clearTimeout(timer);
  }
}
