export { NumberingScreen as default } from '@/features/settings/screens/numbering-screen';
