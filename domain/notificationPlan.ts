import { groupItems, removeDuplicates } from './collections';
import { toBusinessDate, toLocalDate } from './dates';
import type { MaintenanceStatus } from './maintenance';
import { sumPaise } from './money';
import {
  getNextReminderTime,
  getPendingReminderTime,
  REMINDER_HOUR,
  type ReminderSchedule,
} from './reminders';

/** iOS keeps 64 pending notifications and silently drops the rest. */
export const MAX_SCHEDULED_NOTIFICATIONS = 60;
const MAX_DAILY_FARMER_NOTIFICATIONS = 3;
const OCCURRENCES_PER_FARMER = 8;
const NOTIFIED_STATES = ['due', 'overdue'] as const;

export interface Debtor extends ReminderSchedule {
  id: string;
  name: string;
  balancePaise: number;
}

export interface ServiceCycle extends Pick<MaintenanceStatus, 'state' | 'dueDate' | 'overdueDate'> {
  /** Identifies one task between two services. */
  id: string;
  tractorId: string;
  tractorName: string;
  taskName: string;
}

export type Reminder = { id: string } & (
  | { kind: 'farmer'; debtor: Debtor }
  | { kind: 'collection'; farmerCount: number; totalPaise: number }
  | { kind: 'maintenance'; cycle: ServiceCycle; state: (typeof NOTIFIED_STATES)[number] }
);

export type ScheduledReminder = Reminder & {
  triggerAt: Date;
  /** 0 for the next reminder of a farmer or task, and one more for each weekly repeat. */
  repeatIndex: number;
};

export interface NotificationPlan {
  /** Maintenance that is already due. The caller presents each id once. */
  due: Reminder[];
  scheduled: ScheduledReminder[];
}

interface DebtorGroup {
  debtors: Debtor[];
  totalPaise: number;
}

interface Occurrence {
  time: number;
  group: DebtorGroup;
  repeatIndex: number;
}

/** Debtors with equal keys have the same reminder times, so their repeats are calculated once. */
function getScheduleKey(debtor: Debtor, now: Date): string {
  const nextTime = getNextReminderTime(debtor, now)?.getTime();
  return getPendingReminderTime(debtor.reminderAt, now)
    ? `${nextTime}:${debtor.oldestUnpaidDate}`
    : `${nextTime}`;
}

/** `debtors` must share one schedule key. */
function listOccurrences(debtors: Debtor[], now: Date): Occurrence[] {
  const [schedule] = debtors;
  const group = { debtors, totalPaise: sumPaise(debtors.map(({ balancePaise }) => balancePaise)) };
  const occurrences: Occurrence[] = [];
  let previousTime = now;
  for (let repeatIndex = 0; schedule && repeatIndex < OCCURRENCES_PER_FARMER; repeatIndex++) {
    const nextTime = getNextReminderTime(schedule, previousTime);
    if (!nextTime) break;
    occurrences.push({ time: nextTime.getTime(), group, repeatIndex });
    previousTime = nextTime;
  }
  return occurrences;
}

function buildFarmerReminders({ time, group, repeatIndex }: Occurrence): ScheduledReminder[] {
  return group.debtors.map((debtor) => ({
    id: `farmer:${debtor.id}:${time}`,
    kind: 'farmer',
    debtor,
    triggerAt: new Date(time),
    repeatIndex,
  }));
}

/** `occurrences` must share one date. A merged reminder takes the earliest of their times. */
function buildDailyReminders(occurrences: Occurrence[]): ScheduledReminder[] {
  // A `reminderAt` before `REMINDER_HOUR` can give one group two occurrences on a date.
  const groups = removeDuplicates(occurrences.map(({ group }) => group));
  const farmerCount = groups.reduce((count, { debtors }) => count + debtors.length, 0);
  if (farmerCount <= MAX_DAILY_FARMER_NOTIFICATIONS) return occurrences.flatMap(buildFarmerReminders);

  const earliestTime = Math.min(...occurrences.map(({ time }) => time));
  return [
    {
      id: `collection:${earliestTime}`,
      kind: 'collection',
      farmerCount,
      totalPaise: sumPaise(groups.map(({ totalPaise }) => totalPaise)),
      triggerAt: new Date(earliestTime),
      repeatIndex: Math.min(...occurrences.map(({ repeatIndex }) => repeatIndex)),
    },
  ];
}

function listFarmerReminders(debtors: Debtor[], now: Date): ScheduledReminder[] {
  const debtorGroups = [...groupItems(debtors, (debtor) => getScheduleKey(debtor, now)).values()];
  const occurrences = debtorGroups.flatMap((group) => listOccurrences(group, now));
  const occurrencesByDate = groupItems(occurrences, ({ time }) => toBusinessDate(new Date(time)));
  return [...occurrencesByDate.values()].flatMap(buildDailyReminders);
}

function buildMaintenanceReminder(cycle: ServiceCycle, state: (typeof NOTIFIED_STATES)[number]): Reminder {
  return { id: `maintenance:${cycle.id}:${state}`, kind: 'maintenance', cycle, state };
}

/** Only day intervals can be scheduled: engine hours are unknown until a fill or service records them. */
function listFutureMaintenanceReminders(cycle: ServiceCycle): ScheduledReminder[] {
  const currentStateIndex = NOTIFIED_STATES.findIndex((state) => state === cycle.state);
  return NOTIFIED_STATES.slice(currentStateIndex + 1).flatMap((state) => {
    const date = state === 'due' ? cycle.dueDate : cycle.overdueDate;
    if (date === null) return [];
    return {
      ...buildMaintenanceReminder(cycle, state),
      triggerAt: toLocalDate(date, REMINDER_HOUR),
      repeatIndex: 0,
    };
  });
}

/** Within the platform limit, every next reminder takes precedence over any repeat, and then the nearest. */
export function buildNotificationPlan(
  debtors: Debtor[],
  cycles: ServiceCycle[],
  now: Date,
): NotificationPlan {
  return {
    due: cycles.flatMap((cycle) =>
      cycle.state === 'ok' ? [] : buildMaintenanceReminder(cycle, cycle.state),
    ),
    scheduled: [...listFarmerReminders(debtors, now), ...cycles.flatMap(listFutureMaintenanceReminders)]
      .sort(
        (left, right) =>
          left.repeatIndex - right.repeatIndex || left.triggerAt.getTime() - right.triggerAt.getTime(),
      )
      .slice(0, MAX_SCHEDULED_NOTIFICATIONS),
  };
}
