import { encode } from 'base64-arraybuffer';

import type { FileRepository } from './file-repository';

/** Resolves to null when the file is not available. */
export async function loadDataUri(files: FileRepository, fileId: string): Promise<string | null> {
  const file = await files.loadFile(fileId);
  return file && `data:${file.mimeType};base64,${encode(new Uint8Array(file.bytes).buffer)}`;
}
