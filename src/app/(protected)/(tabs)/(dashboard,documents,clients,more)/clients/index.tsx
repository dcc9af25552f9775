export { ClientListScreen as default } from '@/features/clients/screens/client-list-screen';
