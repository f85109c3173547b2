import type { TFunction } from 'i18next';

import type { Option } from '@/components/common/option';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '@/domain/entities';

export function buildCategoryOptions(t: TFunction): Option<ExpenseCategory>[] {
  return EXPENSE_CATEGORIES.map((value) => ({ value, label: t(`terms.expenseCategories.${value}`) }));
}
