import fc from 'fast-check';

import { allocateCredits, CHARGE_KINDS, CREDIT_KINDS } from './allocation';
import { sumPaise } from './money';
import { splitOpeningDues } from './openingDues';

function buildEntry(kind, amountPaise, date, sessionId = null) {
  return { kind, amountPaise, date, sessionId, milestoneId: null, contractId: null };
}

describe('splitOpeningDues', () => {
  it('dates each paid part by its payment, and leaves the unpaid part undated', () => {
    const portions = splitOpeningDues([
      buildEntry('opening_due', 1_000, '2026-01-01'),
      buildEntry('payment', 300, '2026-02-01'),
      buildEntry('payment', 200, '2026-03-01'),
    ]);

    expect(portions).toEqual([
      { paidDate: '2026-02-01', amountPaise: 300 },
      { paidDate: '2026-03-01', amountPaise: 200 },
      { paidDate: null, amountPaise: 500 },
    ]);
  });

  it('leaves the same amount unpaid as allocateCredits', () => {
    const entryArbitrary = fc
      .tuple(
        fc.constantFrom(...CHARGE_KINDS, ...CREDIT_KINDS),
        fc.nat(1_000),
        fc.constantFrom(null, 'first', 'second'),
      )
      .map(([kind, amountPaise, sessionId]) => buildEntry(kind, amountPaise, '2026-01-01', sessionId));
    const property = fc.property(fc.array(entryArbitrary), (entries) => {
      const allocations = allocateCredits(entries).filter(({ entry }) => entry.kind === 'opening_due');
      const unpaidPortions = splitOpeningDues(entries).filter(({ paidDate }) => paidDate === null);

      expect(sumPaise(unpaidPortions.map(({ amountPaise }) => amountPaise))).toBe(
        sumPaise(allocations.map(({ unpaidPaise }) => unpaidPaise)),
      );
    });

    fc.assert(property, { seed: 10, numRuns: 300 });
  });
});
