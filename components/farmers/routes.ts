import type { ScreenMap } from '@/components/common/navigation';

export type FarmerRoutes = {
  FarmerForm: { farmerId?: string } | undefined;
  /** `receipt` names the entry that was just saved, so that the ledger can offer to send it. */
  FarmerLedger: { farmerId: string; receipt?: { sessionId?: string; paymentId?: string } };
};

export const FARMER_SCREENS: Partial<ScreenMap<FarmerRoutes>> = {};
