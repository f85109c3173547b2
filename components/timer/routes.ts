import type { ScreenMap } from '@/components/common/navigation';

export type TimerRoutes = {
  WorkTimer: undefined;
};

export const TIMER_SCREENS: Partial<ScreenMap<TimerRoutes>> = {};
