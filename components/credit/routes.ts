import type { ScreenMap } from '@/components/common/navigation';

export type CreditRoutes = {
  CreditDossier: undefined;
};

export const CREDIT_SCREENS: Partial<ScreenMap<CreditRoutes>> = {};
