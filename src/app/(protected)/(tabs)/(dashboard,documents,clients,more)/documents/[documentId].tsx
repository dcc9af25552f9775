export { DocumentDetailScreen as default } from '@/features/documents/screens/document-detail-screen';
