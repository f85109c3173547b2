import type { ScreenMap } from '@/components/common/navigation';

export type ReminderRoutes = {
  CollectionList: undefined;
};

export const REMINDER_SCREENS: Partial<ScreenMap<ReminderRoutes>> = {};
