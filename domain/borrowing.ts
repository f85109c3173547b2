import type { InstalmentFrequency, Payload } from './entities';

/** The lowest DSCR at which a lender is assumed to approve a loan. */
export const MIN_LENDING_DSCR = 1.25;
export const LOAN_TERM_MONTHS = 60;
export const DEFAULT_INTEREST_PERCENT = 12;
export const MAX_INTEREST_PERCENT = 60;

/** ₹1,000: the repayable loan is an estimate, so it is rounded down to this step. */
const LOAN_ESTIMATE_STEP_PAISE = 100_000;

const MONTHS_PER_INSTALMENT: Record<InstalmentFrequency, number> = {
  monthly: 1,
  quarterly: 3,
  half_yearly: 6,
  yearly: 12,
};

type LoanTerms = Pick<Payload<'loan'>, 'instalmentPaise' | 'frequency'>;

export interface BorrowingCapacity {
  averageProfitPaise: number;
  monthlyEmiPaise: number;
  /** The debt-service coverage ratio, or `null` when there is no open loan. */
  dscr: number | null;
  /** The additional monthly instalment that keeps the DSCR at `MIN_LENDING_DSCR`. */
  affordableEmiPaise: number;
  borrowingPowerPaise: number;
}

export function calculateMonthlyEmiPaise({ instalmentPaise, frequency }: LoanTerms): number {
  return Math.round(instalmentPaise / MONTHS_PER_INSTALMENT[frequency]);
}

export function sumMonthlyEmiPaise(loans: readonly (LoanTerms & { isClosed: boolean })[]): number {
  return loans
    .filter((loan) => !loan.isClosed)
    .reduce((total, loan) => total + calculateMonthlyEmiPaise(loan), 0);
}

/** `netProfitPaise` is the total over `monthCount` months, before EMIs. */
export function calculateBorrowingCapacity(
  netProfitPaise: number,
  monthCount: number,
  monthlyEmiPaise: number,
): BorrowingCapacity {
  const averageProfitPaise = monthCount > 0 ? netProfitPaise / monthCount : 0;
  const affordableEmiPaise = Math.max(0, averageProfitPaise / MIN_LENDING_DSCR - monthlyEmiPaise);
  return {
    averageProfitPaise: Math.round(averageProfitPaise),
    monthlyEmiPaise,
    dscr: monthlyEmiPaise > 0 ? averageProfitPaise / monthlyEmiPaise : null,
    affordableEmiPaise: Math.round(affordableEmiPaise),
    borrowingPowerPaise: Math.round(affordableEmiPaise * LOAN_TERM_MONTHS),
  };
}

/** Returns the principal that `LOAN_TERM_MONTHS` instalments of `emiPaise` repay on a reducing balance. */
export function estimateRepayableLoanPaise(emiPaise: number, annualInterestPercent: number): number {
  const monthlyRate = annualInterestPercent / 100 / MONTHS_PER_INSTALMENT.yearly;
  const annuityFactor =
    monthlyRate > 0 ? (1 - (1 + monthlyRate) ** -LOAN_TERM_MONTHS) / monthlyRate : LOAN_TERM_MONTHS;
  return Math.floor((emiPaise * annuityFactor) / LOAN_ESTIMATE_STEP_PAISE) * LOAN_ESTIMATE_STEP_PAISE;
}
