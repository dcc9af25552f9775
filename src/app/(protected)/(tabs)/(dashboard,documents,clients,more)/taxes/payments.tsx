export { TaxPaymentsScreen as default } from '@/features/taxes/screens/tax-payments-screen';
