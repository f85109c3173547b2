import fc from 'fast-check';

import { deleteRecord, findStoredRecord, runWrite, updateRecord } from '@/db/records';
import { fuelFills, fuelIntervals } from '@/db/schema';
import { addDays } from '@/domain/dates';
import { assessFuelIntervals } from '@/domain/fuelAlerts';
import { buildFuelIntervals } from '@/domain/fuelIntervals';
import { deriveId } from '@/domain/ids';
import { addFuelFill } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';

const TRACTOR_IDS = [deriveId('first tractor'), deriveId('second tractor')];

const rareFlag = fc.nat(7).map((value) => value === 3);

const writeArbitrary = fc.record({
  id: fc.nat(30).map((index) => deriveId('fill', String(index))),
  dayIndex: fc.nat(20),
  isDeletion: rareFlag,
  isMeterBroken: rareFlag,
  tractorId: fc.constantFrom(...TRACTOR_IDS),
  litres: fc.integer({ min: 20, max: 70 }).map(String),
  fullTank: rareFlag.map((isPartial) => !isPartial),
  isAfterMissedFill: rareFlag,
  isNewMeter: rareFlag,
});

function applyWrite(ledger, { id, dayIndex, isDeletion, isMeterBroken, ...fields }) {
  const fill = {
    ...fields,
    date: addDays('2026-05-01', dayIndex),
    hourMeter: isMeterBroken ? null : String(dayIndex * 10),
  };
  if (!findStoredRecord(ledger, 'fuelFill', id)) addFuelFill(ledger, { ...fill, id });
  else if (isDeletion) deleteRecord(ledger, 'fuelFill', id);
  else updateRecord(ledger, 'fuelFill', id, fill);
}

function recomputeIntervals(ledger, tractorId) {
  const fills = ledger.database.select().from(fuelFills).orderBy(fuelFills.date, fuelFills.createdAt).all();
  const tractorFills = fills.filter((fill) => fill.tractorId === tractorId && !fill.deleted);
  return assessFuelIntervals(buildFuelIntervals(tractorFills)).map((interval) => ({
    ...interval,
    tractorId,
  }));
}

function indexByClosingFill(intervals) {
  return Object.fromEntries(intervals.map((interval) => [interval.toFillId, interval]));
}

it('keeps the interval cache equal to a full recomputation after any sequence of writes', () => {
  const transactions = fc.array(fc.array(writeArbitrary, { minLength: 1, maxLength: 3 }), {
    minLength: 25,
    maxLength: 25,
  });

  fc.assert(
    fc.property(transactions, (writeBatches) => {
      const ledger = createTestLedger();
      for (const writes of writeBatches) {
        runWrite(ledger, () => writes.forEach((write) => applyWrite(ledger, write)));

        const cachedIntervals = ledger.database.select().from(fuelIntervals).all();
        const expectedIntervals = TRACTOR_IDS.flatMap((tractorId) => recomputeIntervals(ledger, tractorId));
        expect(indexByClosingFill(cachedIntervals)).toEqual(indexByClosingFill(expectedIntervals));
      }
      ledger.close();
    }),
    { seed: 4, numRuns: 20 },
  );
});

it('updates the baseline of the five intervals after the one that contains an edited partial fill', () => {
  const ledger = createTestLedger();
  const [tractorId] = TRACTOR_IDS;
  const fills = Array.from({ length: 12 }, (_, index) =>
    addFuelFill(ledger, {
      tractorId,
      date: addDays('2026-05-01', index),
      hourMeter: String(index * 10),
      litres: String(30 + index),
      fullTank: index !== 2,
    }),
  );

  updateRecord(ledger, 'fuelFill', fills[2].id, { litres: '200' });

  expect(indexByClosingFill(ledger.database.select().from(fuelIntervals).all())).toEqual(
    indexByClosingFill(recomputeIntervals(ledger, tractorId)),
  );
});
