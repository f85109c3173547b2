import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FieldBinding, FieldLabelProps } from '@/components/common/form/fieldProps';
import { SelectField } from '@/components/common/form/SelectField';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { findRecord } from '@/db/records';

import { useTractors } from './queries';
import { buildTractorOptions } from './tractorOptions';

type TractorFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Omit<FieldLabelProps, 'label'>;

/** Holds a tractor id or `null`. A tractor added from the picker is selected on return. */
export function TractorField<Values extends FieldValues, Output>(
  props: TractorFieldProps<Values, Output>,
): ReactElement {
  const { t } = useLocalizer();
  const ledger = useLedger();
  const navigation = useNavigation();
  const { data: tractors = [] } = useTractors();
  const { value, onChange } = useController({ control: props.control, name: props.name }).field;
  const newTractorIdRef = useRef<string | null>(null);

  useFocusEffect(
    useCallback(() => {
      const newTractorId = newTractorIdRef.current;
      newTractorIdRef.current = null;
      if (newTractorId && findRecord(ledger, 'tractor', newTractorId)) onChange(newTractorId);
    }, [ledger, onChange]),
  );

  function openTractorForm(): void {
    newTractorIdRef.current = ledger.createId();
    navigation.navigate('TractorForm', { newTractorId: newTractorIdRef.current });
  }

  const clearOptions = props.isOptional ? [{ value: null, label: t('common.none') }] : [];
  return (
    <SelectField<Values, Output, string | null>
      {...props}
      label={t('common.tractor')}
      options={[...buildTractorOptions(tractors, value), ...clearOptions]}
      addAction={{ label: t('fleet.addTractor'), onPress: openTractorForm }}
    />
  );
}
