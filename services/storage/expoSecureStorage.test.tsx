import { expoSecureStorage } from '@/services/storage/expoSecureStorage';
import { saveCredentials } from '@/sync/account/credentials';
import { secureStoreModule } from '@/test/native/nativeModules';

test('the token is stored under a valid key, for this device only', async () => {
  const credentials = {
    token: 'jwt',
    ownerId: '1',
    phone: '+919876543210',
    issuedAt: '2026-11-18T04:30:00Z',
  };

  await saveCredentials(expoSecureStorage, credentials);

  expect(secureStoreModule.setValueWithKeyAsync).toHaveBeenCalledWith(
    JSON.stringify(credentials),
    expect.any(String),
    { keychainAccessible: secureStoreModule.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
  );
});
