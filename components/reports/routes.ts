import type { ScreenMap } from '@/components/common/navigation';

export type ReportRoutes = {
  Reports: undefined;
};

export const REPORT_SCREENS: Partial<ScreenMap<ReportRoutes>> = {};
