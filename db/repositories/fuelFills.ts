import { and, eq } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import {
  deleteRecord,
  findRecord,
  findStoredRecord,
  restoreRecord,
  runWrite,
  saveRecord,
  type PayloadInput,
} from '@/db/records';
import { fuelFills } from '@/db/schema';
import type { FuelFill, Payment } from '@/domain/entities';

export interface FuelFillInput extends Omit<PayloadInput<'fuelFill'>, 'paymentId'> {
  /** The farmer who supplied the diesel, or `null` when the owner bought it. */
  supplierFarmerId: string | null;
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
