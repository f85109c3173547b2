import type { ScreenMap } from '@/components/common/navigation';

export type MaintenanceRoutes = {
  Maintenance: { tractorId?: string } | undefined;
};

export const MAINTENANCE_SCREENS: Partial<ScreenMap<MaintenanceRoutes>> = {};
