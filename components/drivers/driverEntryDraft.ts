import type { Ledger } from '@/db/ledger';
import { findRecord } from '@/db/records';
import { findDriver, type DriverBalance } from '@/db/repositories/drivers';
import { toBusinessDate } from '@/domain/dates';
import type { Payload } from '@/domain/entities';

import type { DriverRoutes } from './routes';

export interface DriverEntryDraft {
  driver: DriverBalance;
  /** Without `id`, the entry is new; its `amountPaise` clears the balance, or is 0 if it cannot. */
  entry: Payload<'driverEntry'> & { id?: string };
}

/** Returns `null` if the driver or the edited entry no longer exists. */
export function loadDriverEntryDraft(
  ledger: Ledger,
  params: DriverRoutes['DriverEntryForm'],
): DriverEntryDraft | null {
  if ('entryId' in params) {
    const entry = findRecord(ledger, 'driverEntry', params.entryId);
    const driver = entry && findDriver(ledger, entry.driverId);
    return entry && driver && { driver, entry };
  }

  const { driverId, kind } = params;
  const driver = findDriver(ledger, driverId);
  if (!driver) return null;
  const amountPaise = Math.max(0, kind === 'payout' ? driver.balancePaise : -driver.balancePaise);
  const date = toBusinessDate(ledger.getNow());
  return { driver, entry: { driverId, kind, amountPaise, date, settlementId: null, note: null } };
}
