import { encode } from 'base64-arraybuffer';

import { createPrintFonts } from '@/services/device/font-assets';

export const printFonts = createPrintFonts(async (uri) => {
  const response = await fetch(uri);
  return encode(await response.arrayBuffer());
});
