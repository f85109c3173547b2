import { calculateMaintenanceStatus } from './maintenance';

const LAST_SERVICE = { date: '2026-06-01', engineHours: '100' };

function calculateStatus(interval, current) {
  return calculateMaintenanceStatus({ intervalHours: null, intervalDays: null, ...interval }, LAST_SERVICE, {
    ...LAST_SERVICE,
    ...current,
  });
}

describe('calculateMaintenanceStatus', () => {
  it.each([
    ['349.9', 'ok'],
    ['350', 'due'],
    ['374.9', 'due'],
    ['375', 'overdue'],
  ])('reports a 250 h task last done at 100 h, at %s h, as %s', (engineHours, expectedState) => {
    expect(calculateStatus({ intervalHours: 250 }, { engineHours }).state).toBe(expectedState);
  });

  it.each([
    ['2026-06-30', 'ok'],
    ['2026-07-01', 'due'],
    ['2026-07-07', 'due'],
    ['2026-07-08', 'overdue'],
  ])('reports a 30 day task last done on 1 June, on %s, as %s', (date, expectedState) => {
    expect(calculateStatus({ intervalDays: 30 }, { date }).state).toBe(expectedState);
  });

  it('adds each interval to the last service', () => {
    expect(calculateStatus({ intervalHours: 250, intervalDays: 30 }, {})).toMatchObject({
      dueHours: '350',
      dueDate: '2026-07-01',
      overdueDate: '2026-07-08',
    });
  });

  it('is due by date before its hours are reached', () => {
    const status = calculateStatus(
      { intervalHours: 250, intervalDays: 30 },
      { date: '2026-07-02', engineHours: '120' },
    );

    expect(status).toMatchObject({ state: 'due', limitingUnit: 'days', remainingAmount: -1 });
  });

  it('is due by hours before its date is reached', () => {
    const status = calculateStatus({ intervalHours: 250, intervalDays: 30 }, { engineHours: '360' });

    expect(status).toMatchObject({ state: 'due', limitingUnit: 'hours', remainingAmount: -10 });
  });

  it('reports the progress of the interval that is further along', () => {
    const status = calculateStatus(
      { intervalHours: 250, intervalDays: 30 },
      { date: '2026-06-16', engineHours: '300' },
    );

    expect(status.progress).toBe(0.8);
  });

  it('reports no progress when the meter is below the last service', () => {
    expect(calculateStatus({ intervalHours: 250 }, { engineHours: '90' }).progress).toBe(0);
  });
});
