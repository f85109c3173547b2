import type { ScreenMap } from '@/components/common/navigation';
import type { StandardMaintenanceType } from '@/domain/maintenance';

export type MaintenanceRoutes = {
  Maintenance: { tractorId?: string } | undefined;
  MaintenanceTask: { taskId: string };
  MaintenanceTaskForm: { tractorId: string; taskId?: string; type?: StandardMaintenanceType };
  ServiceForm: { taskId: string; serviceId?: string };
};

export const MAINTENANCE_SCREENS: Partial<ScreenMap<MaintenanceRoutes>> = {};
