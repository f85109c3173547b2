import type { ReactElement } from 'react';
import { z } from 'zod';

import { FormLoader } from '@/components/common/form/FormLoader';
import { FormScreen } from '@/components/common/form/FormScreen';
import { NumberField } from '@/components/common/form/TextField';
import { useAppForm } from '@/components/common/form/useAppForm';
import type { SaveResult } from '@/components/common/form/useFormSubmission';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { getInterestPercent, setInterestPercent } from '@/db/repositories/loans';
import { MAX_INTEREST_PERCENT } from '@/domain/borrowing';
import { formatDecimalInput } from '@/domain/decimalInput';

function InterestRateForm({ interestPercent }: { interestPercent: number }): ReactElement {
  const { t, language } = useLocalizer();
  const ledger = useLedger();
  const form = useAppForm(
    (fields) =>
      z.object({
        rate: fields.decimal(t('credit.power.rate'), { max: MAX_INTEREST_PERCENT, allowsZero: true }),
      }),
    {
      rate: formatDecimalInput(String(interestPercent), language),
    },
  );

  function saveRate({ rate }: { rate: string }): SaveResult {
    setInterestPercent(ledger, Number(rate));
    return {};
  }

  return (
    <FormScreen title={t('credit.power.changeRate')} form={form} onSave={saveRate}>
      <NumberField
        control={form.control}
        name="rate"
        label={t('credit.power.rate')}
        hint={t('credit.power.rateHint')}
        suffix="%"
        autoFocus
      />
    </FormScreen>
  );
}

export function InterestRateFormScreen(): ReactElement {
  return (
    <FormLoader loadData={getInterestPercent}>
      {(interestPercent) => <InterestRateForm interestPercent={interestPercent} />}
    </FormLoader>
  );
}
