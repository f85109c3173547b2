import { and, desc, eq } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import {
  deleteRecord,
  findStoredRecord,
  restoreRecord,
  runWrite,
  saveRecord,
  updateRecord,
  type PayloadInput,
} from '@/db/records';
import { postWages } from '@/db/repositories/wages';
import { shiftSettlements, tractors } from '@/db/schema';
import type { DriverEntry, ShiftSettlement } from '@/domain/entities';
import { deriveDailyWageId } from '@/domain/ids';

export interface SettlementInput extends PayloadInput<'shiftSettlement'> {
  /** The wage to post for `date`, or `null` for none. Ignored if that day has a wage from elsewhere. */
  wagePaise: number | null;
}

/** Returns the wage that this settlement posted, even if both are deleted. */
export function findSettlementWage(ledger: Ledger, settlementId: string): DriverEntry | null {
  const settlement = findStoredRecord(ledger, 'shiftSettlement', settlementId);
  const wage =
    settlement &&
    findStoredRecord(ledger, 'driverEntry', deriveDailyWageId(settlement.driverId, settlement.date));
  return wage?.settlementId === settlementId ? wage : null;
}

/** Deletes a wage and unlinks it, so that `restoreSettlement` leaves it deleted. */
function discardWage(ledger: Ledger, wageId: string): void {
  updateRecord(ledger, 'driverEntry', wageId, { settlementId: null });
  deleteRecord(ledger, 'driverEntry', wageId);
}

/** Saves the settlement, and posts, changes, moves or removes its wage in the same transaction. */
export function saveSettlement(
  ledger: Ledger,
  { wagePaise, ...input }: SettlementInput,
  settlementId: string = ledger.createId(),
): ShiftSettlement {
  return runWrite(ledger, () => {
    const wage = findSettlementWage(ledger, settlementId);
    if (wage && (wage.date !== input.date || wage.amountPaise !== wagePaise)) {
      discardWage(ledger, wage.id);
    }
    const settlement = saveRecord(ledger, 'shiftSettlement', input, settlementId);
    if (wagePaise !== null) {
      postWages(ledger, {
        driverId: input.driverId,
        dates: [input.date],
        amountPaise: wagePaise,
        settlementId,
        note: wage?.note,
      });
    }
    return settlement;
  });
}

export function deleteSettlement(ledger: Ledger, settlementId: string): void {
  runWrite(ledger, () => {
    const wage = findSettlementWage(ledger, settlementId);
    if (wage?.deleted) discardWage(ledger, wage.id);
    else if (wage) deleteRecord(ledger, 'driverEntry', wage.id);
    deleteRecord(ledger, 'shiftSettlement', settlementId);
  });
}

export function restoreSettlement(ledger: Ledger, settlementId: string): void {
  runWrite(ledger, () => {
    const wage = findSettlementWage(ledger, settlementId);
    if (wage) restoreRecord(ledger, 'driverEntry', wage.id);
    restoreRecord(ledger, 'shiftSettlement', settlementId);
  });
}

/** Returns the active tractor that the driver was last settled on. */
export function findLastTractorId(ledger: Ledger, driverId: string): string | null {
  const row = ledger.database
    .select({ id: tractors.id })
    .from(shiftSettlements)
    .innerJoin(tractors, eq(tractors.id, shiftSettlements.tractorId))
    .where(
      and(
        eq(shiftSettlements.driverId, driverId),
        eq(shiftSettlements.deleted, false),
        eq(tractors.archived, false),
        eq(tractors.deleted, false),
      ),
    )
    .orderBy(desc(shiftSettlements.date), desc(shiftSettlements.createdAt))
    .limit(1)
    .get();
  return row?.id ?? null;
}
