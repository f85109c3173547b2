import type { ScreenMap } from '@/components/common/navigation';
import { StatementScreen } from '@/components/statement/StatementScreen';

export type StatementRoutes = {
  Statement: { farmerId: string };
};

export const STATEMENT_SCREENS: ScreenMap<StatementRoutes> = {
  Statement: () => StatementScreen,
};
