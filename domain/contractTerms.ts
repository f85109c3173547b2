import Big from 'big.js';

import type { Payload } from './entities';
import { calculateAmountPaise } from './money';

export const FULL_PERCENT = '100';

export type LockViolation = 'tokenMissing' | 'tokenAboveTotal' | 'percentTotal';

export interface PaymentTerms extends Pick<Payload<'contract'>, 'totalValuePaise' | 'tokenAdvancePaise'> {
  milestones: readonly { percent: string }[];
}

export interface MilestoneShare {
  sharePaise: number;
  /** The part of `sharePaise` that the token does not cover. The token covers the earliest milestones. */
  afterTokenPaise: number;
}

/** Sums exactly, so that 33.3 + 33.3 + 33.4 is `"100"`. */
export function sumPercents(milestones: PaymentTerms['milestones']): string {
  return milestones.reduce((total, { percent }) => total.plus(percent), new Big(0)).toFixed();
}

/** Negative when the percents exceed 100. */
export function calculateRemainingPercent(milestones: PaymentTerms['milestones']): string {
  return new Big(FULL_PERCENT).minus(sumPercents(milestones)).toFixed();
}

/** Adds its share to each milestone. When the percents sum to 100, the last one takes the rounding remainder. */
export function calculateMilestoneShares<Terms extends PaymentTerms>(
  terms: Terms,
): (Terms['milestones'][number] & MilestoneShare)[] {
  const isFullyAllocated = sumPercents(terms.milestones) === FULL_PERCENT;
  let remainingValuePaise = terms.totalValuePaise;
  let remainingTokenPaise = terms.tokenAdvancePaise;

  return terms.milestones.map((milestone, index) => {
    const fraction = new Big(milestone.percent).div(FULL_PERCENT).toFixed();
    let sharePaise = calculateAmountPaise(fraction, terms.totalValuePaise);
    if (isFullyAllocated) {
      const isLast = index === terms.milestones.length - 1;
      sharePaise = isLast ? remainingValuePaise : Math.min(sharePaise, remainingValuePaise);
    }
    const tokenPaise = Math.min(sharePaise, remainingTokenPaise);
    remainingValuePaise -= sharePaise;
    remainingTokenPaise -= tokenPaise;
    return { ...milestone, sharePaise, afterTokenPaise: sharePaise - tokenPaise };
  });
}

/** Lists why `terms` cannot be locked. The token must be agreed, not paid. */
export function listLockViolations({
  totalValuePaise,
  tokenAdvancePaise,
  milestones,
}: PaymentTerms): LockViolation[] {
  const violations: LockViolation[] = [];
  if (tokenAdvancePaise === 0) violations.push('tokenMissing');
  if (tokenAdvancePaise > totalValuePaise) violations.push('tokenAboveTotal');
  if (sumPercents(milestones) !== FULL_PERCENT) violations.push('percentTotal');
  return violations;
}
