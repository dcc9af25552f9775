/** The title and total on a block of colour. Fills extend into the inset, so all text aligns. */
export const BANNER_CSS = `
  :root { --row-padding: 5.5pt; --section-gap: 16pt; }
  header { grid-template-areas: 'brand brand' 'headline headline' 'recipient facts'; margin-bottom: 14pt; }
  .logo { max-height: 44pt; }
  .seller strong { font-size: 13pt; }
  .headline {
    margin: 14pt calc(-1 * var(--inset)) 18pt; padding: 20pt var(--inset) 18pt;
    border-radius: 6pt; background: var(--fill); color: var(--on-fill);
  }
  h1, .headline-total strong { font-size: 25pt; }
  .document-number, .headline-total p { display: block; margin-top: 2pt; font-size: 10.5pt; line-height: 1.4; letter-spacing: 0; }
  .recipient strong { font-size: 11pt; line-height: 1.4; }
  .facts { margin-top: -2pt; line-height: 15pt; }
  .lines th { border-bottom: 1.5pt solid var(--accent); }
  .line td { border-bottom: 0.75pt solid var(--rule); }
  .line td.number:last-child { font-weight: 600; }
  .subtotals { padding-bottom: 6pt; border-bottom: 1.5pt solid var(--accent); }
  .total { font-size: 10.5pt; color: var(--accent); }
  .payment {
    margin-inline: calc(-1 * var(--inset)); padding: 11pt var(--inset);
    border-radius: 6pt; background: var(--tint);
  }
  figure svg { border-radius: 4pt; }
  footer { border-top: 0; }
`;
