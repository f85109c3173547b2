import { requestOtp } from '@/api/auth';
import { AccountManager, type SignInState } from '@/sync/account/AccountManager';
import type { LedgerFile } from '@/sync/account/ledgerFiles';
import type { ConfirmLedgerMove } from '@/sync/account/selectLedgerFile';
import { INITIAL_SYNC_STATUS } from '@/sync/status';
import { createHeadlessServices, type HeadlessServices } from '@/test/fakes/createHeadlessServices';
import { type DevServer, TEST_LOGIN_CODE } from '@/test/server/devServer';

async function failOnConsentRequest(): Promise<boolean> {
  throw new Error('signIn asked for consent to move a ledger, but the test passed no confirmMove');
}

/** Starts the app without its screens. Opening it again with the same `services` is a restart. */
export async function openTestDevice(
  server: Pick<DevServer, 'baseUrl'>,
  services: HeadlessServices = createHeadlessServices({ apiBaseUrl: server.baseUrl }),
) {
  let file: LedgerFile;
  let signInState: SignInState;
  let syncStatus = INITIAL_SYNC_STATUS;
  const manager = await AccountManager.open(services, {
    onFileChange: (nextFile) => (file = nextFile),
    onSignInChange: (state) => (signInState = state),
    onSyncStatusChange: (status) => (syncStatus = status),
  });

  return {
    services,
    manager,
    get ledger() {
      return file.ledger;
    },
    get signInStatus() {
      return signInState.status;
    },
    get syncStatus() {
      return syncStatus;
    },
    /** Signs in and waits for the first sync. */
    signIn: async (phone: string, confirmMove: ConfirmLedgerMove = failOnConsentRequest) => {
      await requestOtp(manager.client, { phone });
      await manager.signIn(phone, TEST_LOGIN_CODE, confirmMove);
      await manager.syncNow();
    },
  };
}

export type TestDevice = Awaited<ReturnType<typeof openTestDevice>>;
