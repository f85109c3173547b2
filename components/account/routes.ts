import { ConflictScreen } from '@/components/account/ConflictScreen';
import { DeleteAccountScreen } from '@/components/account/DeleteAccountScreen';
import { DevicesScreen } from '@/components/account/DevicesScreen';
import { SignInCodeScreen } from '@/components/account/signIn/SignInCodeScreen';
import { SignInScreen } from '@/components/account/signIn/SignInScreen';
import { SyncStatusScreen } from '@/components/account/SyncStatusScreen';
import type { ScreenMap } from '@/components/common/navigation';

export type AccountRoutes = {
  /** Returns to the calling screen once signed in. */
  SignIn: undefined;
  SignInCode: { phone: string };
  SyncStatus: undefined;
  Conflict: { recordId: string };
  Devices: undefined;
  DeleteAccount: undefined;
};

export const ACCOUNT_SCREENS: ScreenMap<AccountRoutes> = {
  SignIn: () => SignInScreen,
  SignInCode: () => SignInCodeScreen,
  SyncStatus: () => SyncStatusScreen,
  Conflict: () => ConflictScreen,
  Devices: () => DevicesScreen,
  DeleteAccount: () => DeleteAccountScreen,
};
