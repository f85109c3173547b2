import { and, eq, exists, getTableColumns, or, sql, type SQL } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { deleteRecord } from '@/db/records';
import { driverAccountEntries, driverBalances, drivers } from '@/db/schema';
import type { Driver } from '@/domain/entities';

export interface DriverBalance extends Driver {
  /** Positive when the owner owes the driver. */
  balancePaise: number;
  hasEntries: boolean;
}

/** A driver who was deleted on one phone and settled on another is listed again. */
function selectDrivers({ database }: Ledger, condition?: SQL): DriverBalance[] {
  const hasEntries = exists(
    database
      .select({ id: driverAccountEntries.id })
      .from(driverAccountEntries)
      .where(eq(driverAccountEntries.driverId, drivers.id)),
  );
  return database
    .select({
      ...getTableColumns(drivers),
      balancePaise: sql<number>`coalesce(${driverBalances.balancePaise}, 0)`,
      hasEntries: sql`${hasEntries}`.mapWith(Boolean),
    })
    .from(drivers)
    .leftJoin(driverBalances, eq(driverBalances.driverId, drivers.id))
    .where(and(or(eq(drivers.deleted, false), hasEntries), condition))
    .orderBy(drivers.archived, sql`${drivers.name} collate nocase`)
    .all();
}

/** Lists drivers by name, archived ones last. */
export function listDrivers(ledger: Ledger, { includeArchived = false } = {}): DriverBalance[] {
  return selectDrivers(ledger, includeArchived ? undefined : eq(drivers.archived, false));
}

export function findDriver(ledger: Ledger, driverId: string): DriverBalance | null {
  return selectDrivers(ledger, eq(drivers.id, driverId))[0] ?? null;
}

export function deleteDriver(ledger: Ledger, driverId: string): void {
  if (findDriver(ledger, driverId)?.hasEntries) {
    throw new Error(`Driver ${driverId} has account entries and cannot be deleted`);
  }
  deleteRecord(ledger, 'driver', driverId);
}
