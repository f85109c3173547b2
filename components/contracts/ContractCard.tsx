import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { ProgressBar } from '@/components/common/ProgressBar';
import { SplitRow } from '@/components/common/SplitRow';
import { SyncMark } from '@/components/common/SyncMark';
import type { ContractSummary } from '@/db/repositories/contractSummaries';

import { ContractStatusBadge } from './ContractStatusBadge';

export function ContractCard({ contract, farmerName, state }: ContractSummary): ReactElement {
  const { t, format } = useLocalizer();
  const navigation = useNavigation();
  const duePaise = state.status === 'locked' ? state.tokenUnpaidPaise : state.unpaidPaise;

  return (
    <Card className="mb-3 gap-2" onPress={() => navigation.navigate('Contract', { contractId: contract.id })}>
      <View>
        <SplitRow trailing={<AppText variant="strong">{format.rupees(contract.totalValuePaise)}</AppText>}>
          <View className="flex-row items-center gap-1.5">
            <AppText variant="strong" className="shrink">
              {contract.title}
            </AppText>
            <SyncMark syncState={contract.syncState} />
          </View>
        </SplitRow>
        <AppText variant="caption">
          {[farmerName, format.date(contract.date)].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {state.status === 'active' && <ProgressBar fraction={state.billedPaise / contract.totalValuePaise} />}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <ContractStatusBadge status={state.status} />
        {duePaise > 0 ? (
          <AppText variant="label" tone="danger">
            {t('contracts.amountDue', { amount: format.rupees(duePaise) })}
          </AppText>
        ) : (
          <AppText variant="caption">{format.quantity(contract.area, contract.unit)}</AppText>
        )}
      </View>
    </Card>
  );
}
