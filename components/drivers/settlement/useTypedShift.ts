import { useWatch } from 'react-hook-form';

import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ShiftAmounts } from '@/domain/driverAccount';
import { parseRupeeInput, sumPaise } from '@/domain/money';

import type { SettlementForm } from './settlementSchema';

interface TypedShift extends ShiftAmounts {
  /** The collected cash that no collection line assigns to a farmer. */
  unassignedPaise: number;
  wagePaise: number;
}

/** The form's amounts as typed so far. Text that is not an amount counts as 0. */
export function useTypedShift({ control }: SettlementForm): TypedShift {
  const { language } = useLocalizer();
  const [cashCollected, collections, expenses, cashHandedOver, postsWage, wage] = useWatch({
    control,
    name: ['cashCollected', 'collections', 'expenses', 'cashHandedOver', 'postsWage', 'wage'],
  });
  const parseAmount = (text: string): number => parseRupeeInput(text, language) ?? 0;
  const assignedPaise = sumPaise(collections.map((line) => parseAmount(line.amount)));
  const cashCollectedPaise = cashCollected.trim() === '' ? assignedPaise : parseAmount(cashCollected);

  return {
    cashCollectedPaise,
    unassignedPaise: cashCollectedPaise - assignedPaise,
    expenses: expenses.map((line) => ({ amountPaise: parseAmount(line.amount) })),
    cashHandedOverPaise: parseAmount(cashHandedOver),
    wagePaise: postsWage ? parseAmount(wage) : 0,
  };
}
