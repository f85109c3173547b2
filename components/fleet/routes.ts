import type { ScreenMap } from '@/components/common/navigation';

export type FleetRoutes = {
  Fleet: undefined;
  Tractor: { tractorId: string };
  /** `newTractorId` is the id to give a new tractor, so that the caller can select it afterwards. */
  TractorForm: { tractorId?: string; newTractorId?: string } | undefined;
  ImplementForm: { implementId?: string; newImplementId?: string } | undefined;
};

export const FLEET_SCREENS: Partial<ScreenMap<FleetRoutes>> = {};
