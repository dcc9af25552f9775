export { ClientDetailScreen as default } from '@/features/clients/screens/client-detail-screen';
