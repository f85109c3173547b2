import { and, between, desc, eq, gt, isNotNull, lt, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { decodeRecords } from '@/db/findRecords';
import { fuelFillPositions, fuelFills, fuelIntervals } from '@/db/schema';
import { isInJsonArray, memoizePerDatabase, upsertRows } from '@/db/statements';
import { ALL_TIME } from '@/domain/aging';
import type { DateRange } from '@/domain/dates';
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
  const [from, to] = [sql.placeholder('from'), sql.placeholder('to')];
  const isTractorFill = and(
    eq(fuelFills.tractorId, sql.placeholder('tractorId')),
    eq(fuelFills.deleted, false),
  );
  const isTractorInterval = eq(fuelIntervals.tractorId, sql.placeholder('tractorId'));
  const isMeasuredInterval = and(isTractorInterval, isNotNull(fuelIntervals.litresPerHour));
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
    selectFills: database
      .select()
      .from(fuelFills)
      .where(and(isTractorFill, between(fuelFills.date, from, to)))
      .orderBy(fuelFills.date, fuelFills.createdAt, fuelFills.id)
      .prepare(),
    selectBaselineBefore: database
      .select()
      .from(fuelIntervals)
      .where(and(isMeasuredInterval, lt(fuelIntervals.toDate, date)))
      .orderBy(...NEWEST_INTERVAL_FIRST)
      .limit(BASELINE_INTERVAL_COUNT)
      .prepare(),
    // The first measured interval after a fill can contain it, and is then in the baseline of the next ones.
    selectLastDependentInterval: database
      .select({ toDate: fuelIntervals.toDate })
      .from(fuelIntervals)
      .where(and(isMeasuredInterval, gt(fuelIntervals.toDate, date)))
      .orderBy(fuelIntervals.toDate)
      .limit(1)
      .offset(BASELINE_INTERVAL_COUNT)
      .prepare(),
    deleteIntervals: database
      .delete(fuelIntervals)
      .where(and(isTractorInterval, between(fuelIntervals.toDate, from, to)))
      .prepare(),
  };
});

/** Rebuilds the tractor's intervals that can depend on a fill dated in `changedRange`. */
export function rebuildIntervals(database: Database, tractorId: string, changedRange: DateRange): void {
  const statements = getStatements(database);
  const { from } = changedRange;
  const to =
    statements.selectLastDependentInterval.get({ tractorId, date: changedRange.to })?.toDate ?? ALL_TIME.to;
  const openingDate = statements.selectFullTankBefore.get({ tractorId, date: from })?.date ?? from;
  const fills = decodeRecords(
    'fuelFill',
    statements.selectFills.values({ tractorId, from: openingDate, to }),
  );
  const intervals = assessFuelIntervals(
    buildFuelIntervals(fills).filter((interval) => interval.toDate >= from),
    statements.selectBaselineBefore.all({ tractorId, date: from }).reverse(),
  );
  statements.deleteIntervals.run({ tractorId, from, to });
  upsertRows(
    database,
    fuelIntervals,
    intervals.map((interval) => ({ ...interval, tractorId })),
  );
}

/** Stores the positions of the fills with `fillIds`. Returns the range of their old and new dates on each tractor. */
export function updateFillPositions(database: Database, fillIds: readonly string[]): Map<string, DateRange> {
  const changedRanges = new Map<string, DateRange>();
  if (fillIds.length === 0) return changedRanges;
  const statements = getStatements(database);
  const parameters = { fillIds: JSON.stringify(fillIds) };
  const currentPositions = statements.selectCurrentPositions.all(parameters);

  for (const { tractorId, date } of [
    ...statements.selectPreviousPositions.all(parameters),
    ...currentPositions,
  ]) {
    const { from = date, to = date } = changedRanges.get(tractorId) ?? {};
    changedRanges.set(tractorId, { from: date < from ? date : from, to: date > to ? date : to });
  }
  upsertRows(database, fuelFillPositions, currentPositions);
  return changedRanges;
}

/** Updates `fuel_intervals` after the fills with `fillIds` were created, edited or deleted. */
export function refreshFuelIntervals(database: Database, fillIds: readonly string[]): void {
  for (const [tractorId, changedRange] of updateFillPositions(database, fillIds)) {
    rebuildIntervals(database, tractorId, changedRange);
  }
}
