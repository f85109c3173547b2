import { eq } from 'drizzle-orm';

import { buildLineId, LINE_ID_SEPARATOR } from '@/db/caches/deriveEntries';
import type { Ledger } from '@/db/ledger';
import { findRecord, updateRecord } from '@/db/records';
import { entryLinks } from '@/db/schema';
import type { ExpenseLine } from '@/domain/entities';

type LineLink = Partial<Pick<ExpenseLine, 'fuelFillId' | 'expenseId'>>;

/** Distinguishes the entry id of a settlement's line from that of a fill or an expense, which is a record id. */
export function isLineEntryId(entryId: string | null): boolean {
  return entryId?.includes(LINE_ID_SEPARATOR) ?? false;
}

/** Returns the entry id of the first settlement line that is counted through the expense. */
export function findLinkedLineEntryId(ledger: Ledger, expenseId: string): string | null {
  const link = ledger.database
    .select({ id: entryLinks.id })
    .from(entryLinks)
    .where(eq(entryLinks.targetId, expenseId))
    .orderBy(entryLinks.id)
    .get();
  return link?.id ?? null;
}

/** Replaces the link of a settlement's expense line. Does nothing if the settlement is deleted. */
export function setLineLink(
  ledger: Ledger,
  lineEntryId: string,
  { fuelFillId = null, expenseId = null }: LineLink,
): void {
  const [settlementId = ''] = lineEntryId.split(LINE_ID_SEPARATOR);
  const settlement = findRecord(ledger, 'shiftSettlement', settlementId);
  if (!settlement) return;
  const expenses = settlement.expenses.map((line, index) =>
    buildLineId(settlementId, 'expense', index) === lineEntryId ? { ...line, fuelFillId, expenseId } : line,
  );
  updateRecord(ledger, 'shiftSettlement', settlementId, { expenses });
}
