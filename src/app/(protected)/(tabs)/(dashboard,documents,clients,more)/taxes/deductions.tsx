export { DeductionRecordsScreen as default } from '@/features/taxes/screens/deduction-records-screen';
