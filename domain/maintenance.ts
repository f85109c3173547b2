import Big from 'big.js';

import { addDays, countDaysBetween, type BusinessDate } from './dates';
import type { MaintenanceTask, MaintenanceType, Payload } from './entities';

const OVERDUE_HOURS_RATIO = 0.1;
const OVERDUE_DAY_COUNT = 7;

export type MaintenanceInterval = Pick<MaintenanceTask, 'intervalHours' | 'intervalDays'>;

export const STANDARD_MAINTENANCE_TYPES = [
  'engine_oil',
  'hydraulic_filter',
  'greasing',
] as const satisfies MaintenanceType[];
export type StandardMaintenanceType = (typeof STANDARD_MAINTENANCE_TYPES)[number];

/** Starting values that the owner adjusts to the tractor's manual. */
export const STANDARD_INTERVAL_HOURS: Record<StandardMaintenanceType, number> = {
  engine_oil: 250,
  hydraulic_filter: 500,
  greasing: 50,
};

export type MaintenanceState = 'ok' | 'due' | 'overdue';

export interface ServicePoint {
  date: BusinessDate;
  engineHours: string;
}

/** The hour members are `null` without an hour interval, and the date members without a day interval. */
export interface MaintenanceStatus {
  state: MaintenanceState;
  /** The elapsed share of the interval that ends first. It exceeds 1 after the task is due. */
  progress: number;
  limitingUnit: 'hours' | 'days';
  /** Measured in `limitingUnit`; negative after the task is due. */
  remainingAmount: number;
  dueHours: string | null;
  dueDate: BusinessDate | null;
  overdueDate: BusinessDate | null;
}

type Countdown = Pick<MaintenanceStatus, 'state' | 'progress' | 'limitingUnit' | 'remainingAmount'>;

const STATE_SEVERITY: Record<MaintenanceState, number> = { ok: 0, due: 1, overdue: 2 };
const IDLE_COUNTDOWN: Countdown = { state: 'ok', progress: 0, limitingUnit: 'hours', remainingAmount: 0 };

/** A `custom` task has no default interval. */
export function buildDefaultTask(
  tractorId: string,
  type: MaintenanceType,
  startingPoint: ServicePoint,
): Payload<'maintenanceTask'> {
  return {
    tractorId,
    type,
    label: null,
    intervalHours: type === 'custom' ? null : STANDARD_INTERVAL_HOURS[type],
    intervalDays: null,
    lastDoneAt: startingPoint.date,
    lastDoneHours: startingPoint.engineHours,
  };
}

/** Sorts the most urgent first. */
export function compareUrgency(left: Countdown, right: Countdown): number {
  return STATE_SEVERITY[right.state] - STATE_SEVERITY[left.state] || right.progress - left.progress;
}

function getState(excess: Big, gracePeriod: Big): MaintenanceState {
  if (excess.gte(gracePeriod)) return 'overdue';
  return excess.gte(0) ? 'due' : 'ok';
}

function buildCountdown(limitingUnit: Countdown['limitingUnit'], interval: number, elapsed: Big): Countdown {
  const gracePeriod =
    limitingUnit === 'hours' ? new Big(interval).times(OVERDUE_HOURS_RATIO) : new Big(OVERDUE_DAY_COUNT);
  return {
    state: getState(elapsed.minus(interval), gracePeriod),
    progress: Math.max(0, elapsed.toNumber() / interval),
    limitingUnit,
    remainingAmount: new Big(interval).minus(elapsed).toNumber(),
  };
}

/** With both intervals set, the more urgent one decides the state. */
export function calculateMaintenanceStatus(
  { intervalHours, intervalDays }: MaintenanceInterval,
  lastService: ServicePoint,
  current: ServicePoint,
): MaintenanceStatus {
  const countdowns: Countdown[] = [];
  if (intervalHours !== null) {
    countdowns.push(
      buildCountdown('hours', intervalHours, new Big(current.engineHours).minus(lastService.engineHours)),
    );
  }
  if (intervalDays !== null) {
    countdowns.push(
      buildCountdown('days', intervalDays, new Big(countDaysBetween(lastService.date, current.date))),
    );
  }
  const dueDate = intervalDays === null ? null : addDays(lastService.date, intervalDays);
  return {
    ...(countdowns.sort(compareUrgency)[0] ?? IDLE_COUNTDOWN),
    dueHours: intervalHours === null ? null : new Big(lastService.engineHours).plus(intervalHours).toFixed(),
    dueDate,
    overdueDate: dueDate === null ? null : addDays(dueDate, OVERDUE_DAY_COUNT),
  };
}
