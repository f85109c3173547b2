import { addDays } from '@/domain/dates';
import {
  addExpense,
  addFuelFill,
  addMaintenanceTask,
  addPayment,
  addSession,
  addTractor,
} from '@/test/builders';
import { createTestLedger, TEST_TODAY } from '@/test/createTestLedger';

import { loadFleetScore } from './fleetScore';

function loadRatios(ledger) {
  return Object.fromEntries(loadFleetScore(ledger).parts.map(({ name, ratio }) => [name, ratio]));
}

describe('loadFleetScore', () => {
  it('returns no score for a ledger without sessions', () => {
    const ledger = createTestLedger();
    addMaintenanceTask(ledger);

    expect(loadFleetScore(ledger)).toBeNull();
  });

  it('counts a due of 60 days as recent and one of 61 days as old', () => {
    const ledger = createTestLedger();
    addSession(ledger, { date: addDays(TEST_TODAY, -60), quantity: '3' });
    addSession(ledger, { date: addDays(TEST_TODAY, -61), quantity: '1' });

    expect(loadRatios(ledger).recentDues).toBe(0.75);
  });

  it('reads every part from the ledger', () => {
    const ledger = createTestLedger();
    const { id: tractorId } = addTractor(ledger);
    const { farmerId } = addSession(ledger, { quantity: '1', ratePaise: 2_000_000 });
    addPayment(ledger, { farmerId, amountPaise: 1_500_000 });
    addFuelFill(ledger, { tractorId, hourMeter: '100', litres: '40' });
    addFuelFill(ledger, { tractorId, hourMeter: '110', litres: '40' });
    addFuelFill(ledger, { tractorId, hourMeter: '120', litres: '60' });
    addExpense(ledger, { amountPaise: 340_000 });
    addMaintenanceTask(ledger, { tractorId, intervalHours: 10 });

    expect(loadRatios(ledger)).toEqual({
      recovery: 0.75,
      recentDues: 1,
      profitMargin: 0.5,
      fuel: 0.5,
      maintenance: 0,
    });
  });
});
