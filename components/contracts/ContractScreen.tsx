import { type ReactElement, useState } from 'react';

import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { SectionHeader } from '@/components/common/SectionHeader';
import { QueryView } from '@/components/common/states/QueryView';

import { ContractFooter, DraftFooter } from './ContractFooter';
import { ContractMenu } from './ContractMenu';
import { ContractProgressCard } from './ContractProgressCard';
import { ContractTermsCard } from './ContractTermsCard';
import { ContractTimeline } from './ContractTimeline';
import { ContractValueCard } from './ContractValueCard';
import { LockViolationBanner } from './LockViolationBanner';
import { useContractDetails } from './queries';
import { RefundBanner } from './RefundBanner';

export function ContractScreen({ route }: ScreenProps<'Contract'>): ReactElement {
  const { t } = useLocalizer();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const detailsQuery = useContractDetails(route.params.contractId);
  const summary = detailsQuery.data;

  return (
    <Screen
      title={summary?.contract.title ?? t('contracts.contract')}
      subtitle={summary?.farmerName}
      headerAction={
        summary
          ? { label: t('common.more'), icon: 'dots-vertical', onPress: () => setIsMenuOpen(true) }
          : undefined
      }
      footer={
        summary &&
        (summary.state.status === 'draft' ? (
          <DraftFooter contract={summary.contract} />
        ) : (
          <ContractFooter {...summary} />
        ))
      }
    >
      <QueryView query={detailsQuery}>
        {(details) => (
          <>
            <ScrollBody>
              <ContractValueCard {...details} />
              {details.state.status === 'draft' && <LockViolationBanner contract={details.contract} />}
              {details.contract.closureDate !== null && <RefundBanner farmerId={details.contract.farmerId} />}
              <ContractProgressCard {...details} />
              <SectionHeader title={t('contracts.milestones.title')} />
              <ContractTimeline {...details} />
              <SectionHeader title={t('contracts.terms')} />
              <ContractTermsCard contract={details.contract} />
            </ScrollBody>
            <ContractMenu
              summary={details}
              title={details.contract.title}
              isOpen={isMenuOpen}
              onClose={() => setIsMenuOpen(false)}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
