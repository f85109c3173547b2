import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { ActionSheet, type SheetAction } from '@/components/common/overlay/ActionSheet';
import type { SheetProps } from '@/components/common/overlay/BottomSheet';
import type { ContractSummary } from '@/db/repositories/contractSummaries';
import { listContractActions } from '@/domain/contractState';

import { useContractActions } from './useContractActions';

const MENU_ACTIONS = ['close', 'reopen', 'markDefaulted', 'cancel', 'delete'] as const;

interface ContractMenuProps extends SheetProps {
  summary: ContractSummary;
}

export function ContractMenu({
  summary: { contract, state },
  ...sheetProps
}: ContractMenuProps): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const actions = useContractActions(contract);
  const allowedActions = MENU_ACTIONS.filter((action) => listContractActions(state).includes(action));
  const menuActions: SheetAction[] = [
    {
      label: t('contracts.agreement.generate'),
      icon: 'file-sign',
      onPress: () => navigation.navigate('Agreement', { contractId: contract.id }),
    },
    {
      label: t('contracts.openLedger'),
      icon: 'account-outline',
      onPress: () => navigation.navigate('FarmerLedger', { farmerId: contract.farmerId }),
    },
    ...allowedActions.map((action) => actions[action]),
  ];
  return <ActionSheet {...sheetProps} actions={menuActions} />;
}
