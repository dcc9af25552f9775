export { ReserveScreen as default } from '@/features/taxes/screens/reserve-screen';
