import { and, eq } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { filterByRange } from '@/db/page';
import { findRecord, runWrite, saveRecord } from '@/db/records';
import { driverEntries } from '@/db/schema';
import type { BusinessDate, DateRange } from '@/domain/dates';
import type { DriverEntry } from '@/domain/entities';
import { deriveDailyWageId } from '@/domain/ids';

interface WagePosting {
  driverId: string;
  dates: readonly BusinessDate[];
  /** The wage of each day. */
  amountPaise: number;
  settlementId?: string;
  note?: string | null;
}

export function findDailyWage(ledger: Ledger, driverId: string, date: BusinessDate): DriverEntry | null {
  return findRecord(ledger, 'driverEntry', deriveDailyWageId(driverId, date));
}

export function listWageDates(ledger: Ledger, driverId: string, range: DateRange): BusinessDate[] {
  const { date, kind, deleted } = driverEntries;
  return ledger.database
    .select({ date })
    .from(driverEntries)
    .where(
      and(
        eq(driverEntries.driverId, driverId),
        eq(kind, 'wage'),
        eq(deleted, false),
        filterByRange(date, range),
      ),
    )
    .orderBy(date)
    .all()
    .map((wage) => wage.date);
}

/** Posts one wage per date. A date that already has a wage keeps it. */
export function postWages(ledger: Ledger, { dates, ...wage }: WagePosting): void {
  runWrite(ledger, () => {
    for (const date of dates) {
      if (findDailyWage(ledger, wage.driverId, date)) continue;
      saveRecord(
        ledger,
        'driverEntry',
        { ...wage, kind: 'wage', date },
        deriveDailyWageId(wage.driverId, date),
      );
    }
  });
}
