import { type Capabilities, getCapabilities } from '@/api/capabilities';
import type { ApiClient } from '@/api/client';
import { ApiError } from '@/api/errors';
import type { Ledger } from '@/db/ledger';
import { listPendingPhotos, markPhotoSynced, type PendingPhoto } from '@/db/repositories/photos';
import { countDaysBetween, toBusinessDate } from '@/domain/dates';
import type { Services } from '@/services/Services';
import type { Unsubscribe } from '@/services/subscription';
import { downloadPhoto, type PhotoServices, uploadPhoto } from '@/sync/photos/transferPhoto';
import { createScheduler, type RunOutcome } from '@/sync/scheduler';

/** Longer than the sync engine's delay, so that records use a slow connection first. */
const WRITE_DELAY_MS = 1_500;
/** Older photos download when they are opened, so a new phone does not fetch years of bills on mobile data. */
const MAX_PREFETCH_AGE_DAYS = 30;
/** A failed upload can cost a whole photo's data, so a run gives up after this many. */
const MAX_UPLOAD_FAILURE_COUNT = 3;

interface PhotoSyncOptions {
  services: PhotoServices & Pick<Services, 'appLifecycle' | 'crashReporter' | 'network'>;
  ledger: Ledger;
  client: ApiClient;
  getToken: () => string | null;
}

/** Uploads this device's photos and downloads the others'. It has its own scheduler, so it never delays records. */
export function startPhotoSync({ services, ledger, client, getToken }: PhotoSyncOptions): Unsubscribe {
  let capabilities: Capabilities | null = null;

  async function prefetchPhoto({ photoId, date }: PendingPhoto): Promise<boolean> {
    const ageDays = countDaysBetween(date, toBusinessDate(ledger.getNow()));
    return ageDays > MAX_PREFETCH_AGE_DAYS || downloadPhoto(services, getToken(), photoId);
  }

  /** A native transfer outlives `signal`. After an abort the ledger may be closed and the token another owner's. */
  async function transferPhotos(photos: PendingPhoto[], signal: AbortSignal): Promise<RunOutcome> {
    let outcome: RunOutcome = 'done';
    let uploadFailureCount = 0;
    for (const photo of photos) {
      const isLocal = (await services.photos.findPhotoUri(photo.photoId)) !== null;
      if (signal.aborted || uploadFailureCount === MAX_UPLOAD_FAILURE_COUNT) break;
      const isComplete = await (isLocal
        ? uploadPhoto(services, getToken(), photo.photoId)
        : prefetchPhoto(photo));
      if (signal.aborted) break;
      if (isComplete) {
        markPhotoSynced(ledger, photo.photoId);
      } else {
        outcome = 'retry';
        if (isLocal) uploadFailureCount += 1;
      }
    }
    return outcome;
  }

  async function runTransfers(signal: AbortSignal): Promise<RunOutcome> {
    if (!services.network.isOnline() || capabilities?.photos === false) return 'done';
    try {
      const photos = listPendingPhotos(ledger);
      if (photos.length === 0) return 'done';
      capabilities ??= await getCapabilities(client, signal);
      return capabilities.photos ? await transferPhotos(photos, signal) : 'done';
    } catch (error) {
      if (!(error instanceof ApiError)) services.crashReporter.reportError(error);
      return 'retry';
    }
  }

  const scheduler = createScheduler(runTransfers);
  const subscriptions = [
    ledger.subscribe(() => scheduler.scheduleRun(WRITE_DELAY_MS)),
    services.network.subscribe(() => void scheduler.runNow()),
    services.appLifecycle.subscribeToForeground(() => {
      capabilities = null;
      void scheduler.runNow();
    }),
  ];
  scheduler.scheduleRun(WRITE_DELAY_MS);

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    void scheduler.stop();
  };
}
