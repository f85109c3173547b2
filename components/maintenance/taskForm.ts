import { z } from 'zod';

import type { FieldSchemas } from '@/components/common/form/fieldSchemas';
import { HOUR_METER_RULES } from '@/components/fleet/HourMeterField';
import type { Ledger } from '@/db/ledger';
import { findTaskStatus } from '@/db/repositories/maintenanceTasks';
import { findTractorSummary, type TractorSummary } from '@/db/repositories/tractors';
import { toBusinessDate } from '@/domain/dates';
import type { Payload } from '@/domain/entities';
import { MAX_MAINTENANCE_INTERVAL } from '@/domain/limits';
import { buildDefaultTask } from '@/domain/maintenance';
import type { Localizer } from '@/i18n/localizer';

import type { MaintenanceRoutes } from './routes';

export type TaskOutput = Omit<Payload<'maintenanceTask'>, 'tractorId' | 'type'>;
type TaskValues = Record<keyof TaskOutput, string>;

export interface TaskFormData {
  tractor: TractorSummary;
  task: Payload<'maintenanceTask'>;
  /** A service record replaces the task's starting point, so the form then hides it. */
  hasServices: boolean;
}

/** Returns `null` when the tractor or the edited task no longer exists. */
export function loadTaskForm(
  ledger: Ledger,
  { tractorId, taskId, type }: MaintenanceRoutes['MaintenanceTaskForm'],
): TaskFormData | null {
  const tractor = findTractorSummary(ledger, tractorId);
  if (!tractor) return null;
  if (taskId === undefined) {
    const startingPoint = { date: toBusinessDate(ledger.getNow()), engineHours: tractor.hourMeter };
    return {
      tractor,
      task: buildDefaultTask(tractorId, type ?? 'custom', startingPoint),
      hasServices: false,
    };
  }
  const status = findTaskStatus(ledger, taskId);
  return status && { tractor, task: status.task, hasServices: status.cycleId !== taskId };
}

export function createTaskSchema(
  fields: FieldSchemas,
  { t }: Localizer,
  isCustom: boolean,
): z.ZodType<TaskOutput, TaskValues> {
  const labelSchema = fields.text(t('common.name'));
  const intervalRules = { max: MAX_MAINTENANCE_INTERVAL };
  return z
    .object({
      label: isCustom ? labelSchema : fields.optional(labelSchema),
      intervalHours: fields.optional(fields.integer(t('maintenance.task.hours'), intervalRules)),
      intervalDays: fields.optional(fields.integer(t('maintenance.task.days'), intervalRules)),
      lastDoneAt: z.string(),
      lastDoneHours: fields.decimal(t('fleet.hourMeter'), HOUR_METER_RULES),
    })
    .refine(({ intervalHours, intervalDays }) => intervalHours !== null || intervalDays !== null, {
      path: ['intervalHours'],
      message: t('maintenance.task.intervalRequired'),
    });
}
