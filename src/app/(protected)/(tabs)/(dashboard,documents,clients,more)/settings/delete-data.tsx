export { DeleteDataScreen as default } from '@/features/delete-data/screens/delete-data-screen';
