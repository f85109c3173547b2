import type { ScreenMap } from '@/components/common/navigation';
import { AccountEntriesScreen } from '@/components/reports/AccountEntriesScreen';
import { CostEntriesScreen } from '@/components/reports/CostEntriesScreen';
import { FleetScoreScreen } from '@/components/reports/FleetScoreScreen';
import { NetProfitScreen } from '@/components/reports/NetProfitScreen';
import type { AccountEntryFilter } from '@/components/reports/queries';
import { ReportsScreen } from '@/components/reports/ReportsScreen';
import type { DateRange } from '@/domain/dates';
import type { ExpenseCategory } from '@/domain/entities';

export type ReportRoutes = {
  Reports: undefined;
  AccountEntries: AccountEntryFilter;
  CostEntries: { range: DateRange; category?: ExpenseCategory };
  NetProfit: { range: DateRange };
  FleetScore: undefined;
};

export const REPORT_SCREENS: ScreenMap<ReportRoutes> = {
  Reports: () => ReportsScreen,
  AccountEntries: () => AccountEntriesScreen,
  CostEntries: () => CostEntriesScreen,
  NetProfit: () => NetProfitScreen,
  FleetScore: () => FleetScoreScreen,
};
