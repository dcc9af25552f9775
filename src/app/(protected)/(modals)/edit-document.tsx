export { EditDocumentScreen as default } from '@/features/editor/screens/edit-document-screen';
