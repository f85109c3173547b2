import { and, desc, eq, getTableColumns } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { filterByValue, getEntryKey, readEntryPage, type Page, type PageRequest } from '@/db/page';
import {
  deleteRecord,
  findStoredRecord,
  restoreRecord,
  runWrite,
  saveRecord,
  type PayloadInput,
} from '@/db/records';
import { farmers, fuelFills, fuelIntervals, payments } from '@/db/schema';
import type { FuelFill, Payment } from '@/domain/entities';
import type { FuelIntervalStatus } from '@/domain/fuelIntervals';

export interface FuelFillInput extends Omit<PayloadInput<'fuelFill'>, 'paymentId'> {
  /** The farmer who supplied the diesel, or `null` when the owner bought it. */
  supplierFarmerId: string | null;
}

/** The interval members describe the interval that this fill closes, and are `null` when it closes none. */
export interface FuelFillDetails extends FuelFill {
  supplierName: string | null;
  intervalStatus: FuelIntervalStatus | null;
  litresPerHour: number | null;
  isAlert: boolean | null;
}

/** Lists a tractor's fills, newest first. */
export function listFuelFills(
  ledger: Ledger,
  tractorId: string,
  request: PageRequest = {},
): Page<FuelFillDetails> {
  const columns = {
    ...getTableColumns(fuelFills),
    supplierName: farmers.name,
    intervalStatus: fuelIntervals.status,
    litresPerHour: fuelIntervals.litresPerHour,
    isAlert: fuelIntervals.isAlert,
  };
  const query = ledger.database
    .select(columns)
    .from(fuelFills)
    .leftJoin(fuelIntervals, eq(fuelIntervals.toFillId, fuelFills.id))
    .leftJoin(payments, and(eq(payments.id, fuelFills.paymentId), eq(payments.deleted, false)))
    .leftJoin(farmers, eq(farmers.id, payments.farmerId));
  const condition = and(eq(fuelFills.tractorId, tractorId), eq(fuelFills.deleted, false));
  return readEntryPage(query.$dynamic(), columns, condition, request);
}

/** Without `tractorId`, returns the latest fill of any tractor. */
export function findLatestFill(ledger: Ledger, tractorId?: string): FuelFill | null {
  const fill = ledger.database
    .select()
    .from(fuelFills)
    .where(and(eq(fuelFills.deleted, false), filterByValue(fuelFills.tractorId, tractorId)))
    .orderBy(...getEntryKey(fuelFills).map(desc))
    .limit(1)
    .get();
  return fill ?? null;
}

function findSupplierPayment(ledger: Ledger, fillId: string): Payment | null {
  const paymentId = findStoredRecord(ledger, 'fuelFill', fillId)?.paymentId;
  return paymentId ? findStoredRecord(ledger, 'payment', paymentId) : null;
}

/** Saves a fill. Diesel supplied by a farmer also credits that farmer with one in-kind payment of its total. */
export function saveFuelFill(
  ledger: Ledger,
  { supplierFarmerId, ...fill }: FuelFillInput,
  fillId: string = ledger.createId(),
): FuelFill {
  return runWrite(ledger, () => {
    const storedPayment = findSupplierPayment(ledger, fillId);
    if (supplierFarmerId === null) {
      if (storedPayment) deleteRecord(ledger, 'payment', storedPayment.id);
      return saveRecord(ledger, 'fuelFill', { ...fill, paymentId: null }, fillId);
    }
    const payment = saveRecord(
      ledger,
      'payment',
      {
        ...storedPayment,
        farmerId: supplierFarmerId,
        amountPaise: fill.totalPaise,
        mode: 'in_kind',
        date: fill.date,
      },
      storedPayment?.id,
    );
    return saveRecord(ledger, 'fuelFill', { ...fill, paymentId: payment.id }, fillId);
  });
}

function applyToFillAndPayment(ledger: Ledger, fillId: string, writeRecord: typeof deleteRecord): void {
  runWrite(ledger, () => {
    const payment = findSupplierPayment(ledger, fillId);
    if (payment) writeRecord(ledger, 'payment', payment.id);
    writeRecord(ledger, 'fuelFill', fillId);
  });
}

/** Deletes the fill and its supplier's payment. */
export function deleteFuelFill(ledger: Ledger, fillId: string): void {
  applyToFillAndPayment(ledger, fillId, deleteRecord);
}

export function restoreFuelFill(ledger: Ledger, fillId: string): void {
  applyToFillAndPayment(ledger, fillId, restoreRecord);
}

/** A payment that has a fill must be edited and deleted through that fill. */
export function findFillByPayment(ledger: Ledger, paymentId: string): FuelFill | null {
  const isLinkedFill = and(eq(fuelFills.paymentId, paymentId), eq(fuelFills.deleted, false));
  return ledger.database.select().from(fuelFills).where(isLinkedFill).get() ?? null;
}
