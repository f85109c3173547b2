import type { Ledger } from '@/db/ledger';
import { findStoredRecord, runWrite, saveRecord, type PayloadInput } from '@/db/records';
import { findLinkedLineEntryId, isLineEntryId, setLineLink } from '@/db/repositories/expenseLines';
import type { Expense } from '@/domain/entities';

export interface ExpenseInput extends PayloadInput<'expense'> {
  /** The settlement line that records the same cost, or `null` for none. */
  lineEntryId: string | null;
}

/** Returns the entry id of the expense's fill or, without one, of the settlement line that links the expense. */
export function findExpenseLinkId(ledger: Ledger, expenseId: string): string | null {
  return (
    findStoredRecord(ledger, 'expense', expenseId)?.fuelFillId ?? findLinkedLineEntryId(ledger, expenseId)
  );
}

/** Saves the expense, and links or unlinks its settlement line in the same transaction. */
export function saveExpense(
  ledger: Ledger,
  { lineEntryId, ...input }: ExpenseInput,
  expenseId: string = ledger.createId(),
): Expense {
  return runWrite(ledger, () => {
    const storedLinkId = findExpenseLinkId(ledger, expenseId);
    const expense = saveRecord(ledger, 'expense', input, expenseId);
    if (lineEntryId === storedLinkId) return expense;

    if (storedLinkId !== null && isLineEntryId(storedLinkId)) {
      setLineLink(ledger, storedLinkId, { expenseId: null });
    }
    if (lineEntryId !== null) setLineLink(ledger, lineEntryId, { expenseId });
    return expense;
  });
}
