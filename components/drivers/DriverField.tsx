import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';

import type { FieldBinding } from '@/components/common/form/fieldProps';
import { SelectField } from '@/components/common/form/SelectField';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useDrivers } from '@/components/drivers/queries';

/** An optional driver id. Renders nothing while there is no driver to choose. */
export function DriverField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
}: FieldBinding<Values, Output> & { hint?: string | null }): ReactElement | null {
  const { t } = useLocalizer();
  const { data: drivers = [] } = useDrivers();
  const selectedId: string | null = useWatch({ control, name });
  const options = drivers
    .filter((driver) => !driver.archived || driver.id === selectedId)
    .map((driver) => ({ value: driver.id, label: driver.name }));
  if (options.length === 0) return null;

  return (
    <SelectField
      control={control}
      name={name}
      label={t('common.driver')}
      hint={hint}
      options={[{ value: null, label: t('common.none') }, ...options]}
    />
  );
}
