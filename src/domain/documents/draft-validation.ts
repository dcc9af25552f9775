import { getCurrencyScale } from '../currency';
import { RuleError } from '../errors';
import { MAX_AMOUNT_MAJOR, MAX_DOCUMENT_LINES, MAX_TEXT_LENGTH } from '../limits';
import { exchangeRateSchema, UNSTORABLE_CHARACTER, type Party } from '../records/fields';

import type { Document } from '../records/document';
import type { Profile } from '../records/profile';

function assertStorableText(text: string, field: string): void {
  if (text.length > MAX_TEXT_LENGTH) {
    throw new RuleError(
      'text_too_long',
      ({ formatNumber }) => `Use at most ${formatNumber(MAX_TEXT_LENGTH)} characters.`,
      field,
    );
  }
  if (UNSTORABLE_CHARACTER.test(text)) {
    const message = 'This text has a character that cannot be saved. Type it again.';
    throw new RuleError('text_unstorable', message, field);
  }
}

function assertAmountWithinLimit(amountMinor: number, currency: string, field: string): void {
  if (Math.abs(amountMinor) >= MAX_AMOUNT_MAJOR * 10 ** getCurrencyScale(currency)) {
    throw new RuleError('amount_too_large', 'Amounts must stay below 100 billion.', field);
  }
}

/** The only rules that a saved draft must meet. */
export function assertDraftWithinLimits(draft: Document): void {
  if (draft.lines.length > MAX_DOCUMENT_LINES) {
    const message = `A document can have at most ${MAX_DOCUMENT_LINES} lines.`;
    throw new RuleError('too_many_lines', message, 'lines');
  }
  assertStorableText(draft.clientReference, 'clientReference');
  assertStorableText(draft.notes, 'notes');
  draft.lines.forEach((line, index) => {
    assertStorableText(line.description, `lines.${index}.description`);
    assertStorableText(line.unit, `lines.${index}.unit`);
    assertAmountWithinLimit(line.netMinor, draft.currency, `lines.${index}.unitPrice`);
  });
  assertAmountWithinLimit(draft.grossMinor, draft.currency, 'lines');
  if (draft.exchangeRate !== null && !exchangeRateSchema.safeParse(draft.exchangeRate).success) {
    const message = 'Enter a rate above 0, with at most 10 decimals.';
    throw new RuleError('exchange_rate_invalid', message, 'exchangeRate');
  }
}

function assertLinesComplete({ lines, grossMinor }: Document): void {
  if (lines.length === 0) throw new RuleError('lines_missing', 'Add at least one line.', 'lines');
  const blankIndex = lines.findIndex((line) => line.description.trim() === '');
  if (blankIndex >= 0) {
    const message = `Describe line ${blankIndex + 1}, or remove it.`;
    throw new RuleError('description_missing', message, `lines.${blankIndex}.description`);
  }
  if (grossMinor < 0) {
    const message = 'The total cannot be below zero. To take back an invoice, cancel it.';
    throw new RuleError('total_negative', message, 'lines');
  }
}

function assertDatesOrdered(draft: Document): void {
  const { type, issueDate, dueDate, supplyDate, supplyEndDate } = draft;
  if (type === 'invoice' && dueDate === null) {
    throw new RuleError('due_date_missing', 'Choose a due date.', 'dueDate');
  }
  if (dueDate !== null && dueDate < issueDate) {
    const dateName = type === 'estimate' ? 'The last valid day' : 'The due date';
    const message = `${dateName} cannot be before the issue date.`;
    throw new RuleError('due_date_before_issue_date', message, 'dueDate');
  }
  if (supplyEndDate !== null && supplyEndDate < (supplyDate ?? issueDate)) {
    const message = 'The supply period cannot end before it starts.';
    throw new RuleError('supply_period_reversed', message, 'supplyEndDate');
  }
}

function assertExchangeRateUsable(draft: Document, homeCurrency: string): void {
  if (draft.currency === homeCurrency) return;
  if (draft.exchangeRate === null) {
    const message = `Enter the exchange rate from ${draft.currency} to ${homeCurrency}.`;
    throw new RuleError('exchange_rate_missing', message, 'exchangeRate');
  }
  // Only the magnitude matters here, so a floating-point product suffices.
  const convertedGross = draft.grossMinor * Number(draft.exchangeRate);
  assertAmountWithinLimit(convertedGross, draft.currency, 'exchangeRate');
}

function assertBothVatIds(seller: Party, client: Party): void {
  if (seller.vatId.trim() === '') {
    const message = 'Reverse charge needs your VAT ID. Add it to your business profile.';
    throw new RuleError('seller_vat_id_missing', message, 'taxTreatment');
  }
  if (client.vatId.trim() === '') {
    const message = 'Reverse charge needs the client’s VAT ID. Add it to the client.';
    throw new RuleError('client_vat_id_missing', message, 'taxTreatment');
  }
}

/** Throws a RuleError, with its field, for the first reason why `draft` cannot be finalised. */
export function assertFinalisable(draft: Document, profile: Profile, client: Party | null): void {
  assertDraftWithinLimits(draft);
  const [unparsedField] = Object.keys(draft.unparsedInput ?? {});
  if (unparsedField !== undefined) {
    const message = 'A number in this draft cannot be read. Correct it first.';
    throw new RuleError('input_unparsed', message, unparsedField);
  }
  if (client === null) throw new RuleError('client_missing', 'Choose a client.', 'clientId');
  assertDatesOrdered(draft);
  assertExchangeRateUsable(draft, profile.currency);
  if (draft.type === 'reminder') return;
  assertLinesComplete(draft);
  if (draft.type !== 'delivery_note' && draft.taxTreatment === 'reverse_charge') {
    assertBothVatIds(profile, client);
  }
}
