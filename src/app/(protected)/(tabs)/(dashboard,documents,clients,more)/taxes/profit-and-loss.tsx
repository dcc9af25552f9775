export { ProfitAndLossScreen as default } from '@/features/taxes/screens/profit-and-loss-screen';
