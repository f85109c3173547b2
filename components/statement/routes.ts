import type { ScreenMap } from '@/components/common/navigation';

export type StatementRoutes = {
  Statement: { farmerId: string };
};

export const STATEMENT_SCREENS: Partial<ScreenMap<StatementRoutes>> = {};
