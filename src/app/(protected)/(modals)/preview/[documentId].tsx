export { PreviewScreen as default } from '@/features/pdf/screens/preview-screen';
