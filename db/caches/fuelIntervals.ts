import { and, desc, eq, gte, isNotNull, lt, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { decodeRecords } from '@/db/findRecords';
import { fuelFillPositions, fuelFills, fuelIntervals } from '@/db/schema';
import { isInJsonArray, memoizePerDatabase, upsertRows } from '@/db/statements';
import { assessFuelIntervals, BASELINE_INTERVAL_COUNT } from '@/domain/fuelAlerts';
import { buildFuelIntervals } from '@/domain/fuelIntervals';

export const NEWEST_INTERVAL_FIRST = [
  desc(fuelIntervals.toDate),
  desc(fuelIntervals.toCreatedAt),
  desc(fuelIntervals.toFillId),
];

const getStatements = memoizePerDatabase((database) => {
  const fillIds = sql.placeholder('fillIds');
  const date = sql.placeholder('date');
  const isTractorFill = and(
    eq(fuelFills.tractorId, sql.placeholder('tractorId')),
    eq(fuelFills.deleted, false),
  );
  const isTractorInterval = eq(fuelIntervals.tractorId, sql.placeholder('tractorId'));
  return {
    selectPreviousPositions: database
      .select()
      .from(fuelFillPositions)
      .where(isInJsonArray(fuelFillPositions.fillId, fillIds))
      .prepare(),
    selectCurrentPositions: database
      .select({ fillId: fuelFills.id, tractorId: fuelFills.tractorId, date: fuelFills.date })
      .from(fuelFills)
      .where(isInJsonArray(fuelFills.id, fillIds))
      .prepare(),
    selectFullTankBefore: database
      .select({ date: fuelFills.date })
      .from(fuelFills)
      .where(and(isTractorFill, eq(fuelFills.fullTank, true), lt(fuelFills.date, date)))
      .orderBy(desc(fuelFills.date))
      .limit(1)
      .prepare(),
    selectFillsFrom: database
      .select()
      .from(fuelFills)
      .where(and(isTractorFill, gte(fuelFills.date, date)))
      .orderBy(fuelFills.date, fuelFills.createdAt, fuelFills.id)
      .prepare(),
    selectBaselineBefore: database
      .select()
      .from(fuelIntervals)
      .where(and(isTractorInterval, isNotNull(fuelIntervals.litresPerHour), lt(fuelIntervals.toDate, date)))
      .orderBy(...NEWEST_INTERVAL_FIRST)
      .limit(BASELINE_INTERVAL_COUNT)
      .prepare(),
    deleteIntervalsFrom: database
      .delete(fuelIntervals)
      .where(and(isTractorInterval, gte(fuelIntervals.toDate, date)))
      .prepare(),
  };
});

/** Rebuilds the intervals that end on or after `date`. Earlier ones cannot depend on a fill of that date. */
export function rebuildIntervalsFrom(database: Database, tractorId: string, date: string): void {
  const statements = getStatements(database);
  const openingDate = statements.selectFullTankBefore.get({ tractorId, date })?.date ?? date;
  const fills = decodeRecords(
    'fuelFill',
    statements.selectFillsFrom.values({ tractorId, date: openingDate }),
  );
  const intervals = assessFuelIntervals(
    buildFuelIntervals(fills).filter((interval) => interval.toDate >= date),
    statements.selectBaselineBefore.all({ tractorId, date }).reverse(),
  );
  statements.deleteIntervalsFrom.run({ tractorId, date });
  upsertRows(
    database,
    fuelIntervals,
    intervals.map((interval) => ({ ...interval, tractorId })),
  );
}

/** Stores the positions of the fills with `fillIds`. Returns the earliest date that they affect on each tractor. */
export function updateFillPositions(database: Database, fillIds: readonly string[]): Map<string, string> {
  const earliestDates = new Map<string, string>();
  if (fillIds.length === 0) return earliestDates;
  const statements = getStatements(database);
  const parameters = { fillIds: JSON.stringify(fillIds) };
  const currentPositions = statements.selectCurrentPositions.all(parameters);

  for (const { tractorId, date } of [
    ...statements.selectPreviousPositions.all(parameters),
    ...currentPositions,
  ]) {
    if (date <= (earliestDates.get(tractorId) ?? date)) earliestDates.set(tractorId, date);
  }
  upsertRows(database, fuelFillPositions, currentPositions);
  return earliestDates;
}

/** Updates `fuel_intervals` after the fills with `fillIds` were created, edited or deleted. */
export function refreshFuelIntervals(database: Database, fillIds: readonly string[]): void {
  for (const [tractorId, date] of updateFillPositions(database, fillIds)) {
    rebuildIntervalsFrom(database, tractorId, date);
  }
}
