import { useState, type ReactElement } from 'react';

import { Columns } from '@/components/common/Columns';
import { NumberField } from '@/components/common/form/TextField';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { TextButton } from '@/components/common/TextButton';
import { formatDurationValues } from '@/components/sessions/sessionDraft';
import type { SessionAppForm } from '@/components/sessions/sessionSchema';
import { TimeRangeFields } from '@/components/sessions/TimeRangeFields';

const FIELD_NAMES = ['hours', 'minutes'] as const;

interface DurationFieldsProps {
  form: SessionAppForm;
  isUncertain: boolean;
}

export function DurationFields({ form, isUncertain }: DurationFieldsProps): ReactElement {
  const { t } = useLocalizer();
  const [hasTimeRange, setHasTimeRange] = useState(false);

  function applyTimeRange(durationMinutes: number): void {
    const values = formatDurationValues(durationMinutes);
    for (const name of FIELD_NAMES) form.setValue(name, values[name], { shouldDirty: true });
    form.clearErrors(FIELD_NAMES);
  }

  /** A typed duration overrides the times, and the error on `hours` depends on both fields. */
  function handleTypedDuration(): void {
    setHasTimeRange(false);
    if (form.getFieldState('hours').invalid) void form.trigger('hours');
  }

  return (
    <>
      <Columns minColumnWidth={100}>
        {FIELD_NAMES.map((name) => (
          <NumberField
            key={name}
            control={form.control}
            name={name}
            label={t(`sessions.form.${name}`)}
            inputMode="numeric"
            isUncertain={isUncertain}
            onChangeText={handleTypedDuration}
          />
        ))}
      </Columns>
      {hasTimeRange ? (
        <TimeRangeFields onDurationChange={applyTimeRange} />
      ) : (
        <TextButton
          icon="clock-outline"
          label={t('sessions.form.useTimeRange')}
          onPress={() => setHasTimeRange(true)}
          className="-my-2"
        />
      )}
    </>
  );
}
