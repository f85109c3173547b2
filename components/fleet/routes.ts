import type { ScreenMap } from '@/components/common/navigation';

import { FleetScreen } from './FleetScreen';
import { ImplementFormScreen } from './ImplementFormScreen';
import { TractorFormScreen } from './TractorFormScreen';
import { TractorScreen } from './TractorScreen';

export type FleetRoutes = {
  Fleet: undefined;
  Tractor: { tractorId: string };
  /** `newTractorId` is the id to give a new tractor, so that the caller can select it afterwards. */
  TractorForm: { tractorId?: string; newTractorId?: string } | undefined;
  ImplementForm: { implementId?: string } | undefined;
};

export const FLEET_SCREENS: ScreenMap<FleetRoutes> = {
  Fleet: () => FleetScreen,
  ImplementForm: () => ImplementFormScreen,
  Tractor: () => TractorScreen,
  TractorForm: () => TractorFormScreen,
};
