import type { ScreenMap } from '@/components/common/navigation';

import { DriverEntryFormScreen } from './DriverEntryFormScreen';
import { DriverFormScreen } from './DriverFormScreen';
import { DriverLedgerScreen } from './DriverLedgerScreen';
import { DriversScreen } from './DriversScreen';
import { DriverStatementScreen } from './DriverStatementScreen';
import { SettlementFormScreen } from './settlement/SettlementFormScreen';
import { WagesFormScreen } from './WagesFormScreen';

export type DriverRoutes = {
  Drivers: undefined;
  DriverLedger: { driverId: string };
  DriverForm: { driverId?: string } | undefined;
  SettlementForm: { settlementId: string } | { driverId: string };
  DriverEntryForm: { entryId: string } | { driverId: string; kind: 'payout' | 'handover' };
  WagesForm: { driverId: string };
  DriverStatement: { driverId: string };
};

export const DRIVER_SCREENS: ScreenMap<DriverRoutes> = {
  Drivers: () => DriversScreen,
  DriverLedger: () => DriverLedgerScreen,
  DriverForm: () => DriverFormScreen,
  SettlementForm: () => SettlementFormScreen,
  DriverEntryForm: () => DriverEntryFormScreen,
  WagesForm: () => WagesFormScreen,
  DriverStatement: () => DriverStatementScreen,
};
