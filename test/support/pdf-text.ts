import { execFileSync } from 'node:child_process';

/** Extracts a PDF's text with Poppler, keeping its layout. A form feed ends each page. */
export function readPdfText(bytes: Uint8Array) {
  return execFileSync('pdftotext', ['-layout', '-', '-'], { input: bytes, encoding: 'utf8' });
}
