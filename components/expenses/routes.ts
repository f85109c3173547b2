import type { ScreenMap } from '@/components/common/navigation';

export type ExpenseRoutes = {
  Expenses: undefined;
  ExpenseForm: { expenseId?: string } | undefined;
};

export const EXPENSE_SCREENS: Partial<ScreenMap<ExpenseRoutes>> = {};
