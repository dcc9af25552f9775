export { EditExpenseScreen as default } from '@/features/expenses/screens/edit-expense-screen';
