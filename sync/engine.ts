import type { ApiClient } from '@/api/client';
import { ApiError, hasErrorCode } from '@/api/errors';
import { DiskFullError } from '@/db/errors';
import type { Ledger } from '@/db/ledger';
import { getLocalValue, setLocalValue } from '@/db/localValues';
import { countPendingRecords } from '@/db/repositories/syncQueue';
import type { Services } from '@/services/Services';
import { subscribeToRemoteChanges } from '@/sync/changeNotifications';
import { pullChanges } from '@/sync/pull';
import { pushChanges } from '@/sync/push';
import { createScheduler, type RunOutcome } from '@/sync/scheduler';
import { INITIAL_SYNC_STATUS, LAST_SYNCED_AT, type SyncFailure, type SyncStatus } from '@/sync/status';

/** Lets a burst of writes share one request. */
const WRITE_DELAY_MS = 500;

export type SyncServices = Pick<
  Services,
  'apiBaseUrl' | 'appLifecycle' | 'crashReporter' | 'network' | 'webSockets'
>;

interface SyncEngineOptions {
  services: SyncServices;
  ledger: Ledger;
  client: ApiClient;
  getToken: () => string | null;
  onStatusChange: (status: SyncStatus) => void;
}

export interface SyncEngine {
  /** Resolves when a new run has ended. Its outcome arrives through `onStatusChange`. */
  syncNow: () => Promise<void>;
  /** Resolves once the engine no longer uses the ledger. */
  stop: () => Promise<void>;
}

function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof DiskFullError) {
    return 'diskFull';
  }
  return hasErrorCode(error, 'upgrade_required') ? 'updateRequired' : 'failed';
}

/** Syncs `ledger` now, after each local write, on reconnect, on foreground or background, and on a change notification. */
export function startSyncEngine({
  services,
  ledger,
  client,
  getToken,
  onStatusChange,
}: SyncEngineOptions): SyncEngine {
  let status = INITIAL_SYNC_STATUS;

  function updateStatus(changes: Partial<SyncStatus>): void {
    status = { ...status, ...changes };
    onStatusChange(status);
  }

  async function exchangeChanges(signal: AbortSignal): Promise<void> {
    const context = { ledger, client, signal };
    await pushChanges(context);
    await pullChanges(context, (downloadedCount) => updateStatus({ downloadedCount, failure: null }));

    const lastSyncedAt = ledger.getNow().toISOString();
    setLocalValue(ledger, LAST_SYNCED_AT, lastSyncedAt);
    updateStatus({ isRunning: false, failure: null, lastSyncedAt });
    // A conflict that resolved itself during this run has left a pending record.
    if (countPendingRecords(ledger) > 0) {
      scheduler.scheduleRun(WRITE_DELAY_MS);
    }
  }

  async function runSync(signal: AbortSignal): Promise<RunOutcome> {
    if (!services.network.isOnline()) {
      updateStatus({ failure: 'offline' });
      return 'done';
    }
    // A failure stays until the server answers, so that the status does not flicker with every retry.
    updateStatus({
      isRunning: true,
      failure: status.failure === 'offline' ? null : status.failure,
      downloadedCount: 0,
    });
    try {
      await exchangeChanges(signal);
      return 'done';
    } catch (error) {
      if (!(error instanceof ApiError || error instanceof DiskFullError)) {
        services.crashReporter.reportError(error);
      }
      const failure = classifyFailure(error);
      updateStatus({ isRunning: false, failure });
      return failure === 'updateRequired' ? 'done' : 'retry';
    }
  }

  const scheduler = createScheduler(runSync);
  const requestRun = (): void => void scheduler.runNow();
  const subscriptions = [
    ledger.subscribe(({ source }) => {
      if (source === 'local') {
        scheduler.scheduleRun(WRITE_DELAY_MS);
      }
    }),
    services.network.subscribe(requestRun),
    services.appLifecycle.subscribeToForeground(requestRun),
    services.appLifecycle.subscribeToBackground(() => {
      if (countPendingRecords(ledger) > 0) {
        requestRun();
      }
    }),
    subscribeToRemoteChanges(services, getToken, requestRun),
  ];
  updateStatus({ lastSyncedAt: getLocalValue(ledger, LAST_SYNCED_AT) });
  requestRun();

  return {
    syncNow: scheduler.runNow,
    stop: () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return scheduler.stop();
    },
  };
}
