import { and, eq, getTableColumns, lt, sql, type SQL } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { filterByRange, getEntryKey, readEntryPage, UNLIMITED, type Page, type PageRequest } from '@/db/page';
import { driverAccountEntries, shiftSettlements } from '@/db/schema';
import { sumIntegers } from '@/db/statements';
import type { DateRange } from '@/domain/dates';
import type { DriverLedgerEntry } from '@/domain/driverAccount';
import { addRunningBalances, buildLedgerPeriod, type LedgerPeriod } from '@/domain/runningBalance';

function sumChangesPaise(ledger: Ledger, driverId: string, condition: SQL): number {
  const row = ledger.database
    .select({ changePaise: sumIntegers(driverAccountEntries.changePaise) })
    .from(driverAccountEntries)
    .where(and(eq(driverAccountEntries.driverId, driverId), condition))
    .get();
  return row?.changePaise ?? 0;
}

/** Loads one page of the driver's entries, newest first. */
export function loadDriverLedger(
  ledger: Ledger,
  driverId: string,
  request: PageRequest & { range?: DateRange } = {},
): Page<DriverLedgerEntry> {
  const { cashCollectedPaise, cashHandedOverPaise, expenses } = shiftSettlements;
  const columns = {
    ...getTableColumns(driverAccountEntries),
    shift: { cashCollectedPaise, cashHandedOverPaise, expenses },
  };
  const query = ledger.database
    .select(columns)
    .from(driverAccountEntries)
    .leftJoin(shiftSettlements, eq(shiftSettlements.id, driverAccountEntries.sourceId));
  const condition = and(
    eq(driverAccountEntries.driverId, driverId),
    filterByRange(driverAccountEntries.date, request.range),
  );
  const { items: rows, nextCursor } = readEntryPage(query.$dynamic(), columns, condition, request);
  const [newestRow] = rows;
  if (!newestRow) return { items: [], nextCursor: null };

  const isUpToNewest = sql`${getEntryKey(driverAccountEntries)} <= ${getEntryKey(newestRow)}`;
  const entries = addRunningBalances(
    rows,
    sumChangesPaise(ledger, driverId, isUpToNewest),
    (row) => row.changePaise,
  );
  return { items: entries, nextCursor };
}

export function loadDriverLedgerPeriod(
  ledger: Ledger,
  driverId: string,
  range: DateRange,
): LedgerPeriod<DriverLedgerEntry> {
  return buildLedgerPeriod(
    sumChangesPaise(ledger, driverId, lt(driverAccountEntries.date, range.from)),
    loadDriverLedger(ledger, driverId, { range, limit: UNLIMITED }).items,
  );
}
