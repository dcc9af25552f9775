export { CashbookScreen as default } from '@/features/cashbook/screens/cashbook-screen';
