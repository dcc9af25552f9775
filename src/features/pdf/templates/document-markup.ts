import { isLongText, renderDefinitionList, renderTextLines } from './markup-helpers';
import { renderQrCode } from './qr-code';
import { renderTable } from './table-markup';
import { html, renderUserText, type Html } from '../page/html';

import type { DocumentView, PartyView } from '../view/document-view';
import type { PaymentView } from '../view/payment-view';
import type { TotalsView } from '../view/totals-view';
import type { Wording } from '../view/wording';

function renderHeadline({ title, number, totals, totalCaption }: DocumentView): Html {
  const amount =
    totals &&
    html`<div class="headline-total">
      <strong>${totals.total.value}</strong>
      <p>${totalCaption}</p>
    </div>`;
  return html`<div class="headline">
    <h1>${title} <span class="document-number">${number}</span></h1>
    ${amount}
  </div>`;
}

function renderHeader(view: DocumentView, logoUri: string | null): Html {
  const { seller, recipient } = view;
  return html`<header>
    <div class="brand">
      <div class="seller">
        <strong>${renderUserText(seller.name)}</strong>
        <p class="muted">${seller.addressLines.join(' · ')}</p>
      </div>
      ${logoUri && html`<img class="logo" src="${logoUri}" alt="" />`}
    </div>
    ${renderHeadline(view)}
    <div class="recipient">
      <h2>${view.recipientLabel}</h2>
      <strong>${renderUserText(recipient.name)}</strong>
      ${renderTextLines(recipient.addressLines)}
      <div class="tax-ids">${renderTextLines(recipient.taxLines)}</div>
    </div>
    ${renderDefinitionList('facts', view.facts)}
  </header>`;
}

function renderNotes({ notes, wording }: DocumentView): Html | null {
  if (notes === '') return null;
  return html`<div class="notes">
    <h2>${wording.notes}</h2>
    <p>${renderUserText(notes)}</p>
  </div>`;
}

function renderTotals(
  { subtotals, total, conversions, taxNote }: TotalsView,
  notes: Html | null,
): Html {
  const lists = [
    renderDefinitionList('subtotals', subtotals),
    renderDefinitionList('total', [total]),
    renderDefinitionList('conversions', conversions),
  ];
  return html`<section class="summary">
      ${notes}
      <div class="totals">${lists}</div>
    </section>
    ${taxNote && html`<p class="tax-note">${renderUserText(taxNote)}</p>`}`;
}

function renderPayment(payment: PaymentView, wording: Wording): Html {
  const { request, bankDetails, otherDetails, qrPayload } = payment;
  const qrCode =
    qrPayload &&
    html`<figure>
      <figcaption>${wording.scanToPay}</figcaption>
      ${renderQrCode(qrPayload)}
    </figure>`;
  return html`<section class="payment">
    <div class="payment-text">
      <h2>${wording.payment}</h2>
      <strong>${request}</strong>
      ${renderDefinitionList('bank-details', bankDetails)}
      ${otherDetails && html`<p class="other-details">${renderUserText(otherDetails)}</p>`}
    </div>
    ${qrCode}
  </section>`;
}

function renderSignature(wording: Wording, notes: Html | null): Html {
  return html`${notes}
    <section class="signature">
      <strong>${wording.receiptConfirmation}</strong>
      <div>${renderTextLines(wording.signatureFields)}</div>
    </section>`;
}

function renderFooter({ addressLines, contactLines, taxLines }: PartyView): Html {
  const columns = [addressLines, contactLines, taxLines]
    .filter((lines) => lines.length > 0)
    .map((lines) => html`<div>${renderTextLines(lines)}</div>`);
  return html`<footer>${columns}</footer>`;
}

/** Renders the one structure that every template styles. */
export function renderDocumentBody(view: DocumentView, logoUri: string | null): Html {
  const { wording, seller, introduction, totals, payment } = view;
  const hasLongNotes = isLongText(view.notes);
  const shortNotes = hasLongNotes ? null : renderNotes(view);
  const summary = totals ? renderTotals(totals, shortNotes) : renderSignature(wording, shortNotes);
  const sections = [
    view.isDraft && html`<div class="watermark" aria-hidden="true">${wording.draft}</div>`,
    renderHeader(view, logoUri),
    introduction && html`<p class="introduction">${renderUserText(introduction)}</p>`,
    renderTable(view.table, summary),
    hasLongNotes && renderNotes(view),
    payment && renderPayment(payment, wording),
    renderFooter(seller),
  ];
  return html`${sections}`;
}
