import { toLocalDate } from './dates';
import type { MaintenanceStatus } from './maintenance';
import { sumPaise } from './money';
import { getNextReminderTime, REMINDER_HOUR, type ReminderSchedule } from './reminders';

/** iOS keeps 64 pending notifications and silently drops the rest. */
export const MAX_SCHEDULED_NOTIFICATIONS = 60;
const MAX_SIMULTANEOUS_FARMER_NOTIFICATIONS = 3;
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

interface Occurrence {
  debtor: Debtor;
  repeatIndex: number;
}

function groupOccurrencesByTime(debtors: Debtor[], now: Date): Map<number, Occurrence[]> {
  const occurrencesByTime = new Map<number, Occurrence[]>();
  for (const debtor of debtors) {
    let triggerAt = getNextReminderTime(debtor, now);
    for (let repeatIndex = 0; triggerAt && repeatIndex < OCCURRENCES_PER_FARMER; repeatIndex++) {
      const occurrences = occurrencesByTime.get(triggerAt.getTime()) ?? [];
      occurrences.push({ debtor, repeatIndex });
      occurrencesByTime.set(triggerAt.getTime(), occurrences);
      triggerAt = getNextReminderTime(debtor, triggerAt);
    }
  }
  return occurrencesByTime;
}

function buildFarmerReminders(time: number, occurrences: Occurrence[]): ScheduledReminder[] {
  const triggerAt = new Date(time);
  if (occurrences.length <= MAX_SIMULTANEOUS_FARMER_NOTIFICATIONS) {
    return occurrences.map((occurrence) => ({
      ...occurrence,
      id: `farmer:${occurrence.debtor.id}:${time}`,
      kind: 'farmer',
      triggerAt,
    }));
  }
  return [
    {
      id: `collection:${time}`,
      kind: 'collection',
      farmerCount: occurrences.length,
      totalPaise: sumPaise(occurrences.map(({ debtor }) => debtor.balancePaise)),
      triggerAt,
      repeatIndex: occurrences.reduce((lowest, { repeatIndex }) => Math.min(lowest, repeatIndex), Infinity),
    },
  ];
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
  const farmerReminders = [...groupOccurrencesByTime(debtors, now)].flatMap(([time, occurrences]) =>
    buildFarmerReminders(time, occurrences),
  );
  return {
    due: cycles.flatMap((cycle) =>
      cycle.state === 'ok' ? [] : buildMaintenanceReminder(cycle, cycle.state),
    ),
    scheduled: [...farmerReminders, ...cycles.flatMap(listFutureMaintenanceReminders)]
      .sort(
        (left, right) =>
          left.repeatIndex - right.repeatIndex || left.triggerAt.getTime() - right.triggerAt.getTime(),
      )
      .slice(0, MAX_SCHEDULED_NOTIFICATIONS),
  };
}
