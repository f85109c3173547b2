import type { ScreenMap } from '@/components/common/navigation';

export type DriverRoutes = {
  Drivers: undefined;
  DriverLedger: { driverId: string };
  SettlementForm: { settlementId?: string; driverId?: string };
};

export const DRIVER_SCREENS: Partial<ScreenMap<DriverRoutes>> = {};
