import { router } from 'expo-router';

export function openDocument(documentId: string): void {
  router.navigate(`/documents/${documentId}`);
}

export function openDraftEditor(draftId: string): void {
  router.navigate(`/edit-document?documentId=${draftId}`);
}

export function openInvoiceList(status: 'unpaid' | 'overdue'): void {
  router.navigate(`/documents?type=invoice&status=${status}`);
}
