import { and, eq, gt, inArray, lt, ne, sql, type SQL } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { filterByRange, getEntryKey, UNLIMITED, type Page, type PageRequest } from '@/db/page';
import { listAccountEntries, type AccountEntryDetails } from '@/db/repositories/accountEntries';
import { accountEntries } from '@/db/schema';
import { sumIntegers } from '@/db/statements';
import { ALL_TIME } from '@/domain/aging';
import { CHARGE_KINDS, getBalanceChangePaise } from '@/domain/allocation';
import type { DateRange } from '@/domain/dates';
import {
  addRunningBalances,
  buildLedgerPeriod,
  type LedgerPeriod,
  type RunningBalance,
} from '@/domain/runningBalance';

export type FarmerLedgerEntry = AccountEntryDetails & RunningBalance;
export type FarmerLedgerPeriod = LedgerPeriod<FarmerLedgerEntry>;

function sumBalancePaise(ledger: Ledger, farmerId: string, condition: SQL): number {
  const sign = sql`iif(${inArray(accountEntries.kind, CHARGE_KINDS)}, 1, -1)`;
  const row = ledger.database
    .select({ balancePaise: sumIntegers(sql`${sign} * ${accountEntries.amountPaise}`) })
    .from(accountEntries)
    .where(and(eq(accountEntries.farmerId, farmerId), condition))
    .get();
  return row?.balancePaise ?? 0;
}

/** Loads one page of the farmer's entries, newest first. */
export function loadFarmerLedger(
  ledger: Ledger,
  farmerId: string,
  request: PageRequest & { range?: DateRange | null } = {},
): Page<FarmerLedgerEntry> {
  const condition = and(
    eq(accountEntries.farmerId, farmerId),
    filterByRange(accountEntries.date, request.range),
  );
  const { items, nextCursor } = listAccountEntries(ledger, condition, request);
  const [newestEntry] = items;
  if (!newestEntry) return { items: [], nextCursor };

  const isUpToNewest = sql`${getEntryKey(accountEntries)} <= ${getEntryKey(newestEntry)}`;
  const balancePaise = sumBalancePaise(ledger, farmerId, isUpToNewest);
  return { items: addRunningBalances(items, balancePaise, getBalanceChangePaise), nextCursor };
}

/** Loads every entry in `range` with the balance brought forward, for a statement. */
export function loadFarmerLedgerPeriod(
  ledger: Ledger,
  farmerId: string,
  range: DateRange = ALL_TIME,
): FarmerLedgerPeriod {
  return buildLedgerPeriod(
    sumBalancePaise(ledger, farmerId, lt(accountEntries.date, range.from)),
    loadFarmerLedger(ledger, farmerId, { range, limit: UNLIMITED }).items,
  );
}

/** Lists the charges that a payment can be linked to, oldest first. */
export function listUnpaidCharges(ledger: Ledger, farmerId: string): AccountEntryDetails[] {
  const condition = and(eq(accountEntries.farmerId, farmerId), gt(accountEntries.unpaidPaise, 0));
  return listAccountEntries(ledger, condition, { limit: UNLIMITED }).items.reverse();
}

/** Returns the balance that a form starts from: without the entry `entryId`, which it is editing. */
export function getBalanceExcludingEntry(ledger: Ledger, farmerId: string, entryId = ''): number {
  return sumBalancePaise(ledger, farmerId, ne(accountEntries.id, entryId));
}
