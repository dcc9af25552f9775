import type { FileContent } from '../services';

export interface EncodedBody {
  contentType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

/**
 * Encodes `file` as multipart/form-data. FormData on a phone takes a file on disk, and files are
 * only ever on disk encrypted.
 */
export function encodeMultipart({ bytes, mimeType }: FileContent): EncodedBody {
  const boundary = `billwren-boundary-${Math.random().toString(36).slice(2)}`;
  const encoder = new TextEncoder();
  const header = encoder.encode(
    `--${boundary}\r\n` +
      'Content-Disposition: form-data; name="file"; filename="file"\r\n' +
      `Content-Type: ${mimeType}\r\n\r\n`,
  );
  const footer = encoder.encode(`\r\n--${boundary}--\r\n`);

  const content = new Uint8Array(header.length + bytes.length + footer.length);
  content.set(header);
  content.set(bytes, header.length);
  content.set(footer, header.length + bytes.length);
  return { contentType: `multipart/form-data; boundary=${boundary}`, content };
}
