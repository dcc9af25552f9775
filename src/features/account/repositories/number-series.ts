import { and, desc, eq } from 'drizzle-orm';

import { documentSummaries } from '@/storage/schema/document-summaries';

import type { Database } from '@/storage/database';

export async function findLastInvoiceNumber(
  db: Database,
  seriesLetter: string,
): Promise<string | null> {
  const row = await db
    .select({ number: documentSummaries.number })
    .from(documentSummaries)
    .where(
      and(eq(documentSummaries.type, 'invoice'), eq(documentSummaries.seriesLetter, seriesLetter)),
    )
    .orderBy(desc(documentSummaries.issueYear), desc(documentSummaries.sequence))
    .limit(1)
    .get();
  return row?.number ?? null;
}
