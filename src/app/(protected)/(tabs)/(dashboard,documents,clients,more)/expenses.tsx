export { ExpensesScreen as default } from '@/features/expenses/screens/expenses-screen';
