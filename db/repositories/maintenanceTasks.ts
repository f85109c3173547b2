import { eq } from 'drizzle-orm';

import { decodeRecords } from '@/db/findRecords';
import type { Ledger } from '@/db/ledger';
import { findRecord, runWrite, saveRecord } from '@/db/records';
import { listEngineHours, type TractorEngineHours } from '@/db/repositories/engineHours';
import { listActiveTractors } from '@/db/repositories/tractors';
import { maintenanceTasks } from '@/db/schema';
import { memoizePerDatabase } from '@/db/statements';
import { toBusinessDate } from '@/domain/dates';
import type { MaintenanceTask, Payload, Tractor } from '@/domain/entities';
import { deriveMaintenanceTaskId } from '@/domain/ids';
import {
  buildDefaultTask,
  calculateMaintenanceStatus,
  compareUrgency,
  STANDARD_MAINTENANCE_TYPES,
  type MaintenanceStatus,
  type ServicePoint,
} from '@/domain/maintenance';

export interface TaskStatus extends MaintenanceStatus {
  task: MaintenanceTask;
  tractor: Tractor;
  lastService: ServicePoint;
  /** Identifies the service cycle: the id of the latest service record, or of the task before any service. */
  cycleId: string;
}

const getTasksStatement = memoizePerDatabase((database) =>
  database
    .select()
    .from(maintenanceTasks)
    .where(eq(maintenanceTasks.deleted, false))
    .orderBy(maintenanceTasks.createdAt)
    .prepare(),
);

function buildTaskStatus(
  task: MaintenanceTask,
  { tractor, currentHours, events }: TractorEngineHours,
  today: string,
): TaskStatus {
  const startingPoint = { id: task.id, date: task.lastDoneAt, engineHours: task.lastDoneHours };

  const latestService = events.findLast((event) => event.taskId === task.id && event.date >= task.lastDoneAt);
  const { id, date, engineHours } = latestService ?? startingPoint;
  const lastService = { date, engineHours };
  const status = calculateMaintenanceStatus(task, lastService, { date: today, engineHours: currentHours });
  return { ...status, task, tractor, lastService, cycleId: id };
}

/** Lists the tasks of the tractors in `fleetHours`, most urgent first. */
export function listTaskStatusesAtHours(ledger: Ledger, fleetHours: TractorEngineHours[]): TaskStatus[] {
  const today = toBusinessDate(ledger.getNow());
  const tasks = decodeRecords('maintenanceTask', getTasksStatement(ledger.database).values());
  return fleetHours
    .flatMap((engineHours) =>
      tasks
        .filter((task) => task.tractorId === engineHours.tractor.id)
        .map((task) => buildTaskStatus(task, engineHours, today)),
    )
    .sort(compareUrgency);
}

/** Lists the tasks of `tractors`, most urgent first. */
export function listTaskStatuses(
  ledger: Ledger,
  tractors: Tractor[] = listActiveTractors(ledger),
): TaskStatus[] {
  return listTaskStatusesAtHours(ledger, listEngineHours(ledger, tractors));
}

export function findTaskStatus(ledger: Ledger, taskId: string): TaskStatus | null {
  const task = findRecord(ledger, 'maintenanceTask', taskId);
  const tractor = task && findRecord(ledger, 'tractor', task.tractorId);
  if (!tractor) return null;
  return listTaskStatuses(ledger, [tractor]).find((status) => status.task.id === taskId) ?? null;
}

/** Counts the tasks of active tractors. `dueTaskCount` includes the overdue ones. */
export function countMaintenanceTasks(ledger: Ledger): {
  taskCount: number;
  dueTaskCount: number;
  overdueTaskCount: number;
} {
  const statuses = listTaskStatuses(ledger);
  return {
    taskCount: statuses.length,
    dueTaskCount: statuses.filter(({ state }) => state !== 'ok').length,
    overdueTaskCount: statuses.filter(({ state }) => state === 'overdue').length,
  };
}

/** A new standard task gets a derived id, so that two phones do not duplicate it. */
export function saveMaintenanceTask(
  ledger: Ledger,
  task: Payload<'maintenanceTask'>,
  taskId?: string,
): MaintenanceTask {
  const derivedId = task.type === 'custom' ? undefined : deriveMaintenanceTaskId(task.tractorId, task.type);
  return saveRecord(ledger, 'maintenanceTask', task, taskId ?? derivedId);
}

/** Adds engine oil, hydraulic filter and greasing to a new tractor, counted from today and its starting value. */
export function addStandardTasks(ledger: Ledger, tractor: Tractor): void {
  const startingPoint = { date: toBusinessDate(ledger.getNow()), engineHours: tractor.initialHourMeter };
  runWrite(ledger, () => {
    for (const type of STANDARD_MAINTENANCE_TYPES) {
      saveMaintenanceTask(ledger, buildDefaultTask(tractor.id, type, startingPoint));
    }
  });
}
