import type { ScreenMap } from '@/components/common/navigation';
import { ContactsPermissionScreen } from '@/components/farmers/ContactsPermissionScreen';
import { FarmerFormScreen } from '@/components/farmers/FarmerFormScreen';
import { FarmerLedgerScreen } from '@/components/farmers/FarmerLedgerScreen';
import type { ReceiptSource } from '@/db/repositories/farmerStatement';

export type FarmerRoutes = {
  FarmerForm: { farmerId?: string } | undefined;
  /** `receipt` names the entry that was just saved, so that the ledger can offer to send it. */
  FarmerLedger: { farmerId: string; receipt?: ReceiptSource };
  ContactsPermission: undefined;
};

export const FARMER_SCREENS: ScreenMap<FarmerRoutes> = {
  FarmerForm: () => FarmerFormScreen,
  FarmerLedger: () => FarmerLedgerScreen,
  ContactsPermission: () => ContactsPermissionScreen,
};
