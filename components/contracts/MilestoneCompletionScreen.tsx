import type { ReactElement } from 'react';
import { z } from 'zod';

import { BalanceCard } from '@/components/common/BalanceCard';
import { DateField } from '@/components/common/form/DateField';
import { FormLoader } from '@/components/common/form/FormLoader';
import { FormScreen } from '@/components/common/form/FormScreen';
import { useAppForm } from '@/components/common/form/useAppForm';
import type { SaveResult } from '@/components/common/form/useFormSubmission';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import type { ScreenProps } from '@/components/common/navigation';
import type { Ledger } from '@/db/ledger';
import { transitionContract } from '@/db/repositories/contracts';
import { findContractSummary } from '@/db/repositories/contractSummaries';
import type { MilestoneState } from '@/domain/contractState';
import type { BusinessDate } from '@/domain/dates';
import type { Contract } from '@/domain/entities';

import { ProjectedBalance } from './ProjectedBalance';

interface MilestoneCompletionFormProps {
  contract: Contract;
  milestone: MilestoneState;
}

function MilestoneCompletionForm({ contract, milestone }: MilestoneCompletionFormProps): ReactElement {
  const { t, format } = useLocalizer();
  const ledger = useLedger();
  const today = useToday();
  const form = useAppForm(() => z.object({ date: z.string() }), { date: today });

  function completeMilestone({ date }: { date: BusinessDate }): SaveResult {
    transitionContract(ledger, contract.id, { action: 'completeMilestone', milestoneId: milestone.id, date });
    return {};
  }

  return (
    <FormScreen
      title={t('contracts.actions.completeMilestone')}
      subtitle={contract.title}
      form={form}
      onSave={completeMilestone}
      summary={<ProjectedBalance farmerId={contract.farmerId} chargePaise={milestone.sharePaise} />}
    >
      <BalanceCard
        label={milestone.title}
        amount={format.rupees(milestone.sharePaise)}
        caption={t('contracts.milestones.completeHint')}
        tone="success"
      />
      <DateField control={form.control} name="date" label={t('common.date')} maximumDate={today} />
    </FormScreen>
  );
}

export function MilestoneCompletionScreen({ route }: ScreenProps<'MilestoneCompletion'>): ReactElement {
  const { contractId, milestoneId } = route.params;

  function loadMilestone(ledger: Ledger): MilestoneCompletionFormProps | null {
    const summary = findContractSummary(ledger, contractId);
    const milestone = summary?.state.milestones.find(({ id }) => id === milestoneId);
    return summary && milestone ? { contract: summary.contract, milestone } : null;
  }

  return (
    <FormLoader loadData={loadMilestone}>{(props) => <MilestoneCompletionForm {...props} />}</FormLoader>
  );
}
