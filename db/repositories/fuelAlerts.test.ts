import { updateRecord } from '@/db/records';
import {
  countOpenFuelAlerts,
  dismissFuelAlert,
  listOpenFuelAlerts,
  reopenFuelAlert,
} from '@/db/repositories/fuelAlerts';
import { countFuelIntervals } from '@/db/repositories/fuelIntervals';
import { deriveImplementId } from '@/domain/ids';
import { addFuelFill, addSession, addTractor } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';

let ledger;
let tractorId;
let lastFill;

beforeEach(() => {
  ledger = createTestLedger();
  tractorId = addTractor(ledger).id;
  addFuelFill(ledger, { tractorId, date: '2026-06-01', hourMeter: '100' });
  addFuelFill(ledger, { tractorId, date: '2026-06-05', hourMeter: '110', litres: '40' });
  lastFill = addFuelFill(ledger, { tractorId, date: '2026-06-10', hourMeter: '120', litres: '60' });
});

function listAlerts() {
  return listOpenFuelAlerts(ledger, { limit: 10 });
}

it('states the extra litres and rupees of an alert', () => {
  expect(listAlerts()).toMatchObject([
    { litresPerHour: 6, baselineLitresPerHour: 4, extraLitres: 20, extraPaise: 180_000 },
  ]);
});

it('filters alerts by tractor', () => {
  expect(listOpenFuelAlerts(ledger, { tractorId: addTractor(ledger).id, limit: 10 })).toEqual([]);
});

it('closes an alert when its reading is corrected', () => {
  updateRecord(ledger, 'fuelFill', lastFill.id, { hourMeter: '125' });

  expect(listAlerts()).toEqual([]);
});

it('names both implements when the main implement differs from the baseline', () => {
  addSession(ledger, { tractorId, date: '2026-06-03', implementId: deriveImplementId('trolley') });
  addSession(ledger, { tractorId, date: '2026-06-07', implementId: deriveImplementId('trolley') });
  addSession(ledger, {
    tractorId,
    date: '2026-06-08',
    implementId: deriveImplementId('rotavator'),
    quantity: '9',
  });

  expect(listAlerts()[0].implementChange).toMatchObject({
    current: { kind: 'rotavator' },
    usual: { kind: 'trolley' },
  });
});

it('names no implement when the work was the same', () => {
  addSession(ledger, { tractorId, date: '2026-06-03', implementId: deriveImplementId('plough') });
  addSession(ledger, { tractorId, date: '2026-06-08', implementId: deriveImplementId('plough') });

  expect(listAlerts()[0].implementChange).toBeNull();
});

it('does not count a dismissed alert as open', () => {
  dismissFuelAlert(ledger, listAlerts()[0]);

  expect(countOpenFuelAlerts(ledger)).toBe(0);
});

it('reopens a dismissed alert', () => {
  const [alert] = listAlerts();
  dismissFuelAlert(ledger, alert);

  reopenFuelAlert(ledger, alert);

  expect(countOpenFuelAlerts(ledger)).toBe(1);
});

it('lists no alert of an archived tractor', () => {
  updateRecord(ledger, 'tractor', tractorId, { archived: true });

  expect(listAlerts()).toEqual([]);
});

it('keeps a dismissed alert in the interval counts', () => {
  dismissFuelAlert(ledger, listAlerts()[0]);

  expect(countFuelIntervals(ledger, '2026-06-01')).toEqual({ fuelIntervalCount: 2, alertIntervalCount: 1 });
});
