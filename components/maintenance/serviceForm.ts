import { z } from 'zod';

import type { FieldSchemas } from '@/components/common/form/fieldSchemas';
import { splitLink } from '@/components/expenses/costLink';
import { HOUR_METER_RULES } from '@/components/fleet/HourMeterField';
import { describeReadingViolation } from '@/components/fuel/describeReadingViolation';
import type { Ledger } from '@/db/ledger';
import { findRecord } from '@/db/records';
import { findServiceReadingViolation } from '@/db/repositories/meterReadings';
import { findExclusiveExpense, listLinkableServiceCosts } from '@/db/repositories/serviceRecords';
import { findTractorSummary, type TractorSummary } from '@/db/repositories/tractors';
import type { Expense, MaintenanceTask, ServiceRecord } from '@/domain/entities';
import type { Localizer } from '@/i18n/localizer';

import type { MaintenanceRoutes } from './routes';

export interface ServiceValues {
  date: string;
  hourMeter: string;
  costPaise: string;
  link: string | null;
}

export interface ServiceOutput {
  date: string;
  hourMeter: string | null;
  costPaise: number | null;
  expenseId: string | null;
  lineEntryId: string | null;
}

export interface ServiceFormData {
  task: MaintenanceTask;
  tractor: TractorSummary;
  /** `null` for a new service. */
  service: ServiceRecord | null;
  expense: Expense | null;
  /** `expense`, if no other service shares it. */
  exclusiveExpense: Expense | null;
}

/** Returns `null` when the task or the edited service no longer exists. */
export function loadServiceForm(
  ledger: Ledger,
  { taskId, serviceId }: MaintenanceRoutes['ServiceForm'],
): ServiceFormData | null {
  const task = findRecord(ledger, 'maintenanceTask', taskId);
  const tractor = task && findTractorSummary(ledger, task.tractorId);
  const service = serviceId ? findRecord(ledger, 'serviceRecord', serviceId) : null;
  if (!task || !tractor || (serviceId && !service)) return null;
  return {
    task,
    tractor,
    service,
    expense: service?.expenseId ? findRecord(ledger, 'expense', service.expenseId) : null,
    exclusiveExpense: service && findExclusiveExpense(ledger, service),
  };
}

export function createServiceSchema(
  fields: FieldSchemas,
  localizer: Localizer,
  ledger: Ledger,
  { tractor, service }: ServiceFormData,
): z.ZodType<ServiceOutput, ServiceValues> {
  const { t } = localizer;
  return z
    .object({
      date: z.string(),
      hourMeter: fields.optional(fields.decimal(t('fleet.hourMeter'), HOUR_METER_RULES)),
      costPaise: fields.optional(fields.amount(t('maintenance.service.cost'))),
      link: z.string().nullable(),
    })
    .refine(
      ({ date, costPaise, link }) =>
        costPaise === null ||
        link !== null ||
        listLinkableServiceCosts(ledger, { tractorId: tractor.id, date }).length === 0,
      { path: ['link'], message: t('expenses.link.required') },
    )
    .transform(({ link, ...output }, context) => {
      const position = { tractorId: tractor.id, date: output.date, record: service };
      const violation =
        output.hourMeter === null ? null : findServiceReadingViolation(ledger, position, output.hourMeter);
      if (violation) {
        context.addIssue({
          code: 'custom',
          path: ['hourMeter'],
          message: describeReadingViolation(violation, localizer),
        });
      }
      const { recordId: expenseId, lineEntryId } = splitLink(link);
      return { ...output, expenseId, lineEntryId };
    });
}
