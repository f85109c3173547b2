import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Columns } from '@/components/common/Columns';
import { DateField } from '@/components/common/form/DateField';
import { FormLoader } from '@/components/common/form/FormLoader';
import { FormScreen } from '@/components/common/form/FormScreen';
import { NumberField, TextField } from '@/components/common/form/TextField';
import { useAppForm } from '@/components/common/form/useAppForm';
import type { SaveResult } from '@/components/common/form/useFormSubmission';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import type { ScreenProps } from '@/components/common/navigation';
import { buildDeletionHandlers } from '@/components/common/recordDeletion';
import { SectionHeader } from '@/components/common/SectionHeader';
import { HourMeterField } from '@/components/fleet/HourMeterField';
import { saveMaintenanceTask } from '@/db/repositories/maintenanceTasks';
import { formatDecimalInput } from '@/domain/decimalInput';

import { createTaskSchema, loadTaskForm, type TaskFormData, type TaskOutput } from './taskForm';
import { getTaskName } from './taskPresentation';

function TaskForm({ tractor, task, hasServices, taskId }: TaskFormData & { taskId?: string }): ReactElement {
  const { t, format, language } = useLocalizer();
  const ledger = useLedger();
  const navigation = useNavigation();
  const today = useToday();
  const isCustom = task.type === 'custom';
  const form = useAppForm((fields, localizer) => createTaskSchema(fields, localizer, isCustom), {
    label: task.label ?? '',
    intervalHours: task.intervalHours?.toString() ?? '',
    intervalDays: task.intervalDays?.toString() ?? '',
    lastDoneAt: task.lastDoneAt,
    lastDoneHours: formatDecimalInput(task.lastDoneHours, language),
  });
  const { control } = form;

  function saveForm(output: TaskOutput): SaveResult {
    saveMaintenanceTask(ledger, { ...task, ...output }, taskId);
    return {};
  }

  const customTitle = t(taskId ? 'maintenance.editTask' : 'maintenance.addTask');
  const deletion = taskId
    ? {
        title: t('maintenance.task.deleteTitle'),
        message: t('maintenance.task.deleteMessage'),
        ...buildDeletionHandlers(ledger, 'maintenanceTask', taskId),
        // The deleted task's own screen is below this form.
        leaveScreen: () => navigation.dispatch(StackActions.pop(2)),
      }
    : undefined;

  return (
    <FormScreen
      title={isCustom ? customTitle : getTaskName(task, t)}
      subtitle={tractor.name}
      form={form}
      onSave={saveForm}
      deletion={deletion}
    >
      {isCustom && (
        <TextField
          control={control}
          name="label"
          label={t('common.name')}
          hint={t('maintenance.task.nameHint')}
        />
      )}
      <SectionHeader title={t('maintenance.task.repeat')} />
      <Columns>
        <HourMeterField
          control={control}
          name="intervalHours"
          label={t('maintenance.task.hours')}
          inputMode="numeric"
        />
        <NumberField
          control={control}
          name="intervalDays"
          label={t('maintenance.task.days')}
          inputMode="numeric"
          onChangeText={() => form.clearErrors('intervalHours')}
        />
      </Columns>
      <AppText variant="caption" className="-mt-2 px-1">
        {t('maintenance.task.intervalHint')}
      </AppText>
      {!hasServices && (
        <>
          <SectionHeader title={t('maintenance.lastDone')} />
          <Columns>
            <HourMeterField
              control={control}
              name="lastDoneHours"
              label={t('fleet.hourMeter')}
              hint={t('maintenance.task.currentHours', { hours: format.hours(tractor.hourMeter) })}
            />
            <DateField control={control} name="lastDoneAt" label={t('common.date')} maximumDate={today} />
          </Columns>
        </>
      )}
    </FormScreen>
  );
}

export function MaintenanceTaskFormScreen({ route }: ScreenProps<'MaintenanceTaskForm'>): ReactElement {
  return (
    <FormLoader loadData={(ledger) => loadTaskForm(ledger, route.params)}>
      {(formData) => <TaskForm {...formData} taskId={route.params.taskId} />}
    </FormLoader>
  );
}
