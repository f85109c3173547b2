import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { FieldFrame } from '@/components/common/form/FieldFrame';
import type { FieldBinding } from '@/components/common/form/fieldProps';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { OptionRow } from '@/components/common/OptionRow';
import type { CostEntryDetails } from '@/db/reports/entries';

import { getLinkedId, SEPARATE_COST } from './costLink';
import { describeCost } from './describeCost';

interface CostLinkFieldProps<Values extends FieldValues, Output> extends FieldBinding<Values, Output> {
  costs: readonly CostEntryDetails[];
  onLink: (cost: CostEntryDetails) => void;
  /** Called when the answer changes from one of `costs` to a separate cost. */
  onUnlink?: () => void;
}

/** Asks whether a cost is one of the recorded `costs`. Renders nothing when there are none. */
export function CostLinkField<Values extends FieldValues, Output>({
  control,
  name,
  costs,
  onLink,
  onUnlink,
}: CostLinkFieldProps<Values, Output>): ReactElement | null {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { field, fieldState } = useController({ control, name });
  // Reading `error` subscribes to it, so it must precede the early return: Save can fail before `costs` has loaded.
  const errorMessage = fieldState.error?.message;
  if (costs.length === 0) return null;

  return (
    <FieldFrame
      label={t('expenses.link.question')}
      hint={t('expenses.link.hint')}
      errorMessage={errorMessage}
    >
      <View role="radiogroup" aria-label={t('expenses.link.question')}>
        {costs.map((cost) => (
          <OptionRow
            key={cost.id}
            label={t('expenses.link.same', { amount: format.rupees(cost.amountPaise) })}
            description={[t(`terms.expenseCategories.${cost.category}`), describeCost(cost, localizer)]
              .filter(Boolean)
              .join(' · ')}
            isSelected={field.value === cost.id}
            onPress={() => {
              field.onChange(cost.id);
              onLink(cost);
            }}
          />
        ))}
        <OptionRow
          label={t('expenses.link.separate')}
          isSelected={field.value === SEPARATE_COST}
          onPress={() => {
            if (getLinkedId(field.value) !== null) onUnlink?.();
            field.onChange(SEPARATE_COST);
          }}
        />
      </View>
    </FieldFrame>
  );
}
