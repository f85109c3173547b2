import { addDays, toLocalDate } from './dates';
import { buildNotificationPlan, MAX_SCHEDULED_NOTIFICATIONS } from './notificationPlan';

const NOW = toLocalDate('2026-11-18', 10);
const cycle = {
  id: 'oil',
  tractorId: 'tractor',
  tractorName: 'Swaraj',
  taskName: 'Engine oil',
  dueDate: '2026-12-01',
  overdueDate: '2026-12-08',
};

function buildDebtors(count, { daysApart }) {
  return Array.from({ length: count }, (_, index) => ({
    id: `farmer-${index}`,
    name: `Farmer ${index}`,
    balancePaise: 100_000,
    oldestUnpaidDate: addDays('2026-09-01', -index * daysApart),
    reminderAt: null,
  }));
}

describe('farmer reminders', () => {
  it('keeps three simultaneous reminders separate', () => {
    const { scheduled } = buildNotificationPlan(buildDebtors(3, { daysApart: 0 }), [], NOW);
    expect(scheduled.slice(0, 3).map(({ kind }) => kind)).toEqual(['farmer', 'farmer', 'farmer']);
  });

  it('merges four simultaneous reminders into one for the collection list', () => {
    const { scheduled } = buildNotificationPlan(buildDebtors(4, { daysApart: 0 }), [], NOW);
    expect(scheduled[0]).toMatchObject({ kind: 'collection', farmerCount: 4, totalPaise: 400_000 });
  });

  it('merges four reminders of one day at the earliest of their times', () => {
    const debtors = buildDebtors(4, { daysApart: 0 }).map((debtor, index) => ({
      ...debtor,
      reminderAt: toLocalDate('2026-11-20', 11 + index).toISOString(),
    }));
    expect(buildNotificationPlan(debtors, [], NOW).scheduled[0]).toMatchObject({
      kind: 'collection',
      farmerCount: 4,
      triggerAt: toLocalDate('2026-11-20', 11),
    });
  });

  it('counts a farmer once when a promised time precedes the weekly reminder of that day', () => {
    const reminderAt = toLocalDate('2026-11-19', 7).toISOString();
    const debtors = buildDebtors(4, { daysApart: 0 }).map((debtor) => ({ ...debtor, reminderAt }));
    expect(buildNotificationPlan(debtors, [], NOW).scheduled[0]).toMatchObject({
      farmerCount: 4,
      totalPaise: 400_000,
    });
  });

  it.each([21, 300])('stays within the platform limit for %i overdue farmers', (farmerCount) => {
    const { scheduled } = buildNotificationPlan(buildDebtors(farmerCount, { daysApart: 1 }), [], NOW);
    expect(scheduled.length).toBeLessThanOrEqual(MAX_SCHEDULED_NOTIFICATIONS);
  });

  it('covers each of 300 overdue farmers in the next seven days', () => {
    const { scheduled } = buildNotificationPlan(buildDebtors(300, { daysApart: 1 }), [], NOW);
    const firstWeek = scheduled.filter(({ triggerAt }) => triggerAt < toLocalDate('2026-11-25', 10));
    expect(firstWeek.reduce((total, { farmerCount }) => total + farmerCount, 0)).toBe(300);
  });

  it('keeps a distant promised date when weekly repeats fill the limit', () => {
    const [firstDebtor, ...otherDebtors] = buildDebtors(21, { daysApart: 1 });
    const promisedTime = toLocalDate('2027-04-15', 9);
    const debtors = [{ ...firstDebtor, reminderAt: promisedTime.toISOString() }, ...otherDebtors];
    expect(buildNotificationPlan(debtors, [], NOW).scheduled).toContainEqual(
      expect.objectContaining({ triggerAt: promisedTime }),
    );
  });
});

describe('maintenance reminders', () => {
  it('schedules the due and overdue dates of a task', () => {
    expect(buildNotificationPlan([], [{ ...cycle, state: 'ok' }], NOW)).toMatchObject({
      due: [],
      scheduled: [
        { state: 'due', triggerAt: toLocalDate('2026-12-01', 9) },
        { state: 'overdue', triggerAt: toLocalDate('2026-12-08', 9) },
      ],
    });
  });

  it('does not schedule the due date of a task that engine hours made due earlier', () => {
    expect(buildNotificationPlan([], [{ ...cycle, state: 'due' }], NOW)).toMatchObject({
      due: [{ state: 'due' }],
      scheduled: [{ state: 'overdue' }],
    });
  });

  it('reports only the overdue state of an overdue task', () => {
    expect(buildNotificationPlan([], [{ ...cycle, state: 'overdue' }], NOW)).toMatchObject({
      due: [{ state: 'overdue' }],
      scheduled: [],
    });
  });
});
