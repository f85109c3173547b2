import { reconcileNotifications } from '@/components/reminders/reconcileNotifications';
import { removeDuplicates } from '@/domain/collections';
import { addDays, toLocalDate } from '@/domain/dates';
import { getLocalizer } from '@/i18n/localizer';
import { addFuelFill, addMaintenanceTask, addPayment, addServiceRecord, addSession } from '@/test/builders';
import { createTestLedger, TEST_TODAY } from '@/test/createTestLedger';
import { createFakeNotifier } from '@/test/fakes/fakeNotifier';

function createFixture() {
  const ledger = createTestLedger();
  const notifier = createFakeNotifier();
  return {
    ledger,
    notifier,
    runReconciliation: (language = 'en') => reconcileNotifications(ledger, notifier, getLocalizer(language)),
    listPresentedTitles: () => notifier.presented.map(({ title }) => title),
    listScheduledTitles: () => removeDuplicates([...notifier.scheduled.values()].map(({ title }) => title)),
  };
}

function addDueTask(ledger) {
  const task = addMaintenanceTask(ledger, { intervalHours: 250, lastDoneHours: '100' });
  addFuelFill(ledger, { tractorId: task.tractorId, hourMeter: '350' });
  return task;
}

describe('farmer notifications', () => {
  it('schedules nothing again on a second launch', async () => {
    const { ledger, notifier, runReconciliation } = createFixture();
    addSession(ledger);
    await runReconciliation();
    const scheduleSpy = jest.spyOn(notifier, 'scheduleNotification');

    await runReconciliation();

    expect(scheduleSpy).not.toHaveBeenCalled();
  });

  it.each([
    ['updates the amount after a part payment', 100_000, ['Ramesh owes ₹1,400']],
    ['cancels every reminder after a full payment', 240_000, []],
  ])('%s', async (_, amountPaise, expectedTitles) => {
    const { ledger, runReconciliation, listScheduledTitles } = createFixture();
    const { farmerId } = addSession(ledger);
    await runReconciliation();

    addPayment(ledger, { farmerId, amountPaise });
    await runReconciliation();

    expect(listScheduledTitles()).toEqual(expectedTitles);
  });

  it('rewrites scheduled texts in a new language', async () => {
    const { ledger, runReconciliation, listScheduledTitles } = createFixture();
    addSession(ledger);
    await runReconciliation('en');

    await runReconciliation('hi');

    expect(listScheduledTitles()).toEqual(['Ramesh से ₹2,400 लेने हैं']);
  });
});

describe('maintenance notifications', () => {
  it('presents each state once per service cycle', async () => {
    const { ledger, runReconciliation, listPresentedTitles } = createFixture();
    const { tractorId } = addDueTask(ledger);

    for (const hourMeter of ['355', '360', '375', '390']) {
      addFuelFill(ledger, { tractorId, hourMeter });
      await runReconciliation();
    }

    expect(listPresentedTitles()).toEqual(['Engine oil is due', 'Engine oil is overdue']);
  });

  it('presents the task again in the next service cycle', async () => {
    const { ledger, runReconciliation, listPresentedTitles } = createFixture();
    const { id: taskId, tractorId } = addDueTask(ledger);
    await runReconciliation();

    addServiceRecord(ledger, { taskId, hourMeter: '351' });
    addFuelFill(ledger, { tractorId, hourMeter: '601' });
    await runReconciliation();

    expect(listPresentedTitles()).toEqual(['Engine oil is due', 'Engine oil is due']);
  });

  it('does not repeat a notification that the system delivered while the app was closed', async () => {
    const { ledger, notifier, runReconciliation, listPresentedTitles } = createFixture();
    addMaintenanceTask(ledger, { intervalHours: null, intervalDays: 10 });
    await runReconciliation();
    const dueDayEvening = toLocalDate(addDays(TEST_TODAY, 10), 18);

    notifier.deliverDueNotifications(dueDayEvening);
    ledger.setNow(dueDayEvening);
    await runReconciliation();

    expect(listPresentedTitles()).toEqual(['Engine oil is due']);
  });

  it('holds a due task back until the permission is granted', async () => {
    const { ledger, notifier, runReconciliation, listPresentedTitles } = createFixture();
    addDueTask(ledger);
    notifier.setPermission('denied');
    await runReconciliation();
    expect(listPresentedTitles()).toEqual([]);

    notifier.setPermission('granted');
    await runReconciliation();

    expect(listPresentedTitles()).toEqual(['Engine oil is due']);
  });
});
