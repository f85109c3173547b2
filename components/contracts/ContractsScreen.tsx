import type { ReactElement } from 'react';

import type { Action } from '@/components/common/action';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/states/EmptyState';

import { ContractCard } from './ContractCard';
import { useContracts } from './queries';

export function ContractsScreen({ navigation }: ScreenProps<'Contracts'>): ReactElement {
  const { t } = useLocalizer();
  const contractsQuery = useContracts();
  const hasContracts = Boolean(contractsQuery.data?.length);
  const addAction: Action = {
    label: t('contracts.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('ContractForm'),
  };

  return (
    <Screen title={t('contracts.title')} fab={hasContracts ? addAction : undefined} hasAdBanner>
      <PagedList
        query={contractsQuery}
        getKey={({ contract }) => contract.id}
        renderRow={(summary) => <ContractCard {...summary} />}
        empty={
          <EmptyState
            illustration="handshake"
            title={t('contracts.empty.title')}
            message={t('contracts.empty.message')}
            action={addAction}
          />
        }
        skeleton="cards"
        hasFab={hasContracts}
      />
    </Screen>
  );
}
