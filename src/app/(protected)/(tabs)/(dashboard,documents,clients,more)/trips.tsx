export { TripsScreen as default } from '@/features/trips/screens/trips-screen';
