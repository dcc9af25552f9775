export { LedgerRecordsScreen as default } from '@/features/taxes/screens/ledger-records-screen';
