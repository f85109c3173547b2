import { desc, eq } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { findRecord, saveRecord } from '@/db/records';
import type { CreditAssessment } from '@/db/reports/credit';
import { creditSnapshots } from '@/db/schema';
import { toBusinessDate } from '@/domain/dates';
import type { CreditSnapshot } from '@/domain/entities';
import { deriveId } from '@/domain/ids';

/** Lists the latest `limit` snapshots, newest first. */
export function listCreditSnapshots(ledger: Ledger, limit: number): CreditSnapshot[] {
  return ledger.database
    .select()
    .from(creditSnapshots)
    .where(eq(creditSnapshots.deleted, false))
    .orderBy(desc(creditSnapshots.date), desc(creditSnapshots.createdAt))
    .limit(limit)
    .all();
}

/** The id derives from the date and figures, so printing and then sharing one dossier stores one snapshot. */
export function saveCreditSnapshot(
  ledger: Ledger,
  { score, components, input, capacity }: CreditAssessment,
): CreditSnapshot {
  const payload = {
    date: toBusinessDate(ledger.getNow()),
    score,
    turnover12mPaise: Math.max(0, input.turnoverPaise),
    recoveryRate: components.recovery.ratio,
    dscr: capacity.dscr,
    borrowingPowerPaise: capacity.borrowingPowerPaise,
  };
  const id = deriveId('creditSnapshot', JSON.stringify(payload));
  return findRecord(ledger, 'creditSnapshot', id) ?? saveRecord(ledger, 'creditSnapshot', payload, id);
}
