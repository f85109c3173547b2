import type { TFunction } from 'i18next';

import {
  EXPENSE_CATEGORIES,
  type ExpenseCategory,
  PAYMENT_MODES,
  type PaymentMode,
  type Unit,
  UNITS,
} from '@/domain/entities';

import type { Option } from './option';

export function buildUnitOptions(t: TFunction, units: readonly Unit[] = UNITS): Option<Unit>[] {
  return units.map((value) => ({ value, label: t(`terms.units.${value}`) }));
}

export function buildPaymentModeOptions(t: TFunction): Option<PaymentMode>[] {
  return PAYMENT_MODES.map((value) => ({ value, label: t(`terms.paymentModes.${value}`) }));
}

export function buildCategoryOptions(t: TFunction): Option<ExpenseCategory>[] {
  return EXPENSE_CATEGORIES.map((value) => ({ value, label: t(`terms.expenseCategories.${value}`) }));
}
