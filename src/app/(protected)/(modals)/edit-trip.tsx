export { EditTripScreen as default } from '@/features/trips/screens/edit-trip-screen';
