import type { ScreenMap } from '@/components/common/navigation';
import type { ClosureTransition } from '@/domain/contractTransitions';

import { AgreementScreen } from './AgreementScreen';
import { ContractClosureScreen } from './ContractClosureScreen';
import { ContractFormScreen } from './ContractFormScreen';
import { ContractScreen } from './ContractScreen';
import { ContractsScreen } from './ContractsScreen';
import { MilestoneCompletionScreen } from './MilestoneCompletionScreen';

export type ContractRoutes = {
  Contracts: undefined;
  Contract: { contractId: string };
  ContractForm: { contractId?: string } | undefined;
  MilestoneCompletion: { contractId: string; milestoneId: string };
  ContractClosure: { contractId: string; action: ClosureTransition['action'] };
  Agreement: { contractId: string };
};

export const CONTRACT_SCREENS: ScreenMap<ContractRoutes> = {
  Contracts: () => ContractsScreen,
  Contract: () => ContractScreen,
  ContractForm: () => ContractFormScreen,
  MilestoneCompletion: () => MilestoneCompletionScreen,
  ContractClosure: () => ContractClosureScreen,
  Agreement: () => AgreementScreen,
};
