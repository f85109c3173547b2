import { and, eq, getTableColumns, lt, sql, type SQL } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import {
  buildKeyset,
  buildPage,
  filterByRange,
  getEntryKey,
  UNLIMITED,
  type Page,
  type PageRequest,
} from '@/db/page';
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
  const keyset = buildKeyset(getEntryKey(driverAccountEntries), 'desc', request);
  const rows = ledger.database
    .select({
      ...getTableColumns(driverAccountEntries),
      shift: { cashCollectedPaise, cashHandedOverPaise, expenses },
    })
    .from(driverAccountEntries)
    .leftJoin(shiftSettlements, eq(shiftSettlements.id, driverAccountEntries.sourceId))
    .where(
      and(
        eq(driverAccountEntries.driverId, driverId),
        filterByRange(driverAccountEntries.date, request.range),
        keyset.condition,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.rowLimit)
    .all();
  const [newestRow] = rows;
  if (!newestRow) return { items: [], nextCursor: null };

  const isUpToNewest = sql`${getEntryKey(driverAccountEntries)} <= ${getEntryKey(newestRow)}`;
  const entries = addRunningBalances(
    rows,
    sumChangesPaise(ledger, driverId, isUpToNewest),
    (row) => row.changePaise,
  );
  return buildPage(entries, keyset, getEntryKey);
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
