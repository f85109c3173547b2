import { randomUUID } from 'node:crypto';

import {
  deleteBackupEmail,
  getBackupEmail,
  requestBackupEmailCode,
  verifyBackupEmailCode,
} from '@/api/backupEmail';
import { deleteRecord, updateRecord } from '@/db/records';
import { listPendingPhotos } from '@/db/repositories/photos';
import { toBusinessDate } from '@/domain/dates';
import { ENTITY_TYPES } from '@/domain/entities';
import { getOwner } from '@/sync/account/ownership';
import { loadPhotoUri } from '@/sync/photos/transferPhoto';
import { countUnsyncedRecords } from '@/sync/status';
import { createBackupText, restoreBackupText } from '@/test/backupHelpers';
import { addFuelFill, addPayment } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';
import { createHeadlessServices } from '@/test/fakes/createHeadlessServices';
import { FARMER_CSV, importCsvText } from '@/test/importCsvText';
import { createHttpPhotos } from '@/test/server/httpPhotos';
import { setUpDevServer } from '@/test/server/setUpDevServer';
import type { TestDevice } from '@/test/server/testDevice';
import { addRecordOfType } from '@/test/simulation/entityOperations';
import { buildContentKey, listAllRecords, listBalances } from '@/test/ledgerContent';
import { waitUntil } from '@/test/waitUntil';

const JPEG_URI = 'data:image/jpeg;base64,/9j/4AAQSkZJRgABAQAAAQABAAD/2Q==';

const { getServer, openDevice } = setUpDevServer();
let phone: string;
let firstDevice: TestDevice;
let secondDevice: TestDevice;

function openDeviceWithPhotos() {
  return openDevice({
    ...createHeadlessServices({ apiBaseUrl: getServer().baseUrl }),
    photos: createHttpPhotos(),
  });
}

beforeEach(async () => {
  phone = getServer().createPhone();
  firstDevice = await openDeviceWithPhotos();
  secondDevice = await openDeviceWithPhotos();
  await firstDevice.signIn(phone);
});

describe('an import on two phones', () => {
  beforeEach(async () => {
    await importCsvText(firstDevice.ledger);
    secondDevice.services.clock.setNow('2026-11-25T12:00:00');
  });

  async function importOnSecondDevice(text: string) {
    await firstDevice.manager.syncNow();
    await importCsvText(secondDevice.ledger, text);
    await secondDevice.signIn(phone);
  }

  it('adds nothing and makes no conflict on another day', async () => {
    await importOnSecondDevice(FARMER_CSV);

    expect(countUnsyncedRecords(secondDevice.ledger).conflictCount).toBe(0);
    expect(listBalances(secondDevice.ledger)).toEqual(listBalances(firstDevice.ledger));
  });

  it('keeps an edit that followed the first import', async () => {
    updateRecord(firstDevice.ledger, 'farmer', listBalances(firstDevice.ledger)[0].id, { name: 'Rameshwar' });

    await importOnSecondDevice(FARMER_CSV);

    expect(listBalances(secondDevice.ledger)[0].name).toBe('Rameshwar');
  });

  it('makes a conflict when the files give different dues', async () => {
    await importOnSecondDevice(FARMER_CSV.replace('125000', '99000'));

    expect(countUnsyncedRecords(secondDevice.ledger).conflictCount).toBe(1);
  });
});

describe('a backup file', () => {
  it('makes no conflict when the phone that restored it signs in', async () => {
    for (const entityType of ENTITY_TYPES) addRecordOfType(firstDevice.ledger, entityType);
    await firstDevice.manager.syncNow();
    await restoreBackupText(secondDevice.ledger, await createBackupText(firstDevice.ledger));

    await secondDevice.signIn(phone);

    expect(countUnsyncedRecords(secondDevice.ledger).totalCount).toBe(0);
  });
});

describe('the backup email', () => {
  async function readLastMail(email: string) {
    const response = await firstDevice.manager.client.get('/dev/messages', { params: { to: email } });
    return response.data.at(-1);
  }

  async function subscribeNewAddress() {
    const { client } = firstDevice.manager;
    const email = `${randomUUID()}@example.com`;
    await requestBackupEmailCode(client, { email, language: 'en' });
    const [code] = (await readLastMail(email)).body.match(/\d{6}/);
    await verifyBackupEmailCode(client, { code, language: 'en' });
    return email;
  }

  it('carries a file that the app restores', async () => {
    const { ledger, manager } = firstDevice;
    for (const entityType of ENTITY_TYPES) addRecordOfType(ledger, entityType);
    deleteRecord(ledger, 'payment', addPayment(ledger).id);
    await manager.syncNow();
    const email = await subscribeNewAddress();
    await manager.client.post(`/dev/owners/${getOwner(ledger).ownerId}/backup-email`);
    const restoredLedger = createTestLedger();

    await restoreBackupText(restoredLedger, (await readLastMail(email)).attachment);

    expect(listAllRecords(restoredLedger).map(buildContentKey)).toEqual(
      listAllRecords(ledger).map(buildContentKey),
    );
    expect(listBalances(restoredLedger)).toEqual(listBalances(ledger));
  });

  it('can be stopped', async () => {
    await subscribeNewAddress();

    await deleteBackupEmail(firstDevice.manager.client);

    expect(await getBackupEmail(firstDevice.manager.client)).toMatchObject({ email: null });
  });
});

describe('a bill photo', () => {
  async function addFillWithPhoto(date = toBusinessDate(firstDevice.ledger.getNow())) {
    const photoId = randomUUID();
    await firstDevice.services.photos.savePhoto(photoId, { uri: JPEG_URI, width: 1, height: 1 });
    addFuelFill(firstDevice.ledger, { photoId, date });
    await firstDevice.manager.syncNow();
    firstDevice.services.appLifecycle.emitForeground();
    return photoId;
  }

  const waitUntilPhotosSynced = ({ ledger }: TestDevice) =>
    waitUntil(() => listPendingPhotos(ledger).length === 0);
  const openPhoto = ({ services, manager }: TestDevice, photoId: string) =>
    loadPhotoUri(services, manager.getToken(), photoId);

  it('reaches the second phone in the background', async () => {
    const photoId = await addFillWithPhoto();

    await secondDevice.signIn(phone);
    await waitUntilPhotosSynced(secondDevice);

    expect(secondDevice.services.photos.savedUris.get(photoId)).toBe(JPEG_URI);
  });

  it('of an old fill downloads only when it is opened', async () => {
    const photoId = await addFillWithPhoto('2025-01-01');
    await secondDevice.signIn(phone);
    await Promise.all([firstDevice, secondDevice].map(waitUntilPhotosSynced));

    expect(secondDevice.services.photos.savedUris.size).toBe(0);
    expect(await openPhoto(secondDevice, photoId)).toBe(JPEG_URI);
  });

  it('is unavailable to another owner', async () => {
    const photoId = await addFillWithPhoto();
    await waitUntilPhotosSynced(firstDevice);

    await secondDevice.signIn(getServer().createPhone());

    expect(await openPhoto(secondDevice, photoId)).toBeNull();
  });

  it('is uploaded again after a server error', async () => {
    await firstDevice.manager.client.post('/dev/faults', { path: '/photos', count: 1, status: 503 });

    await addFillWithPhoto();
    await waitUntilPhotosSynced(firstDevice);

    expect(firstDevice.services.photos.uploads).toHaveLength(2);
  });

  it('delays neither records nor signing out while its upload hangs', async () => {
    const uploadSpy = jest
      .spyOn(firstDevice.services.photos, 'uploadPhoto')
      .mockReturnValue(new Promise(() => undefined));
    await addFillWithPhoto();
    await waitUntil(() => uploadSpy.mock.calls.length > 0);

    addPayment(firstDevice.ledger);
    await firstDevice.manager.syncNow();

    expect(countUnsyncedRecords(firstDevice.ledger).totalCount).toBe(0);
    await expect(firstDevice.manager.signOut()).resolves.toBeUndefined();
  });

  it('is uploaded again when the ledger moves to a new account', async () => {
    const photoId = await addFillWithPhoto();
    await waitUntilPhotosSynced(firstDevice);
    await firstDevice.manager.deleteAccount();
    const newPhone = getServer().createPhone();

    await firstDevice.signIn(newPhone, async () => true);
    await waitUntilPhotosSynced(firstDevice);

    await secondDevice.signIn(newPhone);
    expect(await openPhoto(secondDevice, photoId)).toBe(JPEG_URI);
  });
});
