import { and, count, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { NEWEST_INTERVAL_FIRST } from '@/db/caches/fuelIntervals';
import type { Ledger } from '@/db/ledger';
import { deleteRecord, findStoredRecords, saveRecord } from '@/db/records';
import { fuelIntervals, IS_ALERT, tractors } from '@/db/schema';
import { memoizePerDatabase } from '@/db/statements';
import type { Implement, Payload } from '@/domain/entities';
import { calculateExcessConsumption, type ExcessConsumption } from '@/domain/fuelAlerts';
import { deriveFuelAlertDismissalId } from '@/domain/ids';

type FuelAlertKey = Payload<'fuelAlertDismissal'>;

export interface FuelAlert extends FuelAlertKey, ExcessConsumption {
  tractorName: string;
  fromDate: string;
  toDate: string;
  litresPerHour: number;
  baselineLitresPerHour: number;
  /** Set when the interval's main implement differs from the baseline's. */
  implementChange: { current: Implement; usual: Implement } | null;
}

const IS_OPEN_ALERT = and(
  IS_ALERT,
  eq(tractors.archived, false),
  eq(tractors.deleted, false),
  sql`not exists (
    select 1 from fuel_alert_dismissals dismissal
    where dismissal.to_fill_id = ${fuelIntervals.toFillId}
      and dismissal.from_fill_id = ${fuelIntervals.fromFillId} and dismissal.deleted = 0
  )`,
);

/** The main implement is the one with the highest value of work, the only measure common to all units. */
function selectMainImplementId(fromDate: SQLWrapper, toDate: SQLWrapper): SQL<string | null> {
  return sql`(
    select session.implement_id from account_entries entry cross join work_sessions session on session.id = entry.id
    where entry.tractor_id = ${fuelIntervals.tractorId} and entry.date between ${fromDate} and ${toDate}
    group by session.implement_id having session.implement_id is not null
    order by sum(session.amount_paise) desc, count(*) desc limit 1
  )`;
}

/** Lists the newest `limit` undismissed alerts of active tractors. */
export function listOpenFuelAlerts(
  ledger: Ledger,
  { tractorId, limit }: { tractorId?: string; limit: number },
): FuelAlert[] {
  const rows = ledger.database
    .select({
      tractorId: fuelIntervals.tractorId,
      tractorName: tractors.name,
      fromFillId: fuelIntervals.fromFillId,
      toFillId: fuelIntervals.toFillId,
      fromDate: fuelIntervals.fromDate,
      toDate: fuelIntervals.toDate,
      litres: fuelIntervals.litres,
      costPaise: fuelIntervals.costPaise,
      // An alert always has a figure and a baseline.
      litresPerHour: sql<number>`${fuelIntervals.litresPerHour}`,
      baselineLitresPerHour: sql<number>`${fuelIntervals.baselineLitresPerHour}`,
      currentImplementId: selectMainImplementId(fuelIntervals.fromDate, fuelIntervals.toDate),
      usualImplementId: selectMainImplementId(fuelIntervals.baselineFromDate, fuelIntervals.fromDate),
    })
    .from(fuelIntervals)
    .innerJoin(tractors, eq(tractors.id, fuelIntervals.tractorId))
    .where(and(IS_OPEN_ALERT, tractorId === undefined ? undefined : eq(fuelIntervals.tractorId, tractorId)))
    .orderBy(...NEWEST_INTERVAL_FIRST)
    .limit(limit)
    .all();

  const implementIds = rows
    .flatMap((row) => [row.currentImplementId, row.usualImplementId])
    .filter((id) => id !== null);
  const mainImplements = findStoredRecords(ledger, 'implement', implementIds);
  return rows.map(({ currentImplementId, usualImplementId, ...interval }) => {
    const current = mainImplements.find(({ id }) => id === currentImplementId);
    const usual = mainImplements.find(({ id }) => id === usualImplementId);
    const implementChange = current && usual && current !== usual ? { current, usual } : null;
    return { ...interval, ...calculateExcessConsumption(interval), implementChange };
  });
}

/** CROSS JOIN keeps `tractors` as the outer table, so that each count reads one range of a covering index. */
const getCountStatement = memoizePerDatabase((database) =>
  database
    .select({ tractorId: tractors.id, alertCount: count() })
    .from(tractors)
    .crossJoin(fuelIntervals)
    .where(and(eq(tractors.id, fuelIntervals.tractorId), IS_OPEN_ALERT))
    .groupBy(tractors.id)
    .prepare(),
);

/** Omits tractors without an open alert. */
export function countOpenFuelAlertsByTractor(ledger: Ledger): { tractorId: string; alertCount: number }[] {
  return getCountStatement(ledger.database).all();
}

export function countOpenFuelAlerts(ledger: Ledger): number {
  return countOpenFuelAlertsByTractor(ledger).reduce((total, { alertCount }) => total + alertCount, 0);
}

export function dismissFuelAlert(ledger: Ledger, { tractorId, fromFillId, toFillId }: FuelAlertKey): void {
  saveRecord(
    ledger,
    'fuelAlertDismissal',
    { tractorId, fromFillId, toFillId },
    deriveFuelAlertDismissalId(fromFillId, toFillId),
  );
}

export function reopenFuelAlert(ledger: Ledger, { fromFillId, toFillId }: FuelAlertKey): void {
  deleteRecord(ledger, 'fuelAlertDismissal', deriveFuelAlertDismissalId(fromFillId, toFillId));
}
