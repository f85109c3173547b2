import { deleteCloudAccount } from '@/api/account';
import { refreshToken, revokeCurrentDevice, verifyOtp } from '@/api/auth';
import { type ApiClient, createApiClient } from '@/api/client';
import { ApiError } from '@/api/errors';
import { listPhotoIds } from '@/db/repositories/photos';
import type { Services } from '@/services/Services';
import type { Unsubscribe } from '@/services/subscription';
import {
  type Credentials,
  deleteCredentials,
  isRenewalDue,
  loadCredentials,
  saveCredentials,
} from '@/sync/account/credentials';
import {
  createLedgerFile,
  deleteLedgerFiles,
  type LedgerFile,
  type LedgerFileServices,
  openActiveLedgerFile,
  runReadOnly,
  saveFileNames,
} from '@/sync/account/ledgerFiles';
import { detachLedger, getOwner } from '@/sync/account/ownership';
import {
  type ConfirmLedgerMove,
  type FileSelection,
  selectOwnerFile,
  selectUnownedFile,
} from '@/sync/account/selectLedgerFile';
import { startSyncEngine, type SyncEngine, type SyncServices } from '@/sync/engine';
import { startPhotoSync } from '@/sync/photos/photoSync';
import { INITIAL_SYNC_STATUS, type SyncStatus } from '@/sync/status';

type AccountServices = LedgerFileServices &
  SyncServices &
  Pick<Services, 'device' | 'notifier' | 'photos' | 'secureStorage'>;

/** `expired`: the open ledger has an owner, but this phone has no valid token for that account. */
export type SignInState =
  { status: 'signedOut'; phone: null } | { status: 'signedIn' | 'expired'; phone: string };

interface AccountListeners {
  onFileChange: (file: LedgerFile) => void;
  onSignInChange: (state: SignInState) => void;
  onSyncStatusChange: (status: SyncStatus) => void;
}

/** Owns the open ledger file, the token and the sync engine, and keeps all three on the same owner. */
export class AccountManager {
  readonly client: ApiClient;
  private readonly unsubscribeFromForeground: Unsubscribe;
  private credentials: Credentials | null = null;
  private engine: SyncEngine | null = null;
  private stopPhotoSync: Unsubscribe | null = null;

  private constructor(
    private readonly services: AccountServices,
    private readonly listeners: AccountListeners,
    private file: LedgerFile,
  ) {
    this.client = createApiClient({
      baseUrl: services.apiBaseUrl,
      getToken: () => this.getToken(),
      onUnauthorized: () => {
        this.runInBackground(this.discardCredentials());
        this.publishSignInState();
      },
    });
    this.unsubscribeFromForeground = services.appLifecycle.subscribeToForeground(() =>
      this.runInBackground(this.renewToken()),
    );
  }

  /** Opens the active ledger file and, if its owner's token is stored, starts to sync it. */
  static async open(services: AccountServices, listeners: AccountListeners): Promise<AccountManager> {
    const [file, credentials] = await Promise.all([
      openActiveLedgerFile(services),
      loadCredentials(services.secureStorage),
    ]);
    const manager = new AccountManager(services, listeners, file);
    // The iOS keychain outlives an uninstall, so a stored token need not belong to this file.
    if (credentials && credentials.ownerId === getOwner(file.ledger)?.ownerId) {
      manager.startSync(credentials);
      manager.runInBackground(manager.renewToken());
    }
    manager.publishSignInState();
    listeners.onFileChange(file);
    return manager;
  }

  getToken(): string | null {
    return this.credentials?.token ?? null;
  }

  async syncNow(): Promise<void> {
    await this.engine?.syncNow();
  }

  /** Verifies `code`, opens that owner's file and starts to sync it. Rejects with `ApiError` for a refused code. */
  async signIn(phone: string, code: string, confirmMove: ConfirmLedgerMove): Promise<void> {
    const { clock, device, secureStorage } = this.services;
    const { token, ownerId, restoredAt } = await verifyOtp(this.client, {
      phone,
      code,
      deviceName: device.deviceName,
    });
    const credentials = { token, ownerId, phone, issuedAt: clock.getNow().toISOString() };

    await this.stopSync();
    const account = { ownerId, phone, restoredAt };
    await this.activateFile(await selectOwnerFile(this.services, this.file, account, confirmMove));
    this.startSync(credentials);
    this.publishSignInState();
    // The token is stored last: after a restart it starts sync at once, without the reset for `restoredAt`.
    this.runInBackground(saveCredentials(secureStorage, credentials));
  }

  /** Keeps the owner's file for the next sign-in and opens an unowned one. It also works offline. */
  async signOut(): Promise<void> {
    const token = this.getToken();
    const unownedFile = await selectUnownedFile(this.services, this.file);
    try {
      await this.discardCredentials();
      await this.activateFile({ file: unownedFile, obsoleteFileNames: [] });
    } finally {
      this.publishSignInState();
    }
    if (token !== null) {
      const signedOutClient = createApiClient({ baseUrl: this.services.apiBaseUrl, getToken: () => token });
      this.runInBackground(revokeCurrentDevice(signedOutClient));
    }
  }

  /** Deletes the account on the server. The ledger stays open, as one that was never backed up. */
  async deleteAccount(): Promise<void> {
    await deleteCloudAccount(this.client);
    await this.discardCredentials();
    detachLedger(this.file.ledger);
    this.publishSignInState();
  }

  /** Deletes the open ledger and its photos from this phone, and opens an empty one. */
  async eraseLedger(): Promise<void> {
    await this.discardCredentials();
    const photoIds = listPhotoIds(this.file.ledger);
    await this.activateFile({
      file: await createLedgerFile(this.services),
      obsoleteFileNames: [this.file.name],
    });
    this.publishSignInState();
    await Promise.all(photoIds.map((photoId) => this.services.photos.deletePhoto(photoId)));
  }

  async close(): Promise<void> {
    this.unsubscribeFromForeground();
    await this.stopSync();
    this.file.close();
  }

  private startSync(credentials: Credentials): void {
    this.credentials = credentials;
    const options = {
      services: this.services,
      ledger: this.file.ledger,
      client: this.client,
      getToken: () => this.getToken(),
    };
    this.engine = startSyncEngine({ ...options, onStatusChange: this.listeners.onSyncStatusChange });
    this.stopPhotoSync = startPhotoSync(options);
  }

  private async stopSync(): Promise<void> {
    this.credentials = null;
    this.stopPhotoSync?.();
    this.stopPhotoSync = null;
    await this.engine?.stop();
    this.engine = null;
  }

  private async discardCredentials(): Promise<void> {
    await this.stopSync();
    this.listeners.onSyncStatusChange(INITIAL_SYNC_STATUS);
    await deleteCredentials(this.services.secureStorage);
  }

  private async activateFile({ file, obsoleteFileNames }: FileSelection): Promise<void> {
    const previousFile = this.file;
    const fileNames = { activeFileName: file.name, obsoleteFileNames };
    if (file === previousFile) {
      await saveFileNames(this.services, fileNames);
    } else {
      // The screens still show `previousFile`, but a record saved there now would miss the merge.
      await runReadOnly(previousFile, async () => {
        await this.services.notifier.cancelAllNotifications();
        await saveFileNames(this.services, fileNames);
      });
      this.file = file;
      this.listeners.onFileChange(file);
      previousFile.close();
    }
    await deleteLedgerFiles(this.services, obsoleteFileNames);
  }

  private async renewToken(): Promise<void> {
    const { credentials } = this;
    const now = this.services.clock.getNow();
    if (!credentials || !isRenewalDue(credentials, now)) {
      return;
    }
    const token = await refreshToken(this.client);
    // The user may have signed out while the request was in flight.
    if (this.credentials === credentials) {
      this.credentials = { ...credentials, token, issuedAt: now.toISOString() };
      await saveCredentials(this.services.secureStorage, this.credentials);
    }
  }

  private publishSignInState(): void {
    const owner = getOwner(this.file.ledger);
    this.services.crashReporter.setUserId(owner?.ownerId ?? null);
    this.listeners.onSignInChange(
      owner
        ? { status: this.credentials ? 'signedIn' : 'expired', phone: owner.phone }
        : { status: 'signedOut', phone: null },
    );
  }

  /** A failed request is normal without signal, so only other errors are reported. */
  private runInBackground(task: Promise<void>): void {
    task.catch((error: unknown) => {
      if (!(error instanceof ApiError)) {
        this.services.crashReporter.reportError(error);
      }
    });
  }
}
