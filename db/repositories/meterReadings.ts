import { and, asc, desc, eq, isNotNull, ne, sql } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { findRecord } from '@/db/records';
import { fuelFills } from '@/db/schema';
import { toBusinessDate } from '@/domain/dates';
import { findReadingViolation, type MeterReading, type ReadingViolation } from '@/domain/hourMeter';

/** Sorts after every date and timestamp. */
const MAX_SORT_KEY = '9999';

/** The position of a fill or a service in its tractor's history. */
export interface ReadingPosition {
  tractorId: string;
  date: string;
  /** The record being edited. A new record sorts last among those of its date. */
  record?: { id: string; createdAt: string } | null;
}

type AdjacentReading = MeterReading & { date: string };

function findAdjacentReading(
  ledger: Ledger,
  { tractorId, date, record }: ReadingPosition,
  side: 'previous' | 'next',
): AdjacentReading | undefined {
  const orderColumns = [fuelFills.date, fuelFills.createdAt, fuelFills.id];
  const position = [date, record?.createdAt ?? MAX_SORT_KEY, record?.id ?? ''];
  return ledger.database
    .select({
      date: fuelFills.date,
      hourMeter: sql<string>`${fuelFills.hourMeter}`,
      isNewMeter: fuelFills.isNewMeter,
    })
    .from(fuelFills)
    .where(
      and(
        eq(fuelFills.tractorId, tractorId),
        eq(fuelFills.deleted, false),
        isNotNull(fuelFills.hourMeter),
        record ? ne(fuelFills.id, record.id) : undefined,
        side === 'previous' ? sql`${orderColumns} < ${position}` : sql`${orderColumns} > ${position}`,
      ),
    )
    .orderBy(...orderColumns.map(side === 'previous' ? desc : asc))
    .limit(1)
    .get();
}

/** Returns the reading of the fill before `position`, or the starting value if that was read by then. */
export function findPreviousReading(ledger: Ledger, position: ReadingPosition): string | null {
  return (
    findAdjacentReading(ledger, position, 'previous')?.hourMeter ?? findStartingReading(ledger, position)
  );
}

function findStartingReading(ledger: Ledger, { tractorId, date }: ReadingPosition): string | null {
  const tractor = findRecord(ledger, 'tractor', tractorId);
  return tractor && toBusinessDate(new Date(tractor.createdAt)) <= date ? tractor.initialHourMeter : null;
}

/** Compares a fill's reading with the adjacent fills. The first fill may equal the tractor's starting value. */
export function findFillReadingViolation(
  ledger: Ledger,
  position: ReadingPosition,
  reading: MeterReading,
): ReadingViolation | null {
  const previous = findAdjacentReading(ledger, position, 'previous');
  const startingReading = previous || reading.isNewMeter ? null : findStartingReading(ledger, position);
  if (startingReading !== null && Number(reading.hourMeter) < Number(startingReading)) {
    return { kind: 'too_low', limit: startingReading };
  }
  return findReadingViolation(reading, { previous, next: findAdjacentReading(ledger, position, 'next') });
}

/** A service may share its reading with a fill, and its order among the fills of its own date is unknown. */
export function findServiceReadingViolation(
  ledger: Ledger,
  position: ReadingPosition,
  hourMeter: string,
): ReadingViolation | null {
  const [previous, next] = (['previous', 'next'] as const)
    .map((side) => findAdjacentReading(ledger, position, side))
    .map((reading) =>
      reading?.date === position.date || reading?.hourMeter === hourMeter ? undefined : reading,
    );
  return findReadingViolation({ hourMeter, isNewMeter: false }, { previous, next });
}
