import JSZip from 'jszip';

import { sumBy } from '@/domain/decimal';

import type { Checkpoint } from './checkpoint';

export interface ZipEntry {
  path: string;
  bytes: Uint8Array;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.byteLength));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.byteLength;
  }
  return bytes;
}

/**
 * Archives `entries` without compression, which PDFs and photos do not gain from. The stream is
 * paused at each chunk, because `generateAsync` would hold React Native's thread until it is done.
 */
export function encodeZip(
  entries: ZipEntry[],
  checkpoint: Checkpoint,
  onProgress: (fraction: number) => void,
): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const { path, bytes } of entries) zip.file(path, bytes);

  return new Promise((resolve, reject) => {
    const chunks: Uint8Array[] = [];
    const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' });
    stream
      .on('data', (chunk, { percent }) => {
        chunks.push(chunk);
        onProgress(percent / 100);
        stream.pause();
        checkpoint().then(() => stream.resume(), reject);
      })
      .on('error', reject)
      .on('end', () => resolve(concatenateChunks(chunks)))
      .resume();
  });
}
