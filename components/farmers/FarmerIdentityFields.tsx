import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { NameField, TextField } from '@/components/common/form/TextField';
import type { AppForm } from '@/components/common/form/useAppForm';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { FarmerFormOutput, FarmerFormValues } from '@/components/farmers/farmerSchema';
import { useVillages } from '@/components/farmers/queries';
import { matchesSearchQuery } from '@/domain/searchKey';

const MAX_VILLAGE_SUGGESTIONS = 8;

interface FarmerIdentityFieldsProps {
  form: AppForm<FarmerFormValues, FarmerFormOutput>;
}

/** Offers the known villages, so that each keeps one spelling in filters and the collection list. */
export function VillageSuggestions({ form }: FarmerIdentityFieldsProps): ReactElement | null {
  const { data: villages = [] } = useVillages();
  const typedVillage = useWatch({ control: form.control, name: 'village' });
  const suggestions = villages
    .filter(({ name }) => name !== typedVillage && matchesSearchQuery(name, typedVillage))
    .slice(0, MAX_VILLAGE_SUGGESTIONS);
  if (suggestions.length === 0) return null;
  return (
    <ChipRow>
      {suggestions.map(({ name }) => (
        <Chip key={name} label={name} onPress={() => form.setValue('village', name, { shouldDirty: true })} />
      ))}
    </ChipRow>
  );
}

export function FarmerIdentityFields({ form }: FarmerIdentityFieldsProps): ReactElement {
  const { t } = useLocalizer();
  const { control } = form;
  return (
    <>
      <NameField control={control} name="name" label={t('common.name')} />
      <NameField control={control} name="village" label={t('common.village')} isOptional />
      <VillageSuggestions form={form} />
      <TextField control={control} name="phone" label={t('common.phone')} isOptional inputMode="tel" />
      <NameField control={control} name="fatherName" label={t('farmers.form.fatherName')} isOptional />
    </>
  );
}
