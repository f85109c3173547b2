import type { ScreenMap } from '@/components/common/navigation';
import type { CapturedImage } from '@/services/photos/Photos';

import { FuelFillFormScreen } from './FuelFillFormScreen';
import { FuelScreen } from './FuelScreen';

export type PrefilledFieldName = 'date' | 'litres' | 'pricePerLitrePaise' | 'totalPaise';

/** The values read from a fuel bill. */
export interface FuelFillPrefill {
  date?: string | null;
  litres?: string | null;
  pricePerLitrePaise?: number | null;
  totalPaise?: number | null;
  /** A compressed image, which is attached when the fill is saved. */
  photo?: CapturedImage;
  /** The fields that the owner is asked to compare with the bill. */
  uncertainFields?: PrefilledFieldName[];
}

export interface FuelFillFormParams {
  fillId?: string;
  tractorId?: string;
  /** The farmer who supplied the diesel. */
  farmerId?: string;
  prefill?: FuelFillPrefill;
}

export type FuelRoutes = {
  Fuel: { tractorId?: string } | undefined;
  FuelFillForm: FuelFillFormParams | undefined;
};

export const FUEL_SCREENS: ScreenMap<FuelRoutes> = {
  Fuel: () => FuelScreen,
  FuelFillForm: () => FuelFillFormScreen,
};
