export { NumberSeriesScreen as default } from '@/features/account/screens/number-series-screen';
