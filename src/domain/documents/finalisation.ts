import { negateAmount } from '../decimal';
import { normaliseDraft, type DraftInput } from './drafts';
import { getTaxNote } from './tax-treatment';
import { sumLineAmounts } from './totals';
import { partySchema, type DocumentType, type Party } from '../records/fields';
import { sellerSchema, type Profile } from '../records/profile';

import type { IsoDate } from '../dates';
import type { Document, FinalisedDocument, Snapshot } from '../records/document';

export type AssignedNumber = Pick<FinalisedDocument, 'number' | 'seriesLetter' | 'sequence'>;

export interface SnapshotSources {
  profile: Profile;
  client: Party;
  source: FinalisedDocument | null;
}

export function hasPrices(type: DocumentType): boolean {
  return type !== 'delivery_note' && type !== 'reminder';
}

function removePrices(input: DraftInput, homeCurrency: string): DraftInput {
  const lines = input.lines.map((line) => ({ ...line, unitPriceE4: 0, discountE3: 0 }));
  return { ...input, lines, currency: homeCurrency, dueDate: null };
}

/** Issued prices are final, so copies of them must not follow a later exchange rate. */
function removeHomePrices(input: DraftInput): DraftInput {
  return { ...input, lines: input.lines.map(({ homePriceE4: _homePriceE4, ...line }) => line) };
}

/** Returns the content with which `input` is issued. */
export function prepareContent(input: DraftInput, profile: Profile): Document {
  const isDeliveryNote = input.type === 'delivery_note';
  const content = removeHomePrices(input);
  const draft = normaliseDraft(
    isDeliveryNote ? removePrices(content, profile.currency) : content,
    profile,
  );
  const needsSupplyDate =
    isDeliveryNote || draft.type === 'invoice' || draft.supplyEndDate !== null;
  return needsSupplyDate ? { ...draft, supplyDate: draft.supplyDate ?? draft.issueDate } : draft;
}

function describeSource(source: FinalisedDocument): Snapshot['source'] {
  const { type, number, issueDate, dueDate, grossMinor } = source;
  return { type, number, issueDate, dueDate, grossMinor };
}

export function buildSnapshot(
  draft: Document,
  { profile, client, source }: SnapshotSources,
): Snapshot {
  return {
    seller: sellerSchema.parse(profile),
    client: partySchema.parse(client),
    homeCurrency: profile.currency,
    style: profile.documentStyle,
    taxNote: hasPrices(draft.type) ? getTaxNote(draft.taxTreatment, draft.language, profile) : '',
    isSellerExempt: profile.taxMode === 'exempt',
    source: source && describeSource(source),
  };
}

/** A cancellation is dated today, but never before its invoice. */
export function getCancellationDate(invoice: FinalisedDocument, today: IsoDate): IsoDate {
  return invoice.issueDate > today ? invoice.issueDate : today;
}

/** Negates the stored values of `invoice` without recalculating, so that the pair sums to 0. */
export function buildCancellation(
  invoice: FinalisedDocument,
  { now, ...identity }: AssignedNumber & { id: string; issueDate: IsoDate; now: number },
): FinalisedDocument {
  const lines = invoice.lines.map((line) => ({
    ...line,
    quantityE4: negateAmount(line.quantityE4),
    netMinor: negateAmount(line.netMinor),
    vatMinor: negateAmount(line.vatMinor),
  }));
  return {
    ...invoice,
    ...identity,
    ...sumLineAmounts(lines),
    lines,
    type: 'cancellation',
    sourceDocumentId: invoice.id,
    draftId: null,
    dueDate: null,
    notes: '',
    createdAt: now,
    finalisedAt: now,
    snapshot: { ...invoice.snapshot, source: describeSource(invoice) },
  };
}
