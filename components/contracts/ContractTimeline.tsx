import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { IconName } from '@/components/common/Icon';
import { TextButton } from '@/components/common/TextButton';
import type { StatusTone } from '@/components/common/theme';
import type { ContractSummary } from '@/db/repositories/contractSummaries';
import { listContractActions, type MilestoneState, type MilestoneStatus } from '@/domain/contractState';

import { TimelineItem } from './TimelineItem';
import { useContractActions } from './useContractActions';

interface Appearance {
  icon: IconName;
  tone: StatusTone;
  statusText: string | null;
  isDropped?: boolean;
}

/** Shows the token, the milestones and any closing charge in the order in which they fall due. */
export function ContractTimeline({ contract, state }: ContractSummary): ReactElement {
  const { t, format } = useLocalizer();
  const actions = useContractActions(contract);
  const allowedActions = listContractActions(state);
  const { closureDate } = contract;
  const lastDoneMilestone = state.milestones.filter(({ doneDate }) => doneDate !== null).at(-1);

  function getAppearance(status: MilestoneStatus, unpaidPaise: number): Appearance {
    const appearances: Record<MilestoneStatus, Appearance> = {
      pending: { icon: 'clock-outline', tone: 'neutral', statusText: null },
      done: {
        icon: 'currency-inr',
        tone: 'danger',
        statusText: t('contracts.amountDue', { amount: format.rupees(unpaidPaise) }),
      },
      paid: { icon: 'check', tone: 'success', statusText: t('contracts.milestones.paid') },
      dropped: {
        icon: 'close',
        tone: 'neutral',
        statusText: t('contracts.milestones.dropped'),
        isDropped: true,
      },
    };
    return appearances[status];
  }

  function renderMilestone(milestone: MilestoneState, index: number): ReactElement {
    const { id, title, percent, status, dueDate, doneDate, overdueDays } = milestone;
    const dateText = t(doneDate ? 'contracts.milestones.doneOn' : 'contracts.milestones.dueOn', {
      date: format.dayMonth(doneDate ?? dueDate),
    });
    const action = doneDate ? 'revertMilestone' : 'completeMilestone';
    const isActionOffered = allowedActions.includes(action) && (!doneDate || milestone === lastDoneMilestone);
    return (
      <TimelineItem
        key={id}
        {...getAppearance(status, milestone.unpaidPaise)}
        title={title}
        subtitle={`${format.decimal(percent)}% · ${dateText}`}
        amount={format.rupees(milestone.sharePaise)}
        isLast={closureDate === null && index === state.milestones.length - 1}
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          {isActionOffered && (
            <TextButton
              {...actions[action](id)}
              tone={doneDate ? 'secondary' : 'primary'}
              className="-my-1"
            />
          )}
          {overdueDays > 0 && (
            <Badge label={t('contracts.milestones.late', { count: overdueDays })} tone="warning" />
          )}
        </View>
      </TimelineItem>
    );
  }

  return (
    <View>
      <TimelineItem
        {...getAppearance(state.tokenStatus, state.tokenUnpaidPaise)}
        title={t('contracts.fields.token')}
        subtitle={t('contracts.tokenHint')}
        amount={format.rupees(contract.tokenAdvancePaise)}
        isLast={false}
      />
      {state.milestones.map(renderMilestone)}
      {closureDate !== null && (
        <TimelineItem
          {...getAppearance(state.closingUnpaidPaise > 0 ? 'done' : 'paid', state.closingUnpaidPaise)}
          title={t('contracts.closure.finalBill')}
          subtitle={format.date(closureDate)}
          amount={format.rupees(contract.closingChargePaise ?? 0)}
          isLast
        />
      )}
    </View>
  );
}
