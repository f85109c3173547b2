import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useDeletion } from '@/components/common/hooks/useDeletion';
import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { IconName } from '@/components/common/Icon';
import { ActionSheet, type SheetAction } from '@/components/common/overlay/ActionSheet';
import { useConfirmation } from '@/components/common/overlay/DialogProvider';
import { restoreRecord, updateRecord } from '@/db/records';
import type { FarmerBalance } from '@/db/repositories/farmerBalances';
import { canDeleteFarmer, deleteFarmer } from '@/db/repositories/farmers';
import { ADJUSTMENT_KINDS, type AdjustmentKind } from '@/domain/entities';

interface FarmerMenuProps {
  farmer: FarmerBalance;
  isOpen: boolean;
  onClose: () => void;
}

const ADJUSTMENT_ICONS: Record<AdjustmentKind, IconName> = {
  opening_due: 'notebook-plus-outline',
  discount: 'tag-outline',
  write_off: 'cash-remove',
  refund: 'cash-refund',
};

function isAdjustmentAvailable(kind: AdjustmentKind, farmer: FarmerBalance): boolean {
  if (kind === 'opening_due') return true;
  return kind === 'refund' ? farmer.receivedPaise > 0 : farmer.balancePaise > 0;
}

export function FarmerMenu({ farmer, isOpen, onClose }: FarmerMenuProps): ReactElement {
  const { t } = useLocalizer();
  const ledger = useLedger();
  const navigation = useNavigation();
  const { runAction } = useFeedback();
  const requestConfirmation = useConfirmation();
  const requestDeletion = useDeletion();
  const { id: farmerId, archived } = farmer;

  function toggleArchived(): Promise<boolean> {
    return runAction(
      () => updateRecord(ledger, 'farmer', farmerId, { archived: !archived }),
      t(archived ? 'common.restored' : 'common.archived'),
    );
  }

  async function offerArchive(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'archive-outline',
      title: t('farmers.deleteBlocked.title'),
      message: t('farmers.deleteBlocked.message'),
      confirmLabel: t(archived ? 'common.close' : 'common.archive'),
      cancelLabel: archived ? null : undefined,
    });
    if (isConfirmed && !archived) await toggleArchived();
  }

  async function confirmDeletion(): Promise<void> {
    if (!canDeleteFarmer(ledger, farmerId)) return offerArchive();
    const isDeleted = await requestDeletion({
      title: t('farmers.deleteTitle', { name: farmer.name }),
      onDelete: () => deleteFarmer(ledger, farmerId),
      onUndo: () => restoreRecord(ledger, 'farmer', farmerId),
    });
    if (isDeleted) navigation.goBack();
  }

  const adjustmentActions = ADJUSTMENT_KINDS.filter((kind) => isAdjustmentAvailable(kind, farmer)).map(
    (kind) => ({
      icon: ADJUSTMENT_ICONS[kind],
      label: t(`payments.adjustment.${kind}.action`),
      onPress: () => navigation.navigate('AdjustmentForm', { farmerId, kind }),
    }),
  );
  const actions: SheetAction[] = [
    {
      icon: 'pencil-outline',
      label: t('farmers.edit'),
      onPress: () => navigation.navigate('FarmerForm', { farmerId }),
    },
    ...adjustmentActions,
    {
      icon: 'gas-station-outline',
      label: t('payments.diesel'),
      onPress: () => navigation.navigate('FuelFillForm', { farmerId }),
    },
    {
      icon: 'archive-outline',
      label: t(archived ? 'common.unarchive' : 'common.archive'),
      onPress: toggleArchived,
    },
    { icon: 'trash-can-outline', label: t('common.delete'), isDestructive: true, onPress: confirmDeletion },
  ];
  return <ActionSheet title={farmer.name} isOpen={isOpen} onClose={onClose} actions={actions} />;
}
