import { listDevices, revokeDevice } from '@/api/account';
import { findRecord } from '@/db/records';
import { findFarmerBalance } from '@/db/repositories/farmerBalances';
import { getProfile, updateProfile } from '@/db/repositories/profile';
import { PROFILE_ID } from '@/domain/ids';
import { loadCredentials } from '@/sync/account/credentials';
import { type Conflict, findConflict, resolveConflict } from '@/sync/conflicts';
import { addFarmer, addFuelFill, addPayment } from '@/test/builders';
import type { HeadlessServices } from '@/test/fakes/createHeadlessServices';
import { createFakeDatabaseFiles } from '@/test/fakes/fakeDatabaseFiles';
import { FAKE_IMAGE } from '@/test/fakes/fakePhotos';
import { createFakeStorage } from '@/test/fakes/fakeStorage';
import { setUpDevServer } from '@/test/server/setUpDevServer';
import type { TestDevice } from '@/test/server/testDevice';
import { waitUntil } from '@/test/waitUntil';

const { getServer, openDevice, openSignedInDevice } = setUpDevServer();
let phone: string;
let device: TestDevice;
let farmerId: string;

async function restartDevice(replacedServices: Partial<HeadlessServices> = {}) {
  await device.manager.close();
  device = await openDevice({ ...device.services, ...replacedServices });
}

const findFarmer = ({ ledger }: TestDevice, id = farmerId) => findRecord(ledger, 'farmer', id);

beforeEach(async () => {
  phone = getServer().createPhone();
  device = await openDevice();
  farmerId = addFarmer(device.ledger).id;
  await device.signIn(phone);
});

describe('signing in', () => {
  it('adds an unowned ledger to the account', async () => {
    expect(findFarmer(await openSignedInDevice(phone))).not.toBeNull();
  });

  it('totals payments of ₹300 and ₹200 from two phones as ₹500', async () => {
    const secondDevice = await openSignedInDevice(phone);
    addPayment(device.ledger, { farmerId, amountPaise: 30_000 });
    addPayment(secondDevice.ledger, { farmerId, amountPaise: 20_000 });

    await device.manager.syncNow();
    await secondDevice.manager.syncNow();

    expect(findFarmerBalance(secondDevice.ledger, farmerId)?.receivedPaise).toBe(50_000);
  });

  it('survives a restart', async () => {
    await restartDevice();

    expect(device.signInStatus).toBe('signedIn');
  });

  it('renews a token that is more than a day old', async () => {
    const { clock, appLifecycle, secureStorage } = device.services;
    const storedJson = secureStorage.items.get('credentials');
    clock.setNow('2027-01-01T00:00:00.000Z');

    appLifecycle.emitForeground();
    await waitUntil(() => secureStorage.items.get('credentials') !== storedJson);

    expect(await loadCredentials(secureStorage)).toMatchObject({ issuedAt: '2027-01-01T00:00:00.000Z' });
  });

  it('ignores a token that outlived an uninstall', async () => {
    await restartDevice({ databaseFiles: createFakeDatabaseFiles(), settingsStorage: createFakeStorage() });

    expect(device.manager.getToken()).toBeNull();
  });
});

describe('a missing or refused token', () => {
  it('keeps the ledger open after a restore without the token', async () => {
    await restartDevice({ secureStorage: createFakeStorage() });

    expect(device.signInStatus).toBe('expired');
    expect(findFarmer(device)).not.toBeNull();
  });

  it('asks for sign-in after another phone revoked this one', async () => {
    const { client } = (await openSignedInDevice(phone)).manager;
    const otherDevices = (await listDevices(client)).filter(({ isCurrent }) => !isCurrent);
    await Promise.all(otherDevices.map(({ id }) => revokeDevice(client, id)));

    await device.manager.syncNow();

    expect(device.signInStatus).toBe('expired');
  });

  it('backs up what was written meanwhile after the next sign-in', async () => {
    await restartDevice({ secureStorage: createFakeStorage() });
    const { id } = addFarmer(device.ledger);

    await device.signIn(phone);

    expect(findFarmer(device, id)?.syncState).toBe('synced');
  });

  it("gives another number none of the open ledger's records", async () => {
    await restartDevice({ secureStorage: createFakeStorage() });
    const pendingFarmer = addFarmer(device.ledger);

    await device.signIn(getServer().createPhone());

    expect([findFarmer(device), findFarmer(device, pendingFarmer.id)]).toEqual([null, null]);
  });
});

describe('signing out', () => {
  it('opens an unowned ledger, also after a restart', async () => {
    await device.manager.signOut();
    await restartDevice();

    expect(device.signInStatus).toBe('signedOut');
    expect(findFarmer(device)).toBeNull();
  });

  it("cancels the owner's notifications", async () => {
    const { notifier, clock } = device.services;
    await notifier.scheduleNotification({
      id: farmerId,
      title: '',
      body: '',
      data: {},
      triggerAt: clock.getNow(),
    });

    await device.manager.signOut();

    expect(notifier.scheduled.size).toBe(0);
  });

  it('asks for sign-in when it fails after sync has stopped', async () => {
    jest.spyOn(device.services.settingsStorage, 'setItem').mockRejectedValueOnce(new Error('setItem failed'));

    await expect(device.manager.signOut()).rejects.toThrow('setItem failed');

    expect(device.signInStatus).toBe('expired');
  });

  it('keeps unsent records for the next sign-in', async () => {
    const { id } = addFarmer(device.ledger);
    await device.manager.signOut();

    await device.signIn(phone);

    expect(findFarmer(device, id)?.syncState).toBe('synced');
  });

  it("moves records written while signed out into the owner's file", async () => {
    await device.manager.signOut();
    const { id } = addFarmer(device.ledger);

    await device.signIn(phone);

    expect(findFarmer(device, id)?.syncState).toBe('synced');
    expect(await device.services.databaseFiles.list()).toHaveLength(1);
  });

  it('asks which profile is right when both files have one', async () => {
    updateProfile(device.ledger, { businessName: 'Patil Tractors' });
    await device.manager.signOut();
    updateProfile(device.ledger, { businessName: 'Patil and Sons' });

    await device.signIn(phone);

    expect(findConflict(device.ledger, PROFILE_ID)).toMatchObject({
      local: { payload: { businessName: 'Patil and Sons' } },
      server: { payload: { businessName: 'Patil Tractors' } },
    });
  });
});

describe('merging the file of a signed-out user', () => {
  const listProfileChoices = () =>
    Object.values(findConflict(device.ledger, PROFILE_ID) ?? {}).map((side) => side.payload.businessName);

  it("offers the owner's unsent edit, and then another phone's edit", async () => {
    updateProfile(device.ledger, { businessName: 'Unsent' });
    await device.manager.signOut();
    updateProfile(device.ledger, { businessName: 'Signed out' });
    const secondDevice = await openDevice();
    updateProfile(secondDevice.ledger, { businessName: 'Second phone' });
    await secondDevice.signIn(phone);

    await device.signIn(phone);
    expect(listProfileChoices()).toEqual(['Signed out', 'Unsent']);

    resolveConflict(device.ledger, findConflict(device.ledger, PROFILE_ID) as Conflict, 'server');
    await device.manager.syncNow();
    expect(listProfileChoices()).toEqual(['Unsent', 'Second phone']);
  });

  it("uploads the owner's unsent edit to a new account when it is chosen after a deletion", async () => {
    updateProfile(device.ledger, { businessName: 'Unsent' });
    await device.manager.signOut();
    updateProfile(device.ledger, { businessName: 'Signed out' });
    await device.signIn(phone);
    await device.manager.deleteAccount();
    await device.signIn(phone, async () => true);

    resolveConflict(device.ledger, findConflict(device.ledger, PROFILE_ID) as Conflict, 'server');
    await device.manager.syncNow();

    expect(getProfile((await openSignedInDevice(phone)).ledger).businessName).toBe('Unsent');
  });

  it('refuses a save that would miss the merge', async () => {
    await device.manager.signOut();
    const saveDuringSwitch = jest.fn(async () => expect(() => addFarmer(device.ledger)).toThrow('readonly'));
    device.services.notifier.cancelAllNotifications = saveDuringSwitch;

    await device.signIn(phone);

    expect(saveDuringSwitch).toHaveBeenCalledTimes(1);
  });

  it('never opens the merged file again if the app stopped before deleting it', async () => {
    await device.manager.signOut();
    const { id } = addFarmer(device.ledger);
    jest.spyOn(device.services.databaseFiles, 'delete').mockResolvedValueOnce();
    await device.signIn(phone);
    await restartDevice();

    await device.manager.signOut();

    expect(findFarmer(device, id)).toBeNull();
  });
});

describe('deleting the account', () => {
  it('keeps the ledger as one that was never backed up', async () => {
    await device.manager.deleteAccount();

    expect(device.signInStatus).toBe('signedOut');
    expect(findFarmer(device)).toMatchObject({ syncState: 'pending', version: 0 });
  });

  it('moves the kept ledger to a new account with consent', async () => {
    await device.manager.deleteAccount();

    await device.signIn(phone, async () => true);

    expect(findFarmer(await openSignedInDevice(phone))).not.toBeNull();
  });

  it('leaves the kept ledger out of a new account without consent, and shows it after signing out', async () => {
    await device.manager.deleteAccount();

    await device.signIn(phone, async () => false);
    expect(findFarmer(device)).toBeNull();

    await device.manager.signOut();
    expect(findFarmer(device)).not.toBeNull();
  });

  it('asks for consent on a second phone that missed the deletion', async () => {
    await (await openSignedInDevice(phone)).manager.deleteAccount();
    await device.manager.syncNow();
    const confirmMove = jest.fn(async () => true);

    await device.signIn(phone, confirmMove);

    expect(confirmMove).toHaveBeenCalledTimes(1);
    expect(findFarmer(device)?.syncState).toBe('synced');
  });

  it('erases the file and its photos on request', async () => {
    const { databaseFiles, photos, ids } = device.services;
    await device.manager.deleteAccount();
    const photoId = ids.createId();
    addFuelFill(device.ledger, { photoId });
    await photos.savePhoto(photoId, FAKE_IMAGE);

    await device.manager.eraseLedger();

    expect(await databaseFiles.list()).not.toContain('ledger.db');
    expect(photos.savedUris.size).toBe(0);
  });
});
