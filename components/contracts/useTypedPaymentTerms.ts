import { useWatch } from 'react-hook-form';

import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { PaymentTerms } from '@/domain/contractTerms';
import { parseDecimalInput } from '@/domain/decimalInput';
import { parseRupeeInput } from '@/domain/money';

import type { ContractFormControl } from './contractForm';

/** Parses the form's unvalidated text for the live totals. Text that is not a number counts as 0. */
export function useTypedPaymentTerms(control: ContractFormControl): PaymentTerms {
  const { language } = useLocalizer();
  const [totalValue, tokenAdvance, milestones] = useWatch({
    control,
    name: ['totalValue', 'tokenAdvance', 'milestones'],
  });
  return {
    totalValuePaise: parseRupeeInput(totalValue, language) ?? 0,
    tokenAdvancePaise: parseRupeeInput(tokenAdvance, language) ?? 0,
    milestones: milestones.map(({ percent }) => ({ percent: parseDecimalInput(percent, language) ?? '0' })),
  };
}
