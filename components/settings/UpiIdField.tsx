import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { FieldBinding } from '@/components/common/form/fieldProps';
import { TextField } from '@/components/common/form/TextField';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';

export function UpiIdField<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
): ReactElement {
  const { t } = useLocalizer();
  return (
    <TextField
      {...binding}
      label={t('settings.upi.title')}
      hint={t('settings.upi.hint')}
      isOptional
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
