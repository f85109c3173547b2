import type { ScreenMap } from '@/components/common/navigation';

export type ContractRoutes = {
  Contracts: undefined;
  Contract: { contractId: string };
};

export const CONTRACT_SCREENS: Partial<ScreenMap<ContractRoutes>> = {};
