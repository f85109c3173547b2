import { UNLIMITED } from '@/db/page';
import { listFuelFills } from '@/db/repositories/fuelFills';
import { saveMaintenanceTask } from '@/db/repositories/maintenanceTasks';
import { saveService } from '@/db/repositories/serviceRecords';
import { listTractorSummaries, type TractorSummary } from '@/db/repositories/tractors';
import type { DemoContext } from '@/dev/demo/context';
import { DEMO_TRACTOR_IDS } from '@/dev/demo/ids';
import { addDays } from '@/domain/dates';
import {
  buildDefaultTask,
  STANDARD_INTERVAL_HOURS,
  STANDARD_MAINTENANCE_TYPES,
  type StandardMaintenanceType,
} from '@/domain/maintenance';

/** The Swaraj's engine oil is due; every other task has hours left. */
const SERVICE_PLANS = {
  engine_oil: {
    hoursSinceService: { swaraj: 254, mahindra: 96 },
    costPaise: 320_000,
    expenseNote: 'Engine oil',
  },
  hydraulic_filter: {
    hoursSinceService: { swaraj: 254, mahindra: 412 },
    costPaise: 145_000,
    expenseNote: 'Hydraulic filter',
  },
  greasing: { hoursSinceService: { swaraj: 38, mahindra: 12 }, costPaise: null, expenseNote: 'Greasing' },
};

/** Adds the task, and its services backwards from the latest, each on the date of the next fill. */
function addServicedTask(
  { ledger, firstDate }: DemoContext,
  tractor: TractorSummary,
  type: StandardMaintenanceType,
): void {
  const { hoursSinceService, ...cost } = SERVICE_PLANS[type];
  const task = saveMaintenanceTask(
    ledger,
    buildDefaultTask(tractor.id, type, { date: firstDate, engineHours: tractor.initialHourMeter }),
  );
  const fills = listFuelFills(ledger, tractor.id, { limit: UNLIMITED }).items;
  const elapsedHours = hoursSinceService[tractor.id === DEMO_TRACTOR_IDS.swaraj ? 'swaraj' : 'mahindra'];

  let hours = Number(tractor.hourMeter) - elapsedHours;
  while (hours > Number(tractor.initialHourMeter)) {
    const date = fills.findLast((fill) => Number(fill.hourMeter) >= hours)?.date ?? firstDate;
    saveService(ledger, task, { ...cost, date, hourMeter: String(hours), expenseId: null });
    hours -= STANDARD_INTERVAL_HOURS[type];
  }
}

export function addDemoMaintenance(context: DemoContext): void {
  const { ledger, random, today } = context;
  for (const tractor of listTractorSummaries(ledger)) {
    for (const type of STANDARD_MAINTENANCE_TYPES) addServicedTask(context, tractor, type);
    const lastRenewal = {
      date: addDays(today, -random.pickInteger(60, 160)),
      engineHours: tractor.hourMeter,
    };
    saveMaintenanceTask(ledger, {
      ...buildDefaultTask(tractor.id, 'custom', lastRenewal),
      label: 'Insurance',
      intervalDays: 365,
    });
  }
}
