import { sql } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { memoizePerDatabase } from '@/db/statements';
import type { Tractor } from '@/domain/entities';
import { calculateEngineHours, type EngineHours, type MeterEvent } from '@/domain/hourMeter';

export interface TractorMeterEvent extends MeterEvent {
  id: string;
  tractorId: string;
  /** `null` for a fill. */
  taskId: string | null;
  date: string;
}

/**
 * Readings increase on each meter, so only the last events of each meter affect the engine hours. Selecting
 * those by index seeks makes the cost independent of the length of the history.
 */
const DECISIVE_EVENTS = sql`(
  with replacements as (
    select id, tractor_id, date, created_at from fuel_fills where is_new_meter = 1 and deleted = 0
  ),
  meter_ends as (
    select tractor_id, date, created_at from replacements
    union all select id, '9999', '' from tractors
  ),
  last_services as materialized (
    select service.id, task.tractor_id, service.task_id, service.date, service.created_at, service.hour_meter
    from meter_ends
    join maintenance_tasks task on task.tractor_id = meter_ends.tractor_id and task.deleted = 0
    join service_records service on service.id = (
      select id from service_records
      where task_id = task.id and deleted = 0 and (date, created_at) < (meter_ends.date, meter_ends.created_at)
      order by date desc, created_at desc, id desc limit 1
    )
  ),
  cutoffs as (
    select * from meter_ends union all select tractor_id, date, created_at from last_services where hour_meter is null
  ),
  last_fills as (
    select (
      select id from fuel_fills
      where tractor_id = cutoffs.tractor_id and deleted = 0 and hour_meter is not null
        and (date, created_at) < (cutoffs.date, cutoffs.created_at)
      order by date desc, created_at desc, id desc limit 1
    ) as id
    from cutoffs
  )
  select id, tractor_id, task_id, date, created_at, hour_meter, 0 as is_new_meter from last_services
  union
  select id, tractor_id, null, date, created_at, hour_meter, is_new_meter from fuel_fills
  where id in (select id from last_fills union all select id from replacements)
)`;

const getEventsStatement = memoizePerDatabase((database) =>
  database
    .select({
      id: sql<string>`id`,
      tractorId: sql<string>`tractor_id`,
      taskId: sql<string | null>`task_id`,
      date: sql<string>`date`,
      hourMeter: sql<string | null>`hour_meter`,
      isNewMeter: sql`is_new_meter`.mapWith(Boolean),
    })
    .from(DECISIVE_EVENTS)
    .orderBy(sql`date, created_at, id`)
    .prepare(),
);

export interface TractorEngineHours extends EngineHours<TractorMeterEvent> {
  tractor: Tractor;
}

/** Derives the engine hours of each of `tractors`. `events` includes the latest service of every task. */
export function listEngineHours(ledger: Ledger, tractors: Tractor[]): TractorEngineHours[] {
  const events = getEventsStatement(ledger.database).all();
  return tractors.map((tractor) => ({
    tractor,
    ...calculateEngineHours(
      tractor.initialHourMeter,
      events.filter((event) => event.tractorId === tractor.id),
    ),
  }));
}
