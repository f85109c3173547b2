import { deriveDemoId } from '@/dev/demo/ids';
import type { Payload } from '@/domain/entities';
import { TODAY, type AppDriver } from '@/e2e/driver/AppDriver';

/** Stores a tractor with no history, and returns its id. */
export async function saveTractor(app: AppDriver, overrides: Partial<Payload<'tractor'>> = {}) {
  const id = deriveDemoId('deere');
  const payload = { name: 'John Deere 5050', hp: 50, initialHourMeter: '100', archived: false, ...overrides };
  await app.saveRecords([{ type: 'tractor', id, payload }]);
  return id;
}

/** Stores today's full tanks of 40 L for a new tractor, one per element of `fills`. */
export async function saveTractorWithFills(app: AppDriver, fills: Partial<Payload<'fuelFill'>>[]) {
  const defaults = {
    tractorId: await saveTractor(app),
    date: TODAY,
    litres: '40',
    pricePerLitrePaise: 9_200,
    totalPaise: 368_000,
    fullTank: true,
    isAfterMissedFill: false,
    isNewMeter: false,
  };
  await app.saveRecords(fills.map((fill) => ({ type: 'fuelFill', payload: { ...defaults, ...fill } })));
}
