import { eq } from 'drizzle-orm';
import { z } from 'zod';

import type { Ledger } from '@/db/ledger';
import { defineLocalValue, getLocalValue, setLocalValue } from '@/db/localValues';
import { runWrite } from '@/db/records';
import { loans } from '@/db/schema';
import { DEFAULT_INTEREST_PERCENT } from '@/domain/borrowing';
import type { Loan } from '@/domain/entities';

/** The annual rate at which the dossier estimates a new loan. */
const INTEREST_PERCENT = defineLocalValue('interestPercent', z.number());

/** Lists open loans before closed ones, each group oldest first. */
export function listLoans(ledger: Ledger): Loan[] {
  return ledger.database
    .select()
    .from(loans)
    .where(eq(loans.deleted, false))
    .orderBy(loans.isClosed, loans.createdAt)
    .all();
}

export function getInterestPercent(ledger: Ledger): number {
  return getLocalValue(ledger, INTEREST_PERCENT) ?? DEFAULT_INTEREST_PERCENT;
}

export function setInterestPercent(ledger: Ledger, interestPercent: number): void {
  runWrite(ledger, () => setLocalValue(ledger, INTEREST_PERCENT, interestPercent));
}
