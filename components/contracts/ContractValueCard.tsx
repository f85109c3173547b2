import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { FittedText } from '@/components/common/FittedText';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { SummaryCard } from '@/components/common/SummaryCard';
import type { ContractSummary } from '@/db/repositories/contractSummaries';

import { ContractStatusBadge } from './ContractStatusBadge';

export function ContractValueCard({ contract, state }: ContractSummary): ReactElement {
  const { t, format } = useLocalizer();
  return (
    <SummaryCard>
      <View className="flex-row flex-wrap-reverse items-center justify-between gap-2">
        <AppText tone="inverse">{t('contracts.fields.totalValue')}</AppText>
        <ContractStatusBadge status={state.status} />
      </View>
      <FittedText variant="display" tone="inverse">
        {format.rupees(contract.totalValuePaise)}
      </FittedText>
      <AppText variant="caption" tone="inverse">
        {state.billedPaise > 0
          ? t('contracts.billedAndDue', {
              billed: format.rupees(state.billedPaise),
              due: format.rupees(state.unpaidPaise),
            })
          : format.quantity(contract.area, contract.unit)}
      </AppText>
    </SummaryCard>
  );
}
