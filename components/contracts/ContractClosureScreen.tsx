import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Banner } from '@/components/common/Banner';
import { DateField } from '@/components/common/form/DateField';
import { FormLoader } from '@/components/common/form/FormLoader';
import { FormScreen } from '@/components/common/form/FormScreen';
import { AmountField } from '@/components/common/form/TextField';
import { useAppForm } from '@/components/common/form/useAppForm';
import type { SaveResult } from '@/components/common/form/useFormSubmission';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import type { ScreenProps } from '@/components/common/navigation';
import { type ContractDetails, findContractDetails, transitionContract } from '@/db/repositories/contracts';
import { type ClosureTransition, estimateClosingChargePaise } from '@/domain/contractTransitions';
import { formatPositiveRupeeInput, parseRupeeInput } from '@/domain/money';

import { ProjectedBalance } from './ProjectedBalance';

interface ClosureFormProps {
  details: ContractDetails;
  action: ClosureTransition['action'];
}

function ClosureForm({ details: { contract, state, progress }, action }: ClosureFormProps): ReactElement {
  const { t, format, language } = useLocalizer();
  const ledger = useLedger();
  const today = useToday();
  const chargeLabel = t('contracts.closure.charge');
  const limitMessage = t('validation.tooLarge', {
    field: chargeLabel,
    limit: format.rupees(state.unbilledPaise),
  });
  const estimatePaise = estimateClosingChargePaise(contract, progress.ratio);
  const form = useAppForm(
    (fields) =>
      z.object({
        charge: fields
          .amount(chargeLabel, { allowsZero: true })
          .refine((paise) => paise <= state.unbilledPaise, limitMessage),
        date: z.string(),
      }),
    { charge: formatPositiveRupeeInput(estimatePaise, language), date: today },
  );
  const chargeText = useWatch({ control: form.control, name: 'charge' });

  function closeContract({ charge, date }: { charge: number; date: string }): SaveResult {
    transitionContract(ledger, contract.id, { action, date, closingChargePaise: charge });
    return {};
  }

  return (
    <FormScreen
      title={t(`contracts.actions.${action}`)}
      subtitle={contract.title}
      form={form}
      onSave={closeContract}
      summary={
        <ProjectedBalance
          farmerId={contract.farmerId}
          chargePaise={parseRupeeInput(chargeText, language) ?? 0}
        />
      }
    >
      <Banner message={t('contracts.closure.hint')} />
      <AmountField
        control={form.control}
        name="charge"
        label={chargeLabel}
        hint={
          estimatePaise > 0
            ? t('contracts.closure.estimateHint', { amount: format.rupees(estimatePaise) })
            : t('contracts.closure.chargeHint')
        }
      />
      <DateField control={form.control} name="date" label={t('common.date')} maximumDate={today} />
    </FormScreen>
  );
}

export function ContractClosureScreen({ route }: ScreenProps<'ContractClosure'>): ReactElement {
  const { contractId, action } = route.params;
  return (
    <FormLoader loadData={(ledger) => findContractDetails(ledger, contractId)}>
      {(details) => <ClosureForm details={details} action={action} />}
    </FormLoader>
  );
}
