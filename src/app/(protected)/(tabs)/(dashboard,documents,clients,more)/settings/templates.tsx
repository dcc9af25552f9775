export { TemplatesScreen as default } from '@/features/pdf/screens/templates-screen';
