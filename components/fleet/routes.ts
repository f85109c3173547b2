import type { ScreenMap } from '@/components/common/navigation';

export type FleetRoutes = {
  Fleet: undefined;
  Tractor: { tractorId: string };
};

export const FLEET_SCREENS: Partial<ScreenMap<FleetRoutes>> = {};
