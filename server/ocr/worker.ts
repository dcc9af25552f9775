import sharp from 'sharp';
import { worker } from 'workerpool';

import { decodeImage } from './image/decode-image';
import { readReceipt } from './read-receipt';

import type { DateOptions } from './fields/date';
import type { ErrorReply } from '@/protocol/errors';
import type { ReceiptFields } from '@/protocol/ocr';

// Uploads are untrusted, so libvips may parse only the three formats that the API accepts.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
sharp.cache(false);
sharp.concurrency(1);

async function recogniseReceipt(
  content: Uint8Array,
  options: DateOptions,
): Promise<ReceiptFields | ErrorReply> {
  const result = await decodeImage(content);
  return 'code' in result ? result : readReceipt(result, options);
}
export type RecogniseReceipt = typeof recogniseReceipt;

worker({ recogniseReceipt });
