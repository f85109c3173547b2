import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Banner } from '@/components/common/Banner';
import { FormScreen } from '@/components/common/form/FormScreen';
import { NumberField } from '@/components/common/form/TextField';
import { useAppForm } from '@/components/common/form/useAppForm';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { OptionRow } from '@/components/common/OptionRow';
import { MAX_BIGHA_SQUARE_FEET } from '@/domain/limits';
import { BIGHA_SQUARE_FEET_BY_REGION } from '@/domain/units';

import { useProfileEditor } from './useProfileEditor';

const REGIONS = Object.keys(BIGHA_SQUARE_FEET_BY_REGION) as (keyof typeof BIGHA_SQUARE_FEET_BY_REGION)[];

export function BighaSizeFormScreen(): ReactElement {
  const { t, format } = useLocalizer();
  const { profile, saveProfile } = useProfileEditor();
  const label = t('settings.bigha.field');
  const form = useAppForm(
    (fields) =>
      z.object({ bighaSquareFeet: fields.optional(fields.integer(label, { max: MAX_BIGHA_SQUARE_FEET })) }),
    { bighaSquareFeet: String(profile.bighaSquareFeet ?? '') },
  );
  const sizeText = useWatch({ control: form.control, name: 'bighaSquareFeet' });

  return (
    <FormScreen title={t('settings.bigha.title')} form={form} onSave={saveProfile}>
      <Banner message={t('settings.bigha.message')} />
      <View>
        {REGIONS.map((region) => {
          const squareFeet = BIGHA_SQUARE_FEET_BY_REGION[region];
          return (
            <OptionRow
              key={region}
              label={t(`settings.bigha.regions.${region}`)}
              description={t('settings.bigha.squareFeet', { size: format.number(squareFeet) })}
              isSelected={sizeText === String(squareFeet)}
              onPress={() =>
                form.setValue('bighaSquareFeet', String(squareFeet), {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          );
        })}
      </View>
      <NumberField control={form.control} name="bighaSquareFeet" label={label} inputMode="numeric" />
    </FormScreen>
  );
}
