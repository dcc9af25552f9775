export { TaxModeScreen as default } from '@/features/settings/screens/tax-mode-screen';
