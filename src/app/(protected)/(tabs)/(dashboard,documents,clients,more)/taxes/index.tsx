export { TaxesScreen as default } from '@/features/taxes/screens/taxes-screen';
