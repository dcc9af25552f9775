export { ScanReceiptScreen as default } from '@/features/expenses/screens/scan-receipt-screen';
