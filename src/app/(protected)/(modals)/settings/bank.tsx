export { BankScreen as default } from '@/features/settings/screens/bank-screen';
