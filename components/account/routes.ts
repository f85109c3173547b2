import type { ScreenMap } from '@/components/common/navigation';

export type AccountRoutes = {
  SignIn: undefined;
  SyncStatus: undefined;
};

export const ACCOUNT_SCREENS: Partial<ScreenMap<AccountRoutes>> = {};
