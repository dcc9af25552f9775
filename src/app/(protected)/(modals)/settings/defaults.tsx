export { DefaultsScreen as default } from '@/features/settings/screens/defaults-screen';
