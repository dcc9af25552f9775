import { and, desc, eq, isNotNull } from 'drizzle-orm';

import { ONE_E4 } from '@/domain/decimal';
import { buildEmptyDraft } from '@/domain/documents/drafts';
import { documentStyleSchema, type DocumentStyle } from '@/domain/records/profile';
import { previewDraft } from '@/features/documents/repositories/finalisation';
import { getProfile, getRecord } from '@/storage/records';
import { documentSummaries } from '@/storage/schema/document-summaries';

import { buildDocumentPrintJob } from './document-print-job';
import { WORDINGS } from '../view/wording';

import type { FinalisedDocument } from '@/domain/records/document';
import type { Runtime } from '@/services/runtime';
import type { PrintJob } from '@/services/services';
import type { Database } from '@/storage/database';
import type { Transaction } from '@/storage/transaction';

const MAX_PREVIEW_LINE_COUNT = 6;
const PREVIEW_ID = 'preview';

export interface TemplatePreview {
  template: DocumentStyle['template'];
  job: PrintJob;
}

export async function updateDocumentStyle(
  tx: Transaction,
  change: Partial<DocumentStyle>,
): Promise<void> {
  const profile = await getProfile(tx.db);
  const documentStyle = { ...profile.documentStyle, ...change };
  await tx.saveRecord('profile', { ...profile, documentStyle });
}

async function previewBlankInvoice(db: Database, now: number): Promise<FinalisedDocument> {
  const profile = await getProfile(db);
  const { clientPlaceholder, linePlaceholder } = WORDINGS[profile.language];
  const line = {
    id: PREVIEW_ID,
    catalogItemId: null,
    description: linePlaceholder,
    unit: '',
    quantityE4: ONE_E4,
    unitPriceE4: 100 * ONE_E4,
    vatRateE3: profile.defaultVatRateE3,
    discountE3: 0,
  };
  const draft = buildEmptyDraft({ id: PREVIEW_ID, type: 'invoice', now }, profile, null);
  const { snapshot, ...invoice } = await previewDraft(db, { ...draft, lines: [line] });
  const client = { ...snapshot.client, name: clientPlaceholder };
  return { ...invoice, snapshot: { ...snapshot, client } };
}

/** Returns the latest invoice as the current profile would issue it, or else a blank one. */
async function previewLatestInvoice(db: Database, now: number): Promise<FinalisedDocument> {
  const { id, type, listType, number, issueDate, recordedAt } = documentSummaries;
  const latest = await db
    .select({ id })
    .from(documentSummaries)
    .where(and(eq(listType, 'invoice'), eq(type, 'invoice'), isNotNull(number)))
    .orderBy(desc(issueDate), desc(recordedAt))
    .limit(1)
    .get();
  if (latest === undefined) return previewBlankInvoice(db, now);
  const invoice = await getRecord(db, 'document', latest.id);
  return previewDraft(db, { ...invoice, lines: invoice.lines.slice(0, MAX_PREVIEW_LINE_COUNT) });
}

export async function loadTemplatePreviews(
  runtime: Pick<Runtime, 'store' | 'files' | 'printFonts' | 'clock'>,
): Promise<TemplatePreview[]> {
  const invoice = await runtime.store.read((db) =>
    previewLatestInvoice(db, runtime.clock.getNow()),
  );
  return Promise.all(
    documentStyleSchema.shape.template.options.map(async (template) => {
      const snapshot = { ...invoice.snapshot, style: { ...invoice.snapshot.style, template } };
      const { job } = await buildDocumentPrintJob(runtime, { ...invoice, snapshot });
      return { template, job };
    }),
  );
}
