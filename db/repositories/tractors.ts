import { and, eq, sql } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { findRecord, runWrite, saveRecord, updateRecord, type PayloadInput } from '@/db/records';
import { listEngineHours, type TractorEngineHours } from '@/db/repositories/engineHours';
import { maintenanceTasks, tractors } from '@/db/schema';
import { memoizePerDatabase } from '@/db/statements';
import type { Tractor } from '@/domain/entities';

export interface TractorSummary extends Tractor {
  /** Engine hours, continued across meter replacements. */
  hourMeter: string;
  /** What the installed meter shows. */
  meterReading: string;
  /** The latest measured consumption. */
  litresPerHour: number | null;
}

const getStatements = memoizePerDatabase((database) => ({
  selectTractors: database
    .select()
    .from(tractors)
    .where(eq(tractors.deleted, false))
    .orderBy(tractors.archived, tractors.createdAt, tractors.id)
    .prepare(),
  selectLatestConsumption: database
    .select({
      tractorId: tractors.id,
      litresPerHour: sql<number | null>`(
        select litres_per_hour from fuel_intervals
        where tractor_id = tractors.id and litres_per_hour is not null
        order by to_date desc, to_created_at desc, to_fill_id desc limit 1
      )`,
    })
    .from(tractors)
    .prepare(),
}));

/** Lists tractors in creation order, archived ones last. */
export function listTractors(ledger: Ledger): Tractor[] {
  return getStatements(ledger.database).selectTractors.all();
}

export function listActiveTractors(ledger: Ledger): Tractor[] {
  return listTractors(ledger).filter((tractor) => !tractor.archived);
}

/** Includes archived tractors. */
export function listTractorSummaries(
  ledger: Ledger,
  fleetHours: TractorEngineHours[] = listEngineHours(ledger, listTractors(ledger)),
): TractorSummary[] {
  const consumptionRows = getStatements(ledger.database).selectLatestConsumption.all();
  return fleetHours.map(({ tractor, currentHours, currentReading }) => ({
    ...tractor,
    hourMeter: currentHours,
    meterReading: currentReading,
    litresPerHour: consumptionRows.find((row) => row.tractorId === tractor.id)?.litresPerHour ?? null,
  }));
}

export function findTractorSummary(ledger: Ledger, tractorId: string): TractorSummary | null {
  return listTractorSummaries(ledger).find((tractor) => tractor.id === tractorId) ?? null;
}

/** Tasks that count from the tractor's starting value follow a correction of that value. */
function correctTaskStartingPoints(ledger: Ledger, storedTractor: Tractor, initialHourMeter: string): void {
  const tasks = ledger.database
    .select({ id: maintenanceTasks.id })
    .from(maintenanceTasks)
    .where(
      and(
        eq(maintenanceTasks.tractorId, storedTractor.id),
        eq(maintenanceTasks.lastDoneHours, storedTractor.initialHourMeter),
        eq(maintenanceTasks.deleted, false),
      ),
    )
    .all();
  for (const { id } of tasks)
    updateRecord(ledger, 'maintenanceTask', id, { lastDoneHours: initialHourMeter });
}

export function saveTractor(
  ledger: Ledger,
  input: PayloadInput<'tractor'>,
  tractorId: string = ledger.createId(),
): Tractor {
  return runWrite(ledger, () => {
    const storedTractor = findRecord(ledger, 'tractor', tractorId);
    if (storedTractor && storedTractor.initialHourMeter !== input.initialHourMeter) {
      correctTaskStartingPoints(ledger, storedTractor, input.initialHourMeter);
    }
    return saveRecord(ledger, 'tractor', input, tractorId);
  });
}
