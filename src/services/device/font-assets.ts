/* eslint-disable @typescript-eslint/no-require-imports -- Metro resolves assets through require. */
import { Asset } from 'expo-asset';

import type { FontSubset, FontWeight, PrintFonts } from '../services';

const FONT_MODULES: Record<FontSubset, Record<FontWeight, number>> = {
  latin: {
    400: require('@fontsource/inter/files/inter-latin-400-normal.woff2'),
    600: require('@fontsource/inter/files/inter-latin-600-normal.woff2'),
  },
  'latin-ext': {
    400: require('@fontsource/inter/files/inter-latin-ext-400-normal.woff2'),
    600: require('@fontsource/inter/files/inter-latin-ext-600-normal.woff2'),
  },
  vietnamese: {
    400: require('@fontsource/inter/files/inter-vietnamese-400-normal.woff2'),
    600: require('@fontsource/inter/files/inter-vietnamese-600-normal.woff2'),
  },
  greek: {
    400: require('@fontsource/inter/files/inter-greek-400-normal.woff2'),
    600: require('@fontsource/inter/files/inter-greek-600-normal.woff2'),
  },
  cyrillic: {
    400: require('@fontsource/inter/files/inter-cyrillic-400-normal.woff2'),
    600: require('@fontsource/inter/files/inter-cyrillic-600-normal.woff2'),
  },
  'cyrillic-ext': {
    400: require('@fontsource/inter/files/inter-cyrillic-ext-400-normal.woff2'),
    600: require('@fontsource/inter/files/inter-cyrillic-ext-600-normal.woff2'),
  },
};

/** Serves the bundled font assets, reading each through `readBase64` only once. */
export function createPrintFonts(readBase64: (uri: string) => Promise<string>): PrintFonts {
  const base64ByModule = new Map<number, string>();

  async function readFont(fontModule: number): Promise<string> {
    const { localUri, uri } = await Asset.fromModule(fontModule).downloadAsync();
    const base64 = await readBase64(localUri ?? uri);
    base64ByModule.set(fontModule, base64);
    return base64;
  }

  return {
    async loadFont(subset, weight) {
      const fontModule = FONT_MODULES[subset][weight];
      return base64ByModule.get(fontModule) ?? readFont(fontModule);
    },
  };
}
