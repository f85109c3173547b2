import type { ScreenMap } from '@/components/common/navigation';

export type FuelRoutes = {
  Fuel: { tractorId?: string } | undefined;
  FuelFillForm: { fillId?: string; tractorId?: string } | undefined;
};

export const FUEL_SCREENS: Partial<ScreenMap<FuelRoutes>> = {};
