export { TaxCalendarScreen as default } from '@/features/taxes/screens/tax-calendar-screen';
