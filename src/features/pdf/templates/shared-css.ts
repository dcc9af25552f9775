/**
 * The rules that all templates share. Everything is in normal flow, without fixed heights, so that
 * no print engine clips it. The footer clears an invisible float, which moves it to the bottom of
 * a single page.
 */
export const SHARED_CSS = `
  :root { --side-width: 205pt; --column-gap: 14pt; --row-inset: 0pt; --footer-height: 48pt; }
  .page::before { content: ''; float: left; height: calc(var(--page-height) - var(--footer-height)); margin-left: calc(-1 * var(--inset)); }
  h2, th { font-size: 7.5pt; color: var(--accent); }
  h2 { margin-bottom: 3pt; }
  dt { color: var(--muted); }

  header { display: grid; grid-template-columns: minmax(0, 1fr) var(--side-width); column-gap: 28pt; }
  .brand { grid-area: brand; display: flex; justify-content: space-between; align-items: center; gap: 24pt; }
  .seller strong { display: block; line-height: 1.25; letter-spacing: -0.015em; }
  .seller p { margin-top: 2pt; font-size: 8pt; }
  .logo { flex: none; max-width: 170pt; max-height: 58pt; object-fit: contain; }
  .headline { grid-area: headline; display: flex; flex-wrap: wrap; justify-content: space-between; gap: 6pt 24pt; }
  h1, .headline-total strong { line-height: 1.2; letter-spacing: -0.022em; }
  .document-number { display: inline-block; font-weight: 400; }
  .headline-total { margin-left: auto; text-align: right; }
  .recipient { grid-area: recipient; }
  .tax-ids { margin-top: 3pt; font-size: 8pt; color: var(--muted); }
  .facts { grid-area: facts; }
  .facts div, .totals dl div { display: flex; justify-content: space-between; align-items: baseline; gap: 0 14pt; }
  .facts dt { flex: none; }
  .facts dd { text-align: right; }
  .introduction { max-width: 430pt; margin-bottom: 18pt; font-size: 1.06em; }

  .lines { width: calc(100% + 2 * var(--row-inset)); margin: 0 calc(-1 * var(--row-inset)); }
  .line th, .line td { padding: var(--row-padding) 0 var(--row-padding) var(--column-gap); }
  .dense .line { --column-gap: 7pt; font-size: 7.5pt; }
  .lines th { white-space: nowrap; }
  .lines tr > :first-child { padding-left: var(--row-inset); }
  .lines tr > :last-child { padding-right: var(--row-inset); }
  .closing { break-inside: avoid; }
  .lines .breakable { break-inside: auto; }
  .lines .position, .lines .quantity { white-space: nowrap; font-variant-numeric: tabular-nums; }
  .lines .description { width: 100%; padding-left: 8pt; }
  .lines .date { padding-right: 30pt; white-space: nowrap; }
  .lines .quantity { text-align: right; }
  .lines .unit { padding-left: 3pt; }
  .lines .unit p { width: max-content; max-width: 62pt; }
  td.position, td.unit, .details { color: var(--muted); }
  .details { font-size: 0.92em; }
  .details p { min-height: 1em; }
  .line.continued td { padding-bottom: 0; border-bottom: 0; }
  .line.continuation td { padding-top: 0; }

  .summary { display: flex; gap: 28pt; padding-top: 7pt; }
  .summary-row { break-before: avoid; }
  .totals { flex: none; min-width: var(--side-width); margin-left: auto; }
  .totals dd { white-space: nowrap; }
  .subtotals { margin-bottom: 5pt; line-height: 1.7; }
  .subtotals dd { font-variant-numeric: tabular-nums; }
  .total { font-weight: 600; }
  .total dt { color: inherit; }
  .total dd { font-size: 1.45em; letter-spacing: -0.015em; }
  .conversions { margin-top: 6pt; font-size: 8pt; color: var(--muted); }
  .tax-note { margin-top: 12pt; }
  .notes { max-width: 430pt; margin-top: var(--section-gap); }
  .summary .notes { margin-top: 2pt; }

  .payment { display: flex; align-items: center; gap: 16pt; margin-top: var(--section-gap); break-inside: avoid; }
  .payment-text { flex: 1; }
  .bank-details { display: table; margin-top: 4pt; }
  .bank-details div { display: table-row; }
  .bank-details dt, .bank-details dd { display: table-cell; }
  .bank-details dt { padding-right: 12pt; white-space: nowrap; }
  .other-details { margin-top: 4pt; }
  figure { display: flex; align-items: center; gap: 6pt; }
  figure svg { width: 80pt; height: 80pt; }
  figcaption { width: 56pt; font-size: 7pt; line-height: 1.35; text-align: right; color: var(--muted); }

  .signature { padding-top: 30pt; }
  .signature div { display: grid; grid-template-columns: 1fr 2fr 2fr; gap: 18pt; margin-top: 40pt; }
  .signature p { padding-top: 3pt; border-top: 0.75pt solid var(--muted); font-size: 7.5pt; color: var(--muted); }

  footer {
    clear: both; display: flex; justify-content: space-between; gap: 0 18pt;
    margin-top: 10pt; padding-top: 8pt; border-top: 0.75pt solid var(--rule);
    font-size: 7.5pt; color: var(--muted); break-before: avoid; break-inside: avoid;
  }
  footer > div + div:last-child { text-align: right; }
  footer:empty { display: none; }

  .watermark {
    position: absolute; z-index: 1; top: 330pt; left: 20pt; right: 20pt; transform: rotate(-24deg);
    font-size: 84pt; font-weight: 600; line-height: 1; text-align: center; text-transform: uppercase;
    white-space: nowrap; color: rgba(20, 24, 31, 0.07);
  }
`;
