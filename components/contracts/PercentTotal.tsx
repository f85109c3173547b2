import type { ReactElement } from 'react';

import { FormTotal } from '@/components/common/form/FormTotal';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { FULL_PERCENT, sumPercents } from '@/domain/contractTerms';

import type { ContractFormControl } from './contractForm';
import { useTypedPaymentTerms } from './useTypedPaymentTerms';

export function PercentTotal({ control }: { control: ContractFormControl }): ReactElement {
  const { t, format } = useLocalizer();
  const percentTotal = sumPercents(useTypedPaymentTerms(control).milestones);
  const isFullyAllocated = percentTotal === FULL_PERCENT;

  return (
    <FormTotal
      label={t('contracts.milestones.total')}
      caption={isFullyAllocated ? null : t('contracts.milestones.totalHint')}
      value={`${format.decimal(percentTotal)}%`}
      tone={isFullyAllocated ? 'success' : 'danger'}
    />
  );
}
