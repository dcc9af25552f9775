/** A business letter: the recipient where a window envelope shows it, fine rules, no fills. */
export const LETTERHEAD_CSS = `
  :root { --inset: 28pt; --row-padding: 5pt; --section-gap: 14pt; }
  header { grid-template-areas: 'brand brand' 'recipient facts' 'headline headline'; }
  .brand { align-items: flex-start; min-height: 112pt; padding: 16pt 0 20pt; }
  .seller strong { font-size: 16pt; color: var(--accent); }
  .recipient { min-height: 72pt; font-size: 10pt; line-height: 1.45; }
  .recipient h2, .headline-total { display: none; }
  .facts { line-height: 14.5pt; }
  .headline { margin: 18pt 0 10pt; }
  h1 { font-size: 21pt; }
  .document-number { margin-left: 2pt; color: var(--muted); }
  .lines th { border-bottom: 0.75pt solid var(--accent); }
  .line td { border-bottom: 0.75pt solid var(--rule); }
  .subtotals { padding-bottom: 6pt; border-bottom: 0.75pt solid var(--accent); }
  .total dd { color: var(--accent); }
  figure { gap: 0; margin-right: -7pt; }
`;
