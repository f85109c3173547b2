import type { ScreenMap } from '@/components/common/navigation';
import type { StandardMaintenanceType } from '@/domain/maintenance';

import { MaintenanceScreen } from './MaintenanceScreen';
import { MaintenanceTaskFormScreen } from './MaintenanceTaskFormScreen';
import { MaintenanceTaskScreen } from './MaintenanceTaskScreen';
import { ServiceFormScreen } from './ServiceFormScreen';

export type MaintenanceRoutes = {
  Maintenance: { tractorId?: string } | undefined;
  MaintenanceTask: { taskId: string };
  MaintenanceTaskForm: { tractorId: string; taskId?: string; type?: StandardMaintenanceType };
  ServiceForm: { taskId: string; serviceId?: string };
};

export const MAINTENANCE_SCREENS: ScreenMap<MaintenanceRoutes> = {
  Maintenance: () => MaintenanceScreen,
  MaintenanceTask: () => MaintenanceTaskScreen,
  MaintenanceTaskForm: () => MaintenanceTaskFormScreen,
  ServiceForm: () => ServiceFormScreen,
};
