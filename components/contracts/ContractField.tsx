import type { ReactElement } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';

import { ChipField } from '@/components/common/form/ChipField';
import type { FieldBinding } from '@/components/common/form/fieldProps';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';

import { useLinkableContracts } from './queries';

interface ContractFieldProps<Values extends FieldValues, Output> extends FieldBinding<Values, Output> {
  /** The form must reset the field to `null` when it changes `farmerId`. */
  farmerId: string | null;
}

/** An optional contract id. Renders nothing while the farmer has no running contract. */
export function ContractField<Values extends FieldValues, Output>({
  control,
  name,
  farmerId,
}: ContractFieldProps<Values, Output>): ReactElement | null {
  const { t } = useLocalizer();
  const linkedId: string | null = useWatch({ control, name });
  const { data: contracts = [] } = useLinkableContracts(farmerId, linkedId);
  if (contracts.length === 0) return null;

  return (
    <ChipField
      control={control}
      name={name}
      label={t('contracts.contract')}
      hint={linkedId === null ? null : t('contracts.link.hint')}
      options={[
        { value: null, label: t('contracts.link.none') },
        ...contracts.map(({ id, title }) => ({ value: id, label: title })),
      ]}
    />
  );
}
