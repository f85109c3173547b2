import Big from 'big.js';

import { calculateAmountPaise } from './money';

/** Pumps display litres to two places. */
const LITRE_DECIMAL_PLACES = 2;
const ROUNDING_TOLERANCE_PAISE = 100;
const ROUNDING_TOLERANCE_RATIO = 0.01;

export interface FuelAmounts {
  litres: string;
  pricePerLitrePaise: number;
  totalPaise: number;
}

export type PartialFuelAmounts = { [Field in keyof FuelAmounts]: FuelAmounts[Field] | null };

/**
 * Derives the `null` member of `amounts` from the other two, and keeps all three when none is `null`.
 * Returns `null` when fewer than two are given or the divisor is zero.
 */
export function completeFuelAmounts(amounts: PartialFuelAmounts): FuelAmounts | null {
  const { litres, pricePerLitrePaise, totalPaise } = amounts;
  if (litres !== null && pricePerLitrePaise !== null) {
    return {
      litres,
      pricePerLitrePaise,
      totalPaise: totalPaise ?? calculateAmountPaise(litres, pricePerLitrePaise),
    };
  }
  if (totalPaise === null) return null;

  const total = new Big(totalPaise);
  if (litres !== null && Number(litres) > 0) {
    return { litres, pricePerLitrePaise: total.div(litres).round().toNumber(), totalPaise };
  }
  if (pricePerLitrePaise !== null && pricePerLitrePaise > 0) {
    return {
      litres: total.div(pricePerLitrePaise).round(LITRE_DECIMAL_PLACES).toFixed(),
      pricePerLitrePaise,
      totalPaise,
    };
  }
  return null;
}

/** Accepts a bill that rounds litres × price by up to ₹1 or 1%, whichever is larger. */
export function isFuelTotalConsistent({ litres, pricePerLitrePaise, totalPaise }: FuelAmounts): boolean {
  const expectedPaise = calculateAmountPaise(litres, pricePerLitrePaise);
  const tolerancePaise = Math.max(ROUNDING_TOLERANCE_PAISE, expectedPaise * ROUNDING_TOLERANCE_RATIO);
  return Math.abs(totalPaise - expectedPaise) <= tolerancePaise;
}
