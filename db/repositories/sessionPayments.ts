import { and, eq } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { savePayment } from '@/db/repositories/payments';
import { payments } from '@/db/schema';
import type { Payment, WorkSession } from '@/domain/entities';

/** Records money received at the job. A contract session bills nothing, so its money goes to the contract. */
export function saveSessionPayment(
  ledger: Ledger,
  { id, farmerId, date, contractId }: WorkSession,
  payment: Pick<Payment, 'amountPaise' | 'mode'>,
): Payment {
  return savePayment(ledger, { ...payment, farmerId, date, contractId, sessionId: contractId ? null : id });
}

export function listSessionPayments(ledger: Ledger, { id, farmerId }: WorkSession): Payment[] {
  return ledger.database
    .select()
    .from(payments)
    .where(and(eq(payments.farmerId, farmerId), eq(payments.sessionId, id), eq(payments.deleted, false)))
    .all();
}
