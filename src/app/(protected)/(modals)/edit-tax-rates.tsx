export { EditTaxRatesScreen as default } from '@/features/taxes/screens/edit-tax-rates-screen';
