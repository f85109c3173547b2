import { clampRatio } from './ratio';

export const MAX_FLEET_SCORE = 100;

const PART_WEIGHTS = { recovery: 30, recentDues: 20, profitMargin: 20, fuel: 15, maintenance: 15 } as const;
export type FleetScorePartName = keyof typeof PART_WEIGHTS;
const PART_NAMES = Object.keys(PART_WEIGHTS) as FleetScorePartName[];

/** The profit margin at which the `profitMargin` part reaches 1. */
const TARGET_PROFIT_MARGIN = 0.4;

export interface FleetScoreInput {
  hasSessions: boolean;
  /** `null` when nothing was recoverable in the period. */
  recoveryRate: number | null;
  outstandingPaise: number;
  outstandingOver60DaysPaise: number;
  revenuePaise: number;
  netProfitPaise: number;
  fuelIntervalCount: number;
  alertIntervalCount: number;
  taskCount: number;
  overdueTaskCount: number;
}

export interface FleetScorePart {
  name: FleetScorePartName;
  weight: number;
  /** From 0 to 1, or `null` when the part has no data and is excluded from the mean. */
  ratio: number | null;
}

export interface FleetScore {
  score: number;
  parts: FleetScorePart[];
}

function calculateComplementRatio(excluded: number, total: number): number | null {
  return total > 0 ? clampRatio(1 - excluded / total) : null;
}

function calculatePartRatios(input: FleetScoreInput): Record<FleetScorePartName, number | null> {
  const { revenuePaise, netProfitPaise } = input;
  return {
    recovery: input.recoveryRate,
    recentDues: calculateComplementRatio(input.outstandingOver60DaysPaise, input.outstandingPaise),
    profitMargin: revenuePaise > 0 ? clampRatio(netProfitPaise / revenuePaise / TARGET_PROFIT_MARGIN) : null,
    fuel: calculateComplementRatio(input.alertIntervalCount, input.fuelIntervalCount),
    maintenance: calculateComplementRatio(input.overdueTaskCount, input.taskCount),
  };
}

/** Returns 100 × the weighted mean of the parts that have data, or `null` without sessions or any such part. */
export function calculateFleetScore(input: FleetScoreInput): FleetScore | null {
  const ratios = calculatePartRatios(input);
  const parts = PART_NAMES.map((name) => ({ name, weight: PART_WEIGHTS[name], ratio: ratios[name] }));

  let totalWeight = 0;
  let weightedSum = 0;
  for (const { weight, ratio } of parts) {
    if (ratio !== null) {
      totalWeight += weight;
      weightedSum += weight * ratio;
    }
  }

  if (!input.hasSessions || totalWeight === 0) {
    return null;
  }
  return { score: Math.round((MAX_FLEET_SCORE * weightedSum) / totalWeight), parts };
}
