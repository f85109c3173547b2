import { z } from 'zod';

import type { FieldSchemas } from '@/components/common/form/fieldSchemas';
import type { AppForm } from '@/components/common/form/useAppForm';
import { getLinkedId, isLinkAnswerMissing } from '@/components/expenses/costLink';
import type { Ledger } from '@/db/ledger';
import { findStoredRecord } from '@/db/records';
import type { SettlementInput } from '@/db/repositories/settlements';
import type { BusinessDate } from '@/domain/dates';
import { sumLinesPaise } from '@/domain/driverAccount';
import { EXPENSE_CATEGORIES, type ExpenseCategory, type ExpenseLine } from '@/domain/entities';
import { MAX_AMOUNT_PAISE } from '@/domain/limits';
import type { Localizer } from '@/i18n/localizer';

export const LINE_LINK_TYPES = ['fuelFill', 'expense'] as const;

export interface ExpenseLineValues {
  lineId: string;
  category: ExpenseCategory;
  amount: string;
  label: string;
  link: string | null;
}

export interface CollectionLineValues {
  lineId: string;
  farmerId: string | null;
  amount: string;
  paymentId: string | null;
}

export interface SettlementValues {
  date: BusinessDate;
  tractorId: string | null;
  /** Blank means the sum of `collections`. */
  cashCollected: string;
  collections: CollectionLineValues[];
  /** A line with neither an amount nor a label is dropped. */
  expenses: ExpenseLineValues[];
  cashHandedOver: string;
  postsWage: boolean;
  wage: string;
}

export type SettlementOutput = Omit<SettlementInput, 'driverId'>;
export type SettlementForm = AppForm<SettlementValues, SettlementOutput>;

function resolveLineLink(ledger: Ledger, link: string | null): Pick<ExpenseLine, 'fuelFillId' | 'expenseId'> {
  const linkedId = getLinkedId(link);
  const isExpense = linkedId !== null && findStoredRecord(ledger, 'expense', linkedId) !== null;
  return isExpense ? { fuelFillId: null, expenseId: linkedId } : { fuelFillId: linkedId, expenseId: null };
}

export function createSettlementSchema(
  ledger: Ledger,
  fields: FieldSchemas,
  { t, format }: Localizer,
): z.ZodType<SettlementOutput, SettlementValues> {
  const amountLabel = t('common.amount');
  const collectionLine = z
    .object({
      lineId: z.string(),
      farmerId: fields.choice(t('common.farmer')),
      amount: fields.amount(t('drivers.settlement.farmerPaid')),
      paymentId: z.string().nullable(),
    })
    .transform(({ lineId, amount, ...line }) => ({ ...line, id: lineId, amountPaise: amount }));
  const expenseLine = z.object({
    lineId: z.string(),
    category: z.enum(EXPENSE_CATEGORIES),
    amount: fields.optional(fields.amount(amountLabel, { allowsZero: true })),
    label: fields.optional(fields.text(t('common.note'))),
    link: z.string().nullable(),
  });

  return z
    .object({
      date: z.string(),
      tractorId: z.string().nullable(),
      cashCollected: fields.optional(
        fields.amount(t('drivers.settlement.cashCollected'), { allowsZero: true }),
      ),
      collections: z.array(collectionLine),
      expenses: z.array(expenseLine),
      cashHandedOver: fields.optional(
        fields.amount(t('drivers.settlement.cashHandedOver'), { allowsZero: true }),
      ),
      postsWage: z.boolean(),
      wage: fields.optional(fields.amount(t('drivers.dailyWage'))),
    })
    .transform(({ date, tractorId, collections, ...values }, context) => {
      const addIssue = (path: (string | number)[], message: string): void =>
        context.addIssue({ code: 'custom', path, message });

      const expenses = values.expenses.flatMap(({ lineId, category, amount, label, link }, index) => {
        if (!amount) {
          if (label)
            addIssue(['expenses', index, 'amount'], t('validation.notPositive', { field: amountLabel }));
          return [];
        }
        if (isLinkAnswerMissing(ledger, link, { date, category, targetTypes: LINE_LINK_TYPES })) {
          addIssue(['expenses', index, 'link'], t('expenses.link.required'));
        }
        return [{ id: lineId, category, amountPaise: amount, label, ...resolveLineLink(ledger, link) }];
      });

      const assignedPaise = sumLinesPaise(collections);
      const cashCollectedPaise = values.cashCollected ?? Math.min(assignedPaise, MAX_AMOUNT_PAISE);
      const cashHandedOverPaise = values.cashHandedOver ?? 0;
      const isEmpty =
        cashCollectedPaise + cashHandedOverPaise === 0 && expenses.length === 0 && !values.postsWage;
      if (isEmpty) addIssue(['cashCollected'], t('drivers.settlement.nothingEntered'));
      if (assignedPaise > cashCollectedPaise) {
        addIssue(
          ['cashCollected'],
          t('drivers.settlement.overAssigned', { amount: format.rupees(assignedPaise) }),
        );
      }
      if (values.postsWage && values.wage === null) {
        addIssue(['wage'], t('validation.required', { field: t('drivers.dailyWage') }));
      }

      const wagePaise = values.postsWage ? values.wage : null;
      return { date, tractorId, cashCollectedPaise, cashHandedOverPaise, collections, expenses, wagePaise };
    });
}
