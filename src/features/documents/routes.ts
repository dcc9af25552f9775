import { router } from 'expo-router';

import type { DocumentType } from '@/domain/records/fields';

export function openDocument(documentId: string): void {
  router.navigate(`/documents/${documentId}`);
}

export function openDraftEditor(draftId: string): void {
  router.navigate(`/edit-document?documentId=${draftId}`);
}

export function openNewDocumentEditor(type: DocumentType): void {
  router.navigate(`/edit-document?type=${type}`);
}

export function openInvoiceList(status: 'unpaid' | 'overdue'): void {
  router.navigate(`/documents?type=invoice&status=${status}`);
}
