import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ChipField } from '@/components/common/form/ChipField';
import { AmountField, TextField } from '@/components/common/form/TextField';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { buildPaymentModeOptions } from '@/components/common/termOptions';
import { TextButton } from '@/components/common/TextButton';
import { DriverField } from '@/components/drivers/DriverField';
import type { SessionAppForm } from '@/components/sessions/sessionSchema';

interface ExtraFieldsProps {
  form: SessionAppForm;
  /** False for an edit: a saved payment is changed from the farmer's ledger. */
  hasPaymentFields: boolean;
}

/** The fields that most jobs leave empty. They start collapsed unless one of them holds a value. */
export function ExtraFields({ form, hasPaymentFields }: ExtraFieldsProps): ReactElement {
  const { t } = useLocalizer();
  const { control } = form;
  const [isExpanded, setIsExpanded] = useState(() =>
    form.getValues(['driverId', 'note', 'receivedPaise']).some(Boolean),
  );
  const hasReceivedMoney = useWatch({ control, name: 'receivedPaise' }) !== '';

  if (!isExpanded) {
    const label = t(hasPaymentFields ? 'sessions.form.moreWithPayment' : 'sessions.form.more');
    return <TextButton icon="plus" label={label} onPress={() => setIsExpanded(true)} />;
  }
  return (
    <>
      {hasPaymentFields && (
        <AmountField control={control} name="receivedPaise" label={t('sessions.form.received')} isOptional />
      )}
      {hasReceivedMoney && (
        <ChipField
          control={control}
          name="paymentMode"
          label={t('payments.mode')}
          options={buildPaymentModeOptions(t)}
        />
      )}
      <DriverField control={control} name="driverId" />
      <TextField control={control} name="note" label={t('common.note')} isOptional multiline />
    </>
  );
}
