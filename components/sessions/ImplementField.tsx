import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';

import { ChipField } from '@/components/common/form/ChipField';
import type { FieldBinding } from '@/components/common/form/fieldProps';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useImplements } from '@/components/fleet/queries';
import { buildImplementOption } from '@/components/sessions/implementOption';

interface ImplementFieldProps<Values extends FieldValues, Output> extends FieldBinding<Values, Output> {
  isUncertain?: boolean;
  onChange: () => void;
}

/** Holds an implement id or `null`. An archived implement is offered only while it is the selected one. */
export function ImplementField<Values extends FieldValues, Output>(
  props: ImplementFieldProps<Values, Output>,
): ReactElement {
  const { t } = useLocalizer();
  const { data: farmImplements = [] } = useImplements();
  const selectedId: string | null = useWatch({ control: props.control, name: props.name });
  const options = farmImplements
    .filter(({ id, archived }) => !archived || id === selectedId)
    .map((implement) => buildImplementOption(implement, t));
  // A selected "None" would scroll the implements out of view.
  const clearOptions = selectedId === null ? [] : [{ value: null, label: t('common.none') }];

  return (
    <ChipField<Values, Output, string | null>
      {...props}
      label={t('common.implement')}
      options={[...options, ...clearOptions]}
    />
  );
}
