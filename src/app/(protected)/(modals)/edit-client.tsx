export { EditClientScreen as default } from '@/features/clients/screens/edit-client-screen';
