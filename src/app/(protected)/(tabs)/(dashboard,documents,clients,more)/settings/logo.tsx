export { LogoScreen as default } from '@/features/settings/screens/logo-screen';
