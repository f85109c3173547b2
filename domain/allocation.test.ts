import fc from 'fast-check';

import {
  allocateCredits,
  CHARGE_KINDS,
  CREDIT_KINDS,
  getPaidStatus,
  summarizeAccount,
  type AccountEntryKind,
  type AllocatableEntry,
} from './allocation';
import { sumPaise } from './money';

function buildEntry(
  kind: AccountEntryKind,
  rupees: number,
  overrides: Partial<AllocatableEntry> & { date?: string } = {},
) {
  return {
    kind,
    amountPaise: rupees * 100,
    date: '2026-06-01',
    sessionId: null,
    milestoneId: null,
    contractId: null,
    ...overrides,
  };
}

function listUnpaidRupees(...entries: AllocatableEntry[]) {
  return allocateCredits(entries).map(({ unpaidPaise }) => unpaidPaise / 100);
}

describe('allocateCredits', () => {
  it('covers the oldest charge first', () => {
    expect(
      listUnpaidRupees(buildEntry('session', 2400), buildEntry('session', 3000), buildEntry('payment', 4000)),
    ).toEqual([0, 1400, 0]);
  });

  it('covers a later charge with an earlier advance', () => {
    expect(listUnpaidRupees(buildEntry('payment', 1000), buildEntry('session', 2400))).toEqual([0, 1400]);
  });

  it('covers a linked session before older charges, and the oldest charge with the excess', () => {
    const link = { sessionId: 'second' };
    expect(
      listUnpaidRupees(
        buildEntry('session', 2400),
        buildEntry('session', 3000, link),
        buildEntry('payment', 4000, link),
      ),
    ).toEqual([1400, 0, 0]);
  });

  it('covers a milestone with the token of its contract', () => {
    const link = { contractId: 'harvest' };
    expect(
      listUnpaidRupees(
        buildEntry('opening_due', 8000),
        buildEntry('payment', 20_000, link),
        buildEntry('milestone', 50_000, link),
      ),
    ).toEqual([8000, 0, 30_000]);
  });

  it('applies a milestone payment before the token, which then covers the next milestone', () => {
    const contract = { contractId: 'harvest' };
    const firstMilestone = { ...contract, milestoneId: 'first' };
    expect(
      listUnpaidRupees(
        buildEntry('payment', 20_000, contract),
        buildEntry('milestone', 50_000, firstMilestone),
        buildEntry('payment', 50_000, firstMilestone),
        buildEntry('milestone', 50_000, contract),
      ),
    ).toEqual([0, 0, 0, 30_000]);
  });

  it('reopens the old charge when its payment is refunded', () => {
    expect(
      listUnpaidRupees(buildEntry('session', 2400), buildEntry('payment', 2400), buildEntry('refund', 2400)),
    ).toEqual([2400, 0, 0]);
  });

  it('reopens the old charge, not a later one that has its own linked payment', () => {
    expect(
      listUnpaidRupees(
        buildEntry('session', 2400),
        buildEntry('payment', 2400),
        buildEntry('session', 3000, { sessionId: 'later' }),
        buildEntry('payment', 3000, { sessionId: 'later' }),
        buildEntry('refund', 2400),
      ),
    ).toEqual([2400, 0, 0, 0, 0]);
  });

  it('reopens a linked charge when its payment is the only one to refund', () => {
    expect(
      listUnpaidRupees(
        buildEntry('session', 3000, { sessionId: 'only' }),
        buildEntry('payment', 3000, { sessionId: 'only' }),
        buildEntry('refund', 1000),
      ),
    ).toEqual([1000, 0, 0]);
  });

  it('keeps the part of a refund that exceeds the earlier credits as a charge', () => {
    expect(listUnpaidRupees(buildEntry('payment', 1000), buildEntry('refund', 1500))).toEqual([0, 500]);
  });

  describe('for any entries', () => {
    const linkId = fc.constantFrom(null, null, 'a', 'b');
    const entries = fc.array(
      fc.record({
        kind: fc.constantFrom(...CHARGE_KINDS, ...CREDIT_KINDS),
        amountPaise: fc.nat(1000),
        date: fc.constant('2026-06-01'),
        sessionId: linkId,
        milestoneId: linkId,
        contractId: linkId,
      }),
      { maxLength: 30 },
    );
    const allocations = entries.map((items) => allocateCredits(items));

    it('leaves remainders that sum to max(balance, 0)', () => {
      fc.assert(
        fc.property(allocations, (items) => {
          const expectedPaise = Math.max(summarizeAccount(items).balancePaise, 0);
          expect(sumPaise(items.map(({ unpaidPaise }) => unpaidPaise))).toBe(expectedPaise);
        }),
        { seed: 1, numRuns: 500 },
      );
    });

    it('leaves each remainder between 0 and its amount', () => {
      fc.assert(
        fc.property(allocations, (items) => {
          expect(
            items.filter(({ entry, unpaidPaise }) => unpaidPaise < 0 || unpaidPaise > entry.amountPaise),
          ).toEqual([]);
        }),
        { seed: 2, numRuns: 500 },
      );
    });
  });
});

describe('summarizeAccount', () => {
  it('settles opening dues and work with a payment and a discount', () => {
    const entries = [
      buildEntry('opening_due', 8000),
      buildEntry('session', 10_450),
      buildEntry('payment', 18_000),
      buildEntry('discount', 450),
    ];
    expect(summarizeAccount(allocateCredits(entries))).toEqual({
      balancePaise: 0,
      chargedPaise: 1_845_000,
      receivedPaise: 1_800_000,
      oldestUnpaidDate: null,
    });
  });

  it('reports the date of the oldest charge that has a remainder', () => {
    const entries = [
      buildEntry('session', 100, { date: '2026-01-05' }),
      buildEntry('session', 100, { date: '2026-02-05' }),
      buildEntry('payment', 150),
    ];
    expect(summarizeAccount(allocateCredits(entries)).oldestUnpaidDate).toBe('2026-02-05');
  });
});

it.each([
  [0, 'paid'],
  [1, 'partial'],
  [3000, 'unpaid'],
])('reports a charge of 3000 with %i unpaid as %s', (unpaidPaise, expected) => {
  expect(getPaidStatus(3000, unpaidPaise)).toBe(expected);
});
