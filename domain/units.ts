import Big from 'big.js';

import type { Unit } from './entities';

const SQUARE_FEET_PER_ACRE = 43_560;
const ACRES_PER_HECTARE = 2.471;
const DISPLAY_DECIMAL_PLACES = 2;

const SQUARE_FEET_BY_UNIT: Partial<Record<Unit, number>> = {
  acre: SQUARE_FEET_PER_ACRE,
  hectare: SQUARE_FEET_PER_ACRE * ACRES_PER_HECTARE,
  guntha: 1_089,
  kanal: 5_445,
};

export const BIGHA_SQUARE_FEET_BY_REGION = {
  eastUpAndBihar: 27_225,
  gujarat: 17_424,
  bengal: 14_400,
  madhyaPradesh: 12_000,
} as const;

export interface Measurement {
  quantity: string;
  unit: Unit;
}

function getSquareFeet(unit: Unit, bighaSquareFeet: number | null): number | null {
  return unit === 'bigha' ? bighaSquareFeet : (SQUARE_FEET_BY_UNIT[unit] ?? null);
}

function selectDisplayUnit(unit: Unit, bighaSquareFeet: number | null): Unit {
  if (unit !== 'acre') return 'acre';
  return bighaSquareFeet === null ? 'hectare' : 'bigha';
}

/**
 * Converts an area to a second unit for display; billing uses the unit as entered.
 * Returns `null` for a unit that is not an area, and for bigha while `bighaSquareFeet` is unset.
 */
export function convertForDisplay(
  { quantity, unit }: Measurement,
  bighaSquareFeet: number | null,
): Measurement | null {
  const displayUnit = selectDisplayUnit(unit, bighaSquareFeet);
  const sourceSquareFeet = getSquareFeet(unit, bighaSquareFeet);
  const displaySquareFeet = getSquareFeet(displayUnit, bighaSquareFeet);
  if (sourceSquareFeet === null || displaySquareFeet === null) return null;

  const displayQuantity = new Big(quantity).times(sourceSquareFeet).div(displaySquareFeet);
  return { quantity: displayQuantity.round(DISPLAY_DECIMAL_PLACES).toFixed(), unit: displayUnit };
}
