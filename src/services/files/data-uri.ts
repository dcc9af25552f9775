import { encode } from 'base64-arraybuffer';

import type { FileRepository } from './file-repository';
import type { FileContent } from '../services';

export function toDataUri({ bytes, mimeType }: FileContent): string {
  return `data:${mimeType};base64,${encode(new Uint8Array(bytes).buffer)}`;
}

/** Resolves to null when the file is not available. */
export async function loadDataUri(files: FileRepository, fileId: string): Promise<string | null> {
  const file = await files.loadFile(fileId);
  return file && toDataUri(file);
}
