import type { ScreenMap } from '@/components/common/navigation';
import type { ExpenseCategory } from '@/domain/entities';

import { ExpenseFormScreen } from './ExpenseFormScreen';
import { ExpensesScreen } from './ExpensesScreen';

export type ExpenseRoutes = {
  /** `month` is `YYYY-MM`, and defaults to the current month. */
  Expenses: { month?: string; category?: ExpenseCategory; tractorId?: string } | undefined;
  ExpenseForm:
    { expenseId?: string; category?: ExpenseCategory | null; tractorId?: string | null } | undefined;
};

export const EXPENSE_SCREENS: ScreenMap<ExpenseRoutes> = {
  Expenses: () => ExpensesScreen,
  ExpenseForm: () => ExpenseFormScreen,
};
