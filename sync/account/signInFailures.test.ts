import { findRecord } from '@/db/records';
import { addFarmer } from '@/test/builders';
import { setUpDevServer } from '@/test/server/setUpDevServer';
import type { TestDevice } from '@/test/server/testDevice';

const { getServer, openDevice, openSignedInDevice } = setUpDevServer();
let phone: string;
let device: TestDevice;

async function restartDevice() {
  await device.manager.close();
  device = await openDevice(device.services);
}

describe('signing in again after the token was lost', () => {
  beforeEach(async () => {
    phone = getServer().createPhone();
    device = await openSignedInDevice(phone);
    device.services.secureStorage.items.clear();
    await restartDevice();
  });

  it('must be repeated after a restart if it failed before the file was ready to sync', async () => {
    jest.spyOn(device.services.databaseFiles, 'list').mockRejectedValueOnce(new Error('list failed'));
    await expect(device.signIn(phone)).rejects.toThrow('list failed');

    await restartDevice();

    expect(device.signInStatus).toBe('expired');
  });

  it('starts sync even if the keystore cannot store the token', async () => {
    jest.spyOn(device.services.secureStorage, 'setItem').mockRejectedValueOnce(new Error('setItem failed'));
    jest.spyOn(device.services.crashReporter, 'reportError').mockReturnValueOnce();
    const { id } = addFarmer(device.ledger);

    await device.signIn(phone);

    expect(findRecord(device.ledger, 'farmer', id)?.syncState).toBe('synced');
  });
});
