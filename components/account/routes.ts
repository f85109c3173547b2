import { DeleteAccountScreen } from '@/components/account/DeleteAccountScreen';
import { SignInCodeScreen } from '@/components/account/signIn/SignInCodeScreen';
import { SignInScreen } from '@/components/account/signIn/SignInScreen';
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

export const ACCOUNT_SCREENS: Partial<ScreenMap<AccountRoutes>> = {
  SignIn: () => SignInScreen,
  SignInCode: () => SignInCodeScreen,
  DeleteAccount: () => DeleteAccountScreen,
};
