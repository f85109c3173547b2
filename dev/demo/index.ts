import type { Ledger } from '@/db/ledger';
import { findStoredRecord, runWrite } from '@/db/records';
import { addDemoContracts } from '@/dev/demo/contracts';
import { addDemoCredit } from '@/dev/demo/credit';
import { addDemoDrivers } from '@/dev/demo/drivers';
import { addDemoExpenses } from '@/dev/demo/expenses';
import { addDemoFarmers } from '@/dev/demo/farmers';
import { addDemoFleet } from '@/dev/demo/fleet';
import { addDemoFuel } from '@/dev/demo/fuel';
import { DEMO_TRACTOR_IDS, deriveDemoId } from '@/dev/demo/ids';
import { addDemoMaintenance } from '@/dev/demo/maintenance';
import { addDemoNamedAccounts } from '@/dev/demo/namedAccounts';
import { addDemoProfile } from '@/dev/demo/profile';
import { createRandom } from '@/dev/demo/random';
import { addDemoReminders } from '@/dev/demo/reminders';
import { addDemoSessions } from '@/dev/demo/sessions';
import { addMonths, toBusinessDate } from '@/domain/dates';

const MONTH_COUNT = 14;
const SEED = 2026;

const DEMO_PARTS = [
  addDemoProfile,
  addDemoFleet,
  addDemoFarmers,
  addDemoSessions,
  addDemoNamedAccounts,
  addDemoDrivers,
  addDemoExpenses,
  addDemoFuel,
  addDemoMaintenance,
  addDemoContracts,
  addDemoCredit,
  addDemoReminders,
];

/** Adds 14 months of records that end today. Does nothing if `targetLedger` already holds them. */
export function addDemoLedger(targetLedger: Ledger): void {
  if (findStoredRecord(targetLedger, 'tractor', DEMO_TRACTOR_IDS.swaraj)) return;

  let idCount = 0;
  const ledger: Ledger = { ...targetLedger, createId: () => deriveDemoId(String(idCount++)) };
  const today = toBusinessDate(ledger.getNow());
  const firstDate = addMonths(today, -MONTH_COUNT);
  for (const addPart of DEMO_PARTS) {
    runWrite(ledger, () => addPart({ ledger, random: createRandom(SEED), firstDate, today }));
  }
}
