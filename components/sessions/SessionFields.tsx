import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { Columns } from '@/components/common/Columns';
import { ChipField } from '@/components/common/form/ChipField';
import { DateField } from '@/components/common/form/DateField';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import { buildUnitOptions } from '@/components/common/termOptions';
import { ContractField } from '@/components/contracts/ContractField';
import { FarmerField } from '@/components/farmers/FarmerField';
import { TractorField } from '@/components/fleet/TractorField';
import { ExtraFields } from '@/components/sessions/ExtraFields';
import { ImplementField } from '@/components/sessions/ImplementField';
import type { SessionDraft } from '@/components/sessions/sessionDraft';
import type { SessionAppForm } from '@/components/sessions/sessionSchema';
import { usePriceSuggestion } from '@/components/sessions/usePriceSuggestion';
import { WorkFields } from '@/components/sessions/WorkFields';

interface SessionFieldsProps {
  form: SessionAppForm;
  draft: SessionDraft;
}

export function SessionFields({ form, draft }: SessionFieldsProps): ReactElement {
  const { t } = useLocalizer();
  const today = useToday();
  const { control } = form;
  const farmerId = useWatch({ control, name: 'farmerId' });
  const price = usePriceSuggestion(form, draft.suggestion);
  const unmatchedName = farmerId === null ? draft.prefill?.farmerName : null;
  const { dirtyFields } = useFormState({ control });
  const changedFields = {
    ...dirtyFields,
    quantity: dirtyFields.quantity || dirtyFields.hours || dirtyFields.minutes,
  };
  const uncertainFields = draft.prefill?.uncertainFields?.filter((name) => !changedFields[name]) ?? [];

  function handleFarmerChange(nextFarmerId: string): void {
    if (nextFarmerId !== farmerId) form.setValue('contractId', null);
    price.refreshRate();
  }

  return (
    <>
      <FarmerField
        control={control}
        name="farmerId"
        isUncertain={uncertainFields.includes('farmerId')}
        suggestedName={unmatchedName}
        hint={unmatchedName && t('sessions.form.unmatchedFarmer', { name: unmatchedName })}
        onChange={handleFarmerChange}
      />
      <ContractField control={control} name="contractId" farmerId={farmerId} />
      <ImplementField
        control={control}
        name="implementId"
        isUncertain={uncertainFields.includes('implementId')}
        onChange={price.refreshUnitAndRate}
      />
      <ChipField
        control={control}
        name="unit"
        isUncertain={uncertainFields.includes('unit')}
        label={t('sessions.form.unit')}
        options={buildUnitOptions(t)}
        onChange={price.refreshRate}
      />
      <WorkFields
        form={form}
        uncertainFields={uncertainFields}
        suggestion={price.suggestion}
        onRateTyped={price.clearSuggestion}
      />
      <Columns>
        <DateField
          control={control}
          name="date"
          isUncertain={uncertainFields.includes('date')}
          label={t('common.date')}
          maximumDate={today}
        />
        <TractorField control={control} name="tractorId" isOptional />
      </Columns>
      <ExtraFields form={form} hasPaymentFields={draft.session === null} />
    </>
  );
}
