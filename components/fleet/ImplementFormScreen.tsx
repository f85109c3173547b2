import type { ReactElement } from 'react';
import { z } from 'zod';

import { ChipField } from '@/components/common/form/ChipField';
import { FormLoader } from '@/components/common/form/FormLoader';
import { FormScreen } from '@/components/common/form/FormScreen';
import { SwitchField } from '@/components/common/form/SwitchField';
import { AmountField, TextField } from '@/components/common/form/TextField';
import { useAppForm } from '@/components/common/form/useAppForm';
import type { SaveResult } from '@/components/common/form/useFormSubmission';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { buildUnitOptions } from '@/components/common/termOptions';
import { findRecord, saveRecord } from '@/db/records';
import { UNITS, type Implement, type Payload } from '@/domain/entities';
import { formatRupeeInput } from '@/domain/money';

import { ImplementDisc } from './ImplementDisc';
import { getImplementName } from './implementName';

interface ImplementFormProps {
  /** `null` for a new implement. */
  implement: Implement | null;
}

function ImplementForm({ implement }: ImplementFormProps): ReactElement {
  const { t, language } = useLocalizer();
  const ledger = useLedger();
  const kind = implement?.kind ?? 'custom';
  const ratePaise = implement?.defaultRatePaise ?? null;
  const form = useAppForm(
    (fields) =>
      z.object({
        name: fields.text(t('common.name')),
        size: fields.optional(fields.text(t('fleet.size'))),
        defaultUnit: z.enum(UNITS),
        defaultRatePaise: fields.optional(fields.amount(t('fleet.defaultRate'), { allowsZero: true })),
        archived: z.boolean(),
      }),
    {
      name: implement ? getImplementName(implement, t) : '',
      size: implement?.size ?? '',
      defaultUnit: implement?.defaultUnit ?? 'acre',
      defaultRatePaise: ratePaise === null ? '' : formatRupeeInput(ratePaise, language),
      archived: implement?.archived ?? false,
    },
  );
  const { control } = form;

  function saveForm({ name, ...payload }: Omit<Payload<'implement'>, 'kind'>): SaveResult {
    // A built-in name is stored as `null`, so that it keeps following the display language.
    const isBuiltInName = kind !== 'custom' && name === getImplementName({ name: null, kind }, t);
    saveRecord(ledger, 'implement', { ...payload, kind, name: isBuiltInName ? null : name }, implement?.id);
    return {};
  }

  return (
    <FormScreen
      title={t(implement ? 'fleet.editImplement' : 'fleet.addImplement')}
      form={form}
      onSave={saveForm}
    >
      <ImplementDisc kind={kind} size={88} />
      <TextField control={control} name="name" label={t('common.name')} />
      <ChipField
        control={control}
        name="defaultUnit"
        label={t('fleet.defaultUnit')}
        options={buildUnitOptions(t)}
      />
      <AmountField
        control={control}
        name="defaultRatePaise"
        label={t('fleet.defaultRate')}
        hint={t('fleet.defaultRateHint')}
        isOptional
      />
      <TextField
        control={control}
        name="size"
        label={t('fleet.size')}
        hint={t('fleet.sizeHint')}
        isOptional
      />
      {implement && (
        <SwitchField
          control={control}
          name="archived"
          label={t('common.archive')}
          hint={t('fleet.archivedMessage')}
        />
      )}
    </FormScreen>
  );
}

export function ImplementFormScreen({ route }: ScreenProps<'ImplementForm'>): ReactElement {
  const { implementId } = route.params ?? {};
  if (implementId === undefined) return <ImplementForm implement={null} />;
  return (
    <FormLoader loadData={(ledger) => findRecord(ledger, 'implement', implementId)}>
      {(implement) => <ImplementForm implement={implement} />}
    </FormLoader>
  );
}
