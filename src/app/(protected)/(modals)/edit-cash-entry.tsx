export { EditCashEntryScreen as default } from '@/features/cashbook/screens/edit-cash-entry-screen';
