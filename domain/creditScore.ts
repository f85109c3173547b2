import { clampRatio } from './ratio';

export const MIN_CREDIT_SCORE = 300;
export const MAX_CREDIT_SCORE = 900;

/** ₹10,00,000: the turnover at which the `turnover` component reaches 1. */
export const TARGET_TURNOVER_PAISE = 100_000_000;

export const COMPONENT_WEIGHTS = { turnover: 0.4, recovery: 0.4, consistency: 0.2 } as const;
export type CreditComponentName = keyof typeof COMPONENT_WEIGHTS;
export const CREDIT_COMPONENT_NAMES = Object.keys(COMPONENT_WEIGHTS) as CreditComponentName[];

const BAND_THRESHOLDS = [
  { band: 'strong', minScore: 750 },
  { band: 'good', minScore: 650 },
  { band: 'fair', minScore: 550 },
] as const;
export type CreditBand = (typeof BAND_THRESHOLDS)[number]['band'] | 'weak';

export interface RecoveryInput {
  turnoverPaise: number;
  /** Payments minus refunds. */
  netReceiptsPaise: number;
  /** The opening dues that were not paid before the window. */
  openingDuesPaise: number;
}

export interface CreditScoreInput extends RecoveryInput {
  /** The number of months in the window that have a session. */
  activeMonthCount: number;
  monthCount: number;
}

export interface CreditComponent {
  /** From 0 to 1. */
  ratio: number;
  maxPoints: number;
  /** The points that a ratio of 1 would add to the score. */
  remainingPoints: number;
  /** The increase that gives a ratio of 1: paise for `turnover` and `recovery`, months for `consistency`. */
  shortfall: number;
}

export interface CreditScore {
  score: number;
  band: CreditBand;
  components: Record<CreditComponentName, CreditComponent>;
}

function buildComponent(name: CreditComponentName, actual: number, target: number): CreditComponent {
  const ratio = target > 0 ? clampRatio(actual / target) : 0;
  const maxPoints = (MAX_CREDIT_SCORE - MIN_CREDIT_SCORE) * COMPONENT_WEIGHTS[name];
  return {
    ratio,
    maxPoints,
    remainingPoints: Math.round(maxPoints * (1 - ratio)),
    shortfall: Math.max(0, target - actual),
  };
}

function calculateRecoverablePaise({ turnoverPaise, openingDuesPaise }: RecoveryInput): number {
  return turnoverPaise + openingDuesPaise;
}

function buildRecoveryComponent(input: RecoveryInput): CreditComponent {
  return buildComponent('recovery', input.netReceiptsPaise, calculateRecoverablePaise(input));
}

/** Returns `null` when nothing was recoverable; the credit score counts that case as 0. */
export function calculateRecoveryRate(input: RecoveryInput): number | null {
  return calculateRecoverablePaise(input) > 0 ? buildRecoveryComponent(input).ratio : null;
}

export function getCreditBand(score: number): CreditBand {
  return BAND_THRESHOLDS.find(({ minScore }) => score >= minScore)?.band ?? 'weak';
}

export function calculateCreditScore(input: CreditScoreInput): CreditScore {
  const components = {
    turnover: buildComponent('turnover', input.turnoverPaise, TARGET_TURNOVER_PAISE),
    recovery: buildRecoveryComponent(input),
    consistency: buildComponent('consistency', input.activeMonthCount, input.monthCount),
  };
  const points = Object.values(components).reduce(
    (total, { ratio, maxPoints }) => total + ratio * maxPoints,
    0,
  );
  const score = MIN_CREDIT_SCORE + Math.round(points);
  return { score, band: getCreditBand(score), components };
}
