import { useNavigation } from '@react-navigation/native';

import { useDeletion } from '@/components/common/hooks/useDeletion';
import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { IconName } from '@/components/common/Icon';
import type { SheetAction } from '@/components/common/overlay/ActionSheet';
import { useConfirmation } from '@/components/common/overlay/DialogProvider';
import { buildDeletionHandlers } from '@/components/common/recordDeletion';
import { transitionContract } from '@/db/repositories/contracts';
import type { ContractAction } from '@/domain/contractState';
import type { ClosureTransition, ContractTransition } from '@/domain/contractTransitions';
import type { Contract } from '@/domain/entities';

type MilestoneAction = 'completeMilestone' | 'revertMilestone';
type ConfirmedTransition = Exclude<ContractTransition, { date: string }>;

export type ContractActions = Record<Exclude<ContractAction, MilestoneAction>, SheetAction> &
  Record<MilestoneAction, (milestoneId: string) => SheetAction>;

/** Returns the label and handler of every action. `listContractActions` says which of them to offer. */
export function useContractActions({ id: contractId, farmerId }: Contract): ContractActions {
  const { t } = useLocalizer();
  const ledger = useLedger();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const requestDeletion = useDeletion();
  const { runAction } = useFeedback();

  function buildConfirmedAction(transition: ConfirmedTransition, icon: IconName): SheetAction {
    const { action } = transition;
    const label = t(`contracts.actions.${action}`);
    const isDestructive = action === 'cancel';

    async function confirmTransition(): Promise<void> {
      const isConfirmed = await requestConfirmation({
        title: t(`contracts.confirmations.${action}.title`),
        message: t(`contracts.confirmations.${action}.message`),
        confirmLabel: label,
        cancelLabel: t('common.back'),
        icon,
        isDestructive,
      });
      if (isConfirmed)
        await runAction(() => transitionContract(ledger, contractId, transition), t('common.saved'));
    }
    return { label, icon, isDestructive, onPress: confirmTransition };
  }

  function buildClosureAction(action: ClosureTransition['action'], icon: IconName): SheetAction {
    return {
      label: t(`contracts.actions.${action}`),
      icon,
      isDestructive: action === 'markDefaulted',
      onPress: () => navigation.navigate('ContractClosure', { contractId, action }),
    };
  }

  async function deleteContract(): Promise<void> {
    const isDeleted = await requestDeletion({
      title: t('contracts.deleteTitle'),
      ...buildDeletionHandlers(ledger, 'contract', contractId),
    });
    if (isDeleted) navigation.goBack();
  }

  return {
    edit: {
      label: t('contracts.edit'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('ContractForm', { contractId }),
    },
    delete: {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: deleteContract,
    },
    recordToken: {
      label: t('contracts.actions.recordToken'),
      icon: 'cash-plus',
      onPress: () => navigation.navigate('PaymentForm', { farmerId, contractId }),
    },
    lock: buildConfirmedAction({ action: 'lock' }, 'lock-outline'),
    cancel: buildConfirmedAction({ action: 'cancel' }, 'cancel'),
    reopen: buildConfirmedAction({ action: 'reopen' }, 'restore'),
    close: buildClosureAction('close', 'weather-pouring'),
    markDefaulted: buildClosureAction('markDefaulted', 'alert-circle-outline'),
    completeMilestone: (milestoneId) => ({
      label: t('contracts.actions.completeMilestone'),
      icon: 'check',
      onPress: () => navigation.navigate('MilestoneCompletion', { contractId, milestoneId }),
    }),
    revertMilestone: (milestoneId) =>
      buildConfirmedAction({ action: 'revertMilestone', milestoneId }, 'undo'),
  };
}
