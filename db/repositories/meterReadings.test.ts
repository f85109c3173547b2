import { findFillReadingViolation, findServiceReadingViolation } from '@/db/repositories/meterReadings';
import { addFuelFill, addTractor } from '@/test/builders';
import { createTestLedger, TEST_TODAY } from '@/test/createTestLedger';

let ledger;
let tractorId;
let lastFill;

beforeEach(() => {
  ledger = createTestLedger();
  tractorId = addTractor(ledger).id;
  addFuelFill(ledger, { tractorId, date: '2026-06-01', hourMeter: '100' });
  lastFill = addFuelFill(ledger, { tractorId, date: '2026-06-10', hourMeter: '120' });
});

describe('findFillReadingViolation', () => {
  function findViolation(hourMeter, position) {
    return findFillReadingViolation(
      ledger,
      { tractorId, date: TEST_TODAY, ...position },
      { hourMeter, isNewMeter: false },
    );
  }

  it('accepts 110 h on 5 June between 100 h on 1 June and 120 h on 10 June', () => {
    expect(findViolation('110', { date: '2026-06-05' })).toBeNull();
  });

  it('rejects 125 h on 5 June before 120 h on 10 June', () => {
    expect(findViolation('125', { date: '2026-06-05' })).toEqual({ kind: 'too_high', limit: '120' });
  });

  it('orders a new fill after the others of its date', () => {
    expect(findViolation('115', { date: '2026-06-10' })).toEqual({ kind: 'too_low', limit: '120' });
  });

  it('does not compare an edited fill with itself', () => {
    expect(findViolation('115', { record: lastFill })).toBeNull();
  });

  it('skips fills without a reading', () => {
    addFuelFill(ledger, { tractorId, date: '2026-06-12', hourMeter: null });

    expect(findViolation('115')).toEqual({ kind: 'too_low', limit: '120' });
  });

  it('accepts a first fill at the starting value', () => {
    expect(
      findViolation('500', { tractorId: addTractor(ledger, { initialHourMeter: '500' }).id }),
    ).toBeNull();
  });

  it('rejects a first fill below the starting value', () => {
    const { id } = addTractor(ledger, { initialHourMeter: '500' });

    expect(findViolation('490', { tractorId: id })).toEqual({ kind: 'too_low', limit: '500' });
  });

  it('accepts a reading below the starting value that is dated before the tractor was added', () => {
    const { id } = addTractor(ledger, { initialHourMeter: '500' });

    expect(findViolation('490', { tractorId: id, date: '2026-06-01' })).toBeNull();
  });
});

describe('findServiceReadingViolation', () => {
  it('accepts the reading of the previous fill', () => {
    expect(findServiceReadingViolation(ledger, { tractorId, date: TEST_TODAY }, '120')).toBeNull();
  });

  it('accepts a reading below a fill of the same date', () => {
    expect(findServiceReadingViolation(ledger, { tractorId, date: '2026-06-10' }, '117')).toBeNull();
  });

  it('rejects a reading below the fill of an earlier date', () => {
    expect(findServiceReadingViolation(ledger, { tractorId, date: TEST_TODAY }, '117')).toEqual({
      kind: 'too_low',
      limit: '120',
    });
  });
});
