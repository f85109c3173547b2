import type { ReactElement } from 'react';

import { Columns } from '@/components/common/Columns';
import { DateField } from '@/components/common/form/DateField';
import { FormLoader } from '@/components/common/form/FormLoader';
import { FormScreen } from '@/components/common/form/FormScreen';
import { useAppForm } from '@/components/common/form/useAppForm';
import type { SaveResult } from '@/components/common/form/useFormSubmission';
import type { Deletion } from '@/components/common/hooks/useDeletion';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import { IconDisc } from '@/components/common/IconDisc';
import { ListRow } from '@/components/common/ListRow';
import type { ScreenProps } from '@/components/common/navigation';
import { HourMeterField } from '@/components/fleet/HourMeterField';
import { deleteService, restoreService, saveService } from '@/db/repositories/serviceRecords';
import { formatDecimalInput } from '@/domain/decimalInput';
import { formatPositiveRupeeInput } from '@/domain/money';

import { ServiceCostFields } from './ServiceCostFields';
import {
  createServiceSchema,
  loadServiceForm,
  type ServiceFormData,
  type ServiceOutput,
} from './serviceForm';
import { describeInterval, getTaskName, TASK_ICONS } from './taskPresentation';

function ServiceForm(formData: ServiceFormData): ReactElement {
  const { task, tractor, service, expense } = formData;
  const localizer = useLocalizer();
  const { t, format, language } = localizer;
  const ledger = useLedger();
  const today = useToday();
  const taskName = getTaskName(task, t);
  const form = useAppForm((fields) => createServiceSchema(fields, localizer, ledger, formData), {
    date: service?.date ?? today,
    hourMeter: formatDecimalInput(service ? (service.hourMeter ?? '') : tractor.meterReading, language),
    costPaise: formatPositiveRupeeInput(expense?.amountPaise, language),
    link: expense?.id ?? null,
  });

  function saveForm(output: ServiceOutput): SaveResult {
    saveService(ledger, task, { ...output, expenseNote: taskName }, service?.id);
    return {};
  }

  function buildDeletion(serviceId: string): Deletion {
    const { exclusiveExpense } = formData;
    const ids = { serviceId, expenseId: exclusiveExpense?.id ?? null };
    return {
      title: t('maintenance.service.deleteTitle'),
      message: exclusiveExpense
        ? t('maintenance.service.deleteMessage', { amount: format.rupees(exclusiveExpense.amountPaise) })
        : undefined,
      onDelete: () => deleteService(ledger, ids),
      onUndo: () => restoreService(ledger, ids),
    };
  }

  return (
    <FormScreen
      title={t(service ? 'maintenance.service.edit' : 'maintenance.service.add')}
      form={form}
      onSave={saveForm}
      deletion={service ? buildDeletion(service.id) : undefined}
    >
      <ListRow
        leading={<IconDisc icon={TASK_ICONS[task.type]} tone="success" />}
        title={taskName}
        subtitle={`${tractor.name} · ${describeInterval(task, localizer)}`}
      />
      <Columns>
        <HourMeterField control={form.control} name="hourMeter" label={t('fleet.hourMeter')} />
        <DateField control={form.control} name="date" label={t('common.date')} maximumDate={today} />
      </Columns>
      <ServiceCostFields form={form} tractorId={tractor.id} canLinkExpense={expense === null} />
    </FormScreen>
  );
}

export function ServiceFormScreen({ route }: ScreenProps<'ServiceForm'>): ReactElement {
  return (
    <FormLoader loadData={(ledger) => loadServiceForm(ledger, route.params)}>
      {(formData) => <ServiceForm {...formData} />}
    </FormLoader>
  );
}
