import type { ReactElement } from 'react';

import { FormTotal } from '@/components/common/form/FormTotal';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { BALANCE_TONES } from '@/components/farmers/balanceTone';
import { getBalanceStatus } from '@/domain/balanceStatus';

/** The balance that saving the form would leave. */
export function BalancePreview({ balancePaise }: { balancePaise: number }): ReactElement {
  const { t, format } = useLocalizer();
  const status = getBalanceStatus(balancePaise);
  return (
    <FormTotal
      label={t('payments.afterSaving')}
      caption={t(`farmers.balance.${status}`)}
      value={format.rupees(Math.abs(balancePaise))}
      tone={BALANCE_TONES[status]}
    />
  );
}
