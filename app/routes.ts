import type { NavigatorScreenParams } from '@react-navigation/native';

import { ACCOUNT_SCREENS, type AccountRoutes } from '@/components/account/routes';
import { ASSISTANT_SCREENS, type AssistantRoutes } from '@/components/assistant/routes';
import { BACKUP_SCREENS, type BackupRoutes } from '@/components/backup/routes';
import { CONTRACT_SCREENS, type ContractRoutes } from '@/components/contracts/routes';
import { CREDIT_SCREENS, type CreditRoutes } from '@/components/credit/routes';
import { DRIVER_SCREENS, type DriverRoutes } from '@/components/drivers/routes';
import { EXPENSE_SCREENS, type ExpenseRoutes } from '@/components/expenses/routes';
import { FARMER_IMPORT_SCREENS, type FarmerImportRoutes } from '@/components/farmerImport/routes';
import { FARMER_SCREENS, type FarmerRoutes } from '@/components/farmers/routes';
import { FLEET_SCREENS, type FleetRoutes } from '@/components/fleet/routes';
import { FUEL_SCREENS, type FuelRoutes } from '@/components/fuel/routes';
import { MAINTENANCE_SCREENS, type MaintenanceRoutes } from '@/components/maintenance/routes';
import { type OnboardingRoutes } from '@/components/onboarding/routes';
import { PAYMENT_SCREENS, type PaymentRoutes } from '@/components/payments/routes';
import { REMINDER_SCREENS, type ReminderRoutes } from '@/components/reminders/routes';
import { REPORT_SCREENS, type ReportRoutes } from '@/components/reports/routes';
import { SEARCH_SCREENS, type SearchRoutes } from '@/components/search/routes';
import { SESSION_SCREENS, type SessionRoutes } from '@/components/sessions/routes';
import { SETTINGS_SCREENS, type SettingsRoutes } from '@/components/settings/routes';
import { STATEMENT_SCREENS, type StatementRoutes } from '@/components/statement/routes';
import { TIMER_SCREENS, type TimerRoutes } from '@/components/timer/routes';

export type TabRoutes = {
  Home: undefined;
  Sessions: undefined;
  Farmers: undefined;
  Hub: undefined;
  Settings: undefined;
};

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & OnboardingRoutes &
  SettingsRoutes &
  AccountRoutes &
  BackupRoutes &
  FarmerRoutes &
  FarmerImportRoutes &
  PaymentRoutes &
  StatementRoutes &
  ReminderRoutes &
  SessionRoutes &
  SearchRoutes &
  TimerRoutes &
  FleetRoutes &
  FuelRoutes &
  MaintenanceRoutes &
  DriverRoutes &
  ExpenseRoutes &
  ContractRoutes &
  CreditRoutes &
  ReportRoutes &
  AssistantRoutes;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootRoutes {}
  }
}

/** Every screen that opens above the tabs. */
export const STACK_SCREENS = {
  ...SETTINGS_SCREENS,
  ...ACCOUNT_SCREENS,
  ...BACKUP_SCREENS,
  ...FARMER_SCREENS,
  ...FARMER_IMPORT_SCREENS,
  ...PAYMENT_SCREENS,
  ...STATEMENT_SCREENS,
  ...REMINDER_SCREENS,
  ...SESSION_SCREENS,
  ...SEARCH_SCREENS,
  ...TIMER_SCREENS,
  ...FLEET_SCREENS,
  ...FUEL_SCREENS,
  ...MAINTENANCE_SCREENS,
  ...DRIVER_SCREENS,
  ...EXPENSE_SCREENS,
  ...CONTRACT_SCREENS,
  ...CREDIT_SCREENS,
  ...REPORT_SCREENS,
  ...ASSISTANT_SCREENS,
};
