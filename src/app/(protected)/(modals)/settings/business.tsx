export { BusinessScreen as default } from '@/features/settings/screens/business-screen';
