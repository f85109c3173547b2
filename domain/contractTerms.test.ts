import fc from 'fast-check';

import { buildContractPayload, buildMilestones } from '@/test/contractBuilders';

import { calculateMilestoneShares, calculateRemainingPercent, listLockViolations } from './contractTerms';
import { MAX_AMOUNT_PAISE } from './limits';
import { sumPaise } from './money';

function listShares(totalValuePaise, percents) {
  const terms = buildContractPayload({ totalValuePaise, milestones: buildMilestones(percents) });
  return calculateMilestoneShares(terms).map(({ sharePaise }) => sharePaise);
}

describe('calculateMilestoneShares', () => {
  it('gives the rounding remainder to the last milestone', () => {
    expect(listShares(100_001, ['50', '50'])).toEqual([50_001, 50_000]);
  });

  it('gives the last milestone only its own percent while the percents do not sum to 100', () => {
    expect(listShares(100_000, ['50', '40'])).toEqual([50_000, 40_000]);
  });

  it('deducts the token from the earliest milestones', () => {
    const shares = calculateMilestoneShares(buildContractPayload({ tokenAdvancePaise: 6_000_000 }));

    expect(shares.map(({ afterTokenPaise }) => afterTokenPaise)).toEqual([0, 4_000_000]);
  });

  it('splits any total into non-negative shares that sum to it', () => {
    const percentLists = fc.constantFrom(['100'], ['33.333', '33.333', '33.334'], Array(50).fill('2'));
    const property = fc.property(
      fc.integer({ min: 1, max: MAX_AMOUNT_PAISE }),
      percentLists,
      (totalPaise, percents) => {
        const shares = listShares(totalPaise, percents);

        expect(sumPaise(shares)).toBe(totalPaise);
        expect(Math.min(...shares)).toBeGreaterThanOrEqual(0);
      },
    );

    fc.assert(property, { seed: 8, examples: [[25, Array(50).fill('2')]] });
  });
});

describe('calculateRemainingPercent', () => {
  it('is negative when the percents exceed 100', () => {
    expect(calculateRemainingPercent(buildMilestones(['60', '50.5']))).toBe('-10.5');
  });
});

describe('listLockViolations', () => {
  it('accepts 50% + 50% with a token', () => {
    expect(listLockViolations(buildContractPayload())).toEqual([]);
  });

  it('accepts decimal percents whose floating-point sum is not 100', () => {
    expect(
      listLockViolations(buildContractPayload({ milestones: buildMilestones(['33.4', '33.3', '33.3']) })),
    ).toEqual([]);
  });

  it('rejects 50% + 40%', () => {
    expect(listLockViolations(buildContractPayload({ milestones: buildMilestones(['50', '40']) }))).toEqual([
      'percentTotal',
    ]);
  });

  it('rejects a token of 0', () => {
    expect(listLockViolations(buildContractPayload({ tokenAdvancePaise: 0 }))).toEqual(['tokenMissing']);
  });

  it('rejects a token above the total', () => {
    expect(listLockViolations(buildContractPayload({ tokenAdvancePaise: 10_000_001 }))).toEqual([
      'tokenAboveTotal',
    ]);
  });
});
