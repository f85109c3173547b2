import type { ScreenMap } from '@/components/common/navigation';
import { WorkTimerScreen } from '@/components/timer/WorkTimerScreen';

export type TimerRoutes = {
  WorkTimer: undefined;
};

export const TIMER_SCREENS: ScreenMap<TimerRoutes> = {
  WorkTimer: () => WorkTimerScreen,
};
