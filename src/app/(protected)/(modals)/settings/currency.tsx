export { CurrencyScreen as default } from '@/features/settings/screens/currency-screen';
