import { buildFontStyles } from './fonts';
import { html, Html } from './html';
import { createPalette } from './palette';
import { getPaperSizePx, getPrintableSizePt, PAGE_MARGINS_PT } from './paper';

import type { Language } from '@/domain/records/fields';
import type { DocumentStyle } from '@/domain/records/profile';
import type { HtmlViewProps, PrintFonts, PrintJob } from '@/services/services';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";
const BACKDROP_GUTTER_PX = 24;

const PAGE_COUNTERS: Record<Language, string> = {
  en: '"Page " counter(page) " of " counter(pages)',
  de: '"Seite " counter(page) " von " counter(pages)',
};

export interface PageContent {
  /** The PDF's title, which is also printed beside each page number. */
  title: string;
  language: Language;
  style: Pick<DocumentStyle, 'paperSize' | 'accentColor'>;
  /** Trusted CSS. It can use the custom properties that `buildFrameStyles` defines. */
  css: string;
  body: Html;
}

function toCssString(text: string): string {
  const escapeCharacter = (character: string): string =>
    `\\${character.charCodeAt(0).toString(16)} `;
  return `"${text.replace(/["\\<\n\r\f]/g, escapeCharacter)}"`;
}

// The body has a fixed width because WebKit scales a printed page to fit its content.
function buildFrameStyles({ title, language, style }: PageContent): string {
  const palette = createPalette(style.accentColor);
  const { width, height } = getPrintableSizePt(style.paperSize);
  const { top, right, bottom, left } = PAGE_MARGINS_PT;
  const margins = `${top}pt ${right}pt ${bottom}pt ${left}pt`;
  const marginBox =
    'padding: 8pt var(--inset) 0; vertical-align: top; font: 7pt var(--font-family); color: var(--muted);';
  return `
    :root {
      --ink: #14181f; --muted: #5b6370; --rule: #dcdfe4;
      --accent: ${palette.text}; --tint: ${palette.tint};
      --fill: ${palette.fill}; --on-fill: ${palette.onFill};
      --inset: 20pt; --page-height: ${height}pt;
    }
    @page {
      size: ${style.paperSize};
      margin: ${margins};
      @bottom-left { content: ${toCssString(title)}; ${marginBox} }
      @bottom-right { content: ${PAGE_COUNTERS[language]}; white-space: nowrap; ${marginBox} }
    }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body {
      box-sizing: content-box; width: ${width}pt;
      font: 9pt/1.5 var(--font-family); font-variant-ligatures: none;
      color: var(--ink); overflow-wrap: anywhere; text-rendering: geometricPrecision;
    }
    .page { position: relative; padding: 0 var(--inset); }
    h1, h2, h3, th, strong { font-size: inherit; font-weight: 600; }
    h1, h2, h3 { break-after: avoid; }
    table { width: 100%; border-spacing: 0; }
    th, td { text-align: left; vertical-align: top; }
    tr { break-inside: avoid; }
    .number { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
    .muted { color: var(--muted); }
    .user-text { white-space: pre-wrap; }
    @media screen { body { min-height: ${height}pt; padding: ${margins}; background: #fff; } }
  `;
}

/** Wraps `content` in a self-contained page with fonts, paper size, margins and page numbers. */
export async function buildPrintJob(
  printFonts: PrintFonts,
  content: PageContent,
): Promise<PrintJob> {
  const { title, language, style, css, body } = content;
  const fontStyles = await buildFontStyles(printFonts, title + body.markup);
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <meta name="viewport" content="width=${getPaperSizePx(style.paperSize).width}" />
        <meta name="format-detection" content="telephone=no, date=no, address=no, email=no" />
        <title>${title}</title>
        ${new Html(`<style>${fontStyles}${buildFrameStyles(content)}${css}</style>`)}
      </head>
      <body>
        <div class="page">${body}</div>
      </body>
    </html>`;
  return { html: page.markup, paperSize: style.paperSize, marginsPt: PAGE_MARGINS_PT };
}

/** Returns the page of `job` as a sheet on a backdrop of the trusted CSS `color`, for a screen. */
export function addBackdrop(
  job: PrintJob,
  color: string,
): Pick<HtmlViewProps, 'html' | 'contentWidth'> {
  const contentWidth = getPaperSizePx(job.paperSize).width + 2 * BACKDROP_GUTTER_PX;
  const overrides = `
    <meta name="viewport" content="width=${contentWidth}" />
    <style>
      html { background: ${color}; }
      body { margin: ${BACKDROP_GUTTER_PX}px; box-shadow: 0 2px 14px rgba(0, 0, 0, 0.16); }
    </style>`;
  return { html: job.html.replace('</head>', `${overrides}</head>`), contentWidth };
}
