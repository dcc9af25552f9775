import { chromium, type Browser } from 'playwright-core';

import { findChromium } from './find-chromium';

import type { Printer } from '@/services/services';

export interface PdfRenderer extends Printer {
  close(): Promise<void>;
}

const formatInches = (points: number): string => `${points / 72}in`;

/** Prints with the installed Chromium, which is launched for the first job. */
export function createPdfRenderer(): PdfRenderer {
  const executablePath = findChromium();
  let browserLaunch: Promise<Browser> | undefined;

  return {
    async renderPdf({ html, paperSize, marginsPt }) {
      // Playwright's SIGTERM handler would close the browser but keep this process running.
      browserLaunch ??= chromium.launch({ executablePath, handleSIGTERM: false });
      const browser = await browserLaunch;
      const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
      try {
        await page.route('**', (route) => route.abort());
        await page.setContent(html);
        return await page.pdf({
          format: paperSize,
          preferCSSPageSize: true,
          printBackground: true,
          margin: {
            top: formatInches(marginsPt.top),
            right: formatInches(marginsPt.right),
            bottom: formatInches(marginsPt.bottom),
            left: formatInches(marginsPt.left),
          },
        });
      } finally {
        await page.close();
      }
    },

    async close() {
      await (await browserLaunch)?.close();
    },
  };
}
