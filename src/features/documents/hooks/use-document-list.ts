import { useToday } from '@/providers/today-provider';
import { useLiveList, type LiveList } from '@/providers/use-live-list';

import { listDocuments, type DocumentFilter } from '../repositories/document-list';

import type { DocumentSummary } from '@/storage/schema/document-summaries';

export function useDocumentList(filter: Omit<DocumentFilter, 'today'>): LiveList<DocumentSummary> {
  const datedFilter = { ...filter, today: useToday() };
  return useLiveList(['documents', datedFilter], (db, cursor) =>
    listDocuments(db, datedFilter, cursor),
  );
}
