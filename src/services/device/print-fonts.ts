import { File } from 'expo-file-system';

import { createPrintFonts } from './font-assets';

export const printFonts = createPrintFonts((uri) => new File(uri).base64());
