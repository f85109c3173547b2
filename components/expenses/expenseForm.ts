import { z } from 'zod';

import type { FieldSchemas } from '@/components/common/form/fieldSchemas';
import type { Ledger } from '@/db/ledger';
import { findRecord } from '@/db/records';
import { findExpenseLinkId, type ExpenseInput } from '@/db/repositories/expenses';
import { toBusinessDate, type BusinessDate } from '@/domain/dates';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '@/domain/entities';
import type { Language } from '@/domain/language';
import { MAX_NOTE_LENGTH } from '@/domain/limits';
import { formatRupeeInput } from '@/domain/money';
import type { Localizer } from '@/i18n/localizer';

import { isLinkAnswerMissing, SEPARATE_COST, splitLink } from './costLink';
import type { ExpenseRoutes } from './routes';

export const EXPENSE_LINK_TYPES = ['fuelFill', 'shiftSettlement'] as const;

export interface ExpenseValues {
  category: ExpenseCategory;
  amount: string;
  date: BusinessDate;
  tractorId: string | null;
  driverId: string | null;
  link: string | null;
  note: string;
}

/** Returns `null` if the edited expense no longer exists. */
export function loadExpenseValues(
  ledger: Ledger,
  params: ExpenseRoutes['ExpenseForm'],
  language: Language,
): ExpenseValues | null {
  if (!params?.expenseId) {
    return {
      category: params?.category ?? 'diesel',
      amount: '',
      date: toBusinessDate(ledger.getNow()),
      tractorId: params?.tractorId ?? null,
      driverId: null,
      link: null,
      note: '',
    };
  }

  const expense = findRecord(ledger, 'expense', params.expenseId);
  if (!expense) return null;
  const { category, date, tractorId, driverId } = expense;
  return {
    category,
    date,
    tractorId,
    driverId,
    amount: formatRupeeInput(expense.amountPaise, language),
    link: findExpenseLinkId(ledger, expense.id) ?? SEPARATE_COST,
    note: expense.note ?? '',
  };
}

export function createExpenseSchema(
  ledger: Ledger,
  fields: FieldSchemas,
  { t, format }: Localizer,
): z.ZodType<ExpenseInput, ExpenseValues> {
  return z
    .object({
      category: z.enum(EXPENSE_CATEGORIES),
      amount: fields.amount(t('common.amount')),
      date: z.string(),
      tractorId: z.string().nullable(),
      driverId: z.string().nullable(),
      link: z.string().nullable(),
      note: fields.optional(fields.text(t('common.note'), MAX_NOTE_LENGTH)),
    })
    .refine(
      ({ link, date, category }) =>
        !isLinkAnswerMissing(ledger, link, { date, category, targetTypes: EXPENSE_LINK_TYPES }),
      { path: ['link'], message: t('expenses.link.required') },
    )
    .superRefine(({ amount, link }, context) => {
      const fillId = splitLink(link).recordId;
      const fill = fillId === null ? null : findRecord(ledger, 'fuelFill', fillId);
      // A linked expense is counted through its fill, so any excess would be counted nowhere.
      if (fill && amount > fill.totalPaise) {
        const message = t('validation.tooLarge', {
          field: t('common.amount'),
          limit: format.rupees(fill.totalPaise),
        });
        context.addIssue({ code: 'custom', path: ['amount'], message });
      }
    })
    .transform(({ amount, link, driverId, ...expense }) => {
      const { recordId: fuelFillId, lineEntryId } = splitLink(link);
      return {
        ...expense,
        amountPaise: amount,
        fuelFillId,
        lineEntryId,
        driverId: expense.category === 'wages' ? driverId : null,
      };
    });
}
