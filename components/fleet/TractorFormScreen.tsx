import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormLoader } from '@/components/common/form/FormLoader';
import { FormScreen } from '@/components/common/form/FormScreen';
import { SwitchField } from '@/components/common/form/SwitchField';
import { NameField, NumberField, TextField } from '@/components/common/form/TextField';
import { useAppForm } from '@/components/common/form/useAppForm';
import type { SaveResult } from '@/components/common/form/useFormSubmission';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { findRecord, runWrite } from '@/db/records';
import { addStandardTasks } from '@/db/repositories/maintenanceTasks';
import { saveTractor } from '@/db/repositories/tractors';
import { formatDecimalInput } from '@/domain/decimalInput';
import type { Payload, Tractor } from '@/domain/entities';
import { MAX_HORSEPOWER } from '@/domain/limits';

import { HOUR_METER_RULES, HourMeterField } from './HourMeterField';

interface TractorFormProps {
  /** `null` for a new tractor. */
  tractor: Tractor | null;
  newTractorId?: string;
}

function TractorForm({ tractor, newTractorId }: TractorFormProps): ReactElement {
  const { t, language } = useLocalizer();
  const ledger = useLedger();
  const meterLabel = t(tractor ? 'fleet.startingMeter' : 'fleet.hourMeter');
  const form = useAppForm(
    (fields) =>
      z.object({
        name: fields.text(t('common.name')),
        hp: fields.integer(t('fleet.horsepower'), { max: MAX_HORSEPOWER }),
        initialHourMeter: fields
          .optional(fields.decimal(meterLabel, HOUR_METER_RULES))
          .transform((hours) => hours ?? '0'),
        regNo: fields.optional(fields.text(t('fleet.registration'))),
        archived: z.boolean(),
        hasStandardTasks: z.boolean(),
      }),
    {
      name: tractor?.name ?? '',
      hp: tractor?.hp.toString() ?? '',
      initialHourMeter: formatDecimalInput(tractor?.initialHourMeter ?? '', language),
      regNo: tractor?.regNo ?? '',
      archived: tractor?.archived ?? false,
      hasStandardTasks: tractor === null,
    },
  );
  const { control } = form;
  // Tasks counted from an unknown reading would all be overdue at the first fill.
  const hasReading = useWatch({ control, name: 'initialHourMeter' }).trim() !== '';

  function saveForm({
    hasStandardTasks,
    ...payload
  }: Payload<'tractor'> & { hasStandardTasks: boolean }): SaveResult {
    runWrite(ledger, () => {
      const savedTractor = saveTractor(ledger, payload, tractor?.id ?? newTractorId);
      if (hasStandardTasks && hasReading) addStandardTasks(ledger, savedTractor);
    });
    return {};
  }

  return (
    <FormScreen title={t(tractor ? 'fleet.editTractor' : 'fleet.addTractor')} form={form} onSave={saveForm}>
      <NameField
        control={control}
        name="name"
        label={t('common.name')}
        hint={tractor ? null : t('fleet.tractorNameHint')}
      />
      <NumberField control={control} name="hp" label={t('fleet.horsepower')} inputMode="numeric" />
      <HourMeterField
        control={control}
        name="initialHourMeter"
        label={meterLabel}
        hint={t('fleet.hourMeterHint')}
        isOptional
      />
      <TextField
        control={control}
        name="regNo"
        label={t('fleet.registration')}
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {tractor && (
        <SwitchField
          control={control}
          name="archived"
          label={t('common.archive')}
          hint={t('fleet.archivedMessage')}
        />
      )}
      {!tractor && hasReading && (
        <SwitchField
          control={control}
          name="hasStandardTasks"
          label={t('fleet.standardTasks')}
          hint={t('fleet.standardTasksHint')}
        />
      )}
    </FormScreen>
  );
}

export function TractorFormScreen({ route }: ScreenProps<'TractorForm'>): ReactElement {
  const { tractorId, newTractorId } = route.params ?? {};
  if (tractorId === undefined) return <TractorForm tractor={null} newTractorId={newTractorId} />;
  return (
    <FormLoader loadData={(ledger) => findRecord(ledger, 'tractor', tractorId)}>
      {(tractor) => <TractorForm tractor={tractor} />}
    </FormLoader>
  );
}
