import { eq } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { deleteRecord, findStoredRecords, restoreRecord, runWrite, updateRecord } from '@/db/records';
import { entryLinks } from '@/db/schema';
import type { ShiftSettlement } from '@/domain/entities';

function listLinkedSettlements(ledger: Ledger, paymentId: string): ShiftSettlement[] {
  const links = ledger.database.select().from(entryLinks).where(eq(entryLinks.targetId, paymentId)).all();
  const settlementIds = links.map((link) => link.sourceId);
  return findStoredRecords(ledger, 'shiftSettlement', settlementIds);
}

/**
 * Deletes the payment and the collection lines that link it, which would otherwise credit the farmer instead.
 * Returns the settlements of those lines as they were, for `restorePayment`.
 */
export function deletePayment(ledger: Ledger, paymentId: string): ShiftSettlement[] {
  return runWrite(ledger, () => {
    const settlements = listLinkedSettlements(ledger, paymentId);
    for (const settlement of settlements) {
      const collections = settlement.collections.filter((line) => line.paymentId !== paymentId);
      updateRecord(ledger, 'shiftSettlement', settlement.id, { collections });
    }
    deleteRecord(ledger, 'payment', paymentId);
    return settlements;
  });
}

export function restorePayment(
  ledger: Ledger,
  paymentId: string,
  settlements: readonly ShiftSettlement[],
): void {
  runWrite(ledger, () => {
    restoreRecord(ledger, 'payment', paymentId);
    for (const { id, collections } of settlements)
      updateRecord(ledger, 'shiftSettlement', id, { collections });
  });
}
