export { HomeOfficeScreen as default } from '@/features/home-office/screens/home-office-screen';
