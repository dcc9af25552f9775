/** Small type, a shallow header and striped rows, for documents with many lines. */
export const COMPACT_CSS = `
  :root {
    --inset: 8pt; --side-width: 200pt; --row-padding: 2.25pt; --row-inset: 8pt;
    --section-gap: 10pt; --footer-height: 28pt;
  }
  body { font-size: 8.25pt; line-height: 1.42; }
  header {
    grid-template-areas: 'headline brand' 'recipient brand' 'facts facts'; grid-template-rows: auto 1fr auto;
    margin: 0 calc(-1 * var(--inset)) 12pt; padding: 14pt var(--inset) 0; border-top: 4.5pt solid var(--fill);
  }
  .brand { flex-direction: column-reverse; justify-content: flex-end; align-items: flex-end; gap: 8pt; padding-top: 3pt; text-align: right; }
  .logo { max-height: 46pt; }
  .seller strong, .recipient strong { font-size: 10pt; }
  h1 { font-size: 17pt; }
  .document-number { color: var(--accent); }
  .headline-total { display: none; }
  .recipient { margin-top: 12pt; }
  .recipient h2 { margin-bottom: 1pt; }
  .facts { display: flex; flex-wrap: wrap; gap: 6pt 22pt; margin-top: 12pt; }
  .facts div { display: block; }
  .facts div:not(:last-child) { padding-right: 22pt; border-right: 0.75pt solid var(--rule); }
  .facts dt { font-size: 7.5pt; }
  .facts dd { font-weight: 600; text-align: left; }
  .introduction { margin-bottom: 12pt; }
  .lines thead tr { background: var(--fill); }
  .lines th { padding-block: 4pt; color: var(--on-fill); }
  .striped { background: var(--tint); }
  .closing .line td { border-bottom: 0.75pt solid var(--rule); }
  .summary { padding-top: 5pt; }
  .subtotals { margin-bottom: 4pt; line-height: 1.65; }
  .total { margin: 0 calc(-1 * var(--inset)); padding: 4pt var(--inset); background: var(--tint); color: var(--accent); }
  .tax-note { margin-top: 8pt; }
  figure { gap: 0; margin-right: -6pt; }
  figure svg { width: 74pt; height: 74pt; }
  footer { flex-wrap: wrap; padding-top: 5pt; font-size: 7pt; }
  footer p { display: inline; }
  footer p + p::before { content: ' · '; }
`;
