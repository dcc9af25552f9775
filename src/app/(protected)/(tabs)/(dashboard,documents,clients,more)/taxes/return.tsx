export { VatReturnScreen as default } from '@/features/taxes/screens/vat-return-screen';
