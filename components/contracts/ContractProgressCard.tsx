import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Action } from '@/components/common/action';
import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { ProgressBar } from '@/components/common/ProgressBar';
import { SectionHeader } from '@/components/common/SectionHeader';
import type { ContractDetails } from '@/db/repositories/contracts';

/** Renders nothing for a contract that is not active and has no sessions. */
export function ContractProgressCard({ contract, state, progress }: ContractDetails): ReactElement | null {
  const { t, format } = useLocalizer();
  const navigation = useNavigation();
  const { id: contractId, farmerId, area, unit } = contract;
  const isActive = state.status === 'active';
  if (!isActive && state.sessionCount === 0) return null;

  const addAction: Action = {
    label: t('contracts.progress.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('SessionForm', { farmerId, contractId }),
  };
  return (
    <>
      <SectionHeader title={t('contracts.progress.title')} action={isActive ? addAction : undefined} />
      <Card className="gap-1 pb-4">
        <DetailRow
          label={t('contracts.progress.quantity', {
            done: format.workMeasure({ ...progress, unit }),
            total: format.quantity(area, unit),
          })}
          value={format.percent(progress.ratio)}
        />
        <ProgressBar fraction={progress.ratio} />
      </Card>
    </>
  );
}
