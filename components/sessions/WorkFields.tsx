import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Columns } from '@/components/common/Columns';
import { AmountField, NumberField } from '@/components/common/form/TextField';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { DurationFields } from '@/components/sessions/DurationFields';
import type { UncertainSessionField } from '@/components/sessions/routes';
import { getRateLabel, type SessionAppForm } from '@/components/sessions/sessionSchema';
import { useProfile } from '@/components/settings/queries';
import type { PriceSuggestion } from '@/db/repositories/sessionDefaults';
import { parseDecimalInput } from '@/domain/decimalInput';
import { convertForDisplay } from '@/domain/units';

interface WorkFieldsProps {
  form: SessionAppForm;
  suggestion: PriceSuggestion | null;
  uncertainFields: UncertainSessionField[];
  onRateTyped: () => void;
}

/** The measure and the rate, in the shape that the chosen unit needs. */
export function WorkFields({
  form,
  suggestion,
  uncertainFields,
  onRateTyped,
}: WorkFieldsProps): ReactElement {
  const { t, format, language } = useLocalizer();
  const { data: profile } = useProfile();
  const { control } = form;
  const [unit, quantityText, contractId] = useWatch({ control, name: ['unit', 'quantity', 'contractId'] });
  const hasQuantity = unit !== 'hour' && unit !== 'fixed';
  const hasRate = contractId === null;

  const quantity = parseDecimalInput(quantityText, language);
  const conversion = quantity && convertForDisplay({ quantity, unit }, profile?.bighaSquareFeet ?? null);
  const hints = [
    conversion && format.quantity(conversion.quantity, conversion.unit),
    hasRate && suggestion && t(`sessions.form.rateOrigin.${suggestion.origin}`),
  ].filter(Boolean);

  return (
    <>
      {unit === 'hour' && <DurationFields form={form} isUncertain={uncertainFields.includes('quantity')} />}
      <View className="gap-1">
        <Columns>
          {hasQuantity && (
            <NumberField
              control={control}
              name="quantity"
              isUncertain={uncertainFields.includes('quantity')}
              label={t('sessions.form.quantity')}
              suffix={t(`terms.units.${unit}`).toLowerCase()}
            />
          )}
          {hasRate && (
            <AmountField
              control={control}
              name="rate"
              isUncertain={uncertainFields.includes('rate')}
              label={getRateLabel(unit, t)}
              onChangeText={onRateTyped}
            />
          )}
        </Columns>
        {hints.length > 0 && (
          <AppText variant="caption" className="px-1">
            {hints.join(' · ')}
          </AppText>
        )}
      </View>
    </>
  );
}
