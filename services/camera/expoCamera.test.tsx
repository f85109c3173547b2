import { expoCamera } from '@/services/camera/expoCamera';
import { cameraModule } from '@/test/native/nativeModules';

test('the permission is undetermined before the first prompt', async () => {
  expect(await expoCamera.getPermission()).toBe('undetermined');
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the native response %j is %s', async (response, expectedStatus) => {
  cameraModule.requestCameraPermissionsAsync.mockResolvedValueOnce(response);

  expect(await expoCamera.requestPermission()).toBe(expectedStatus);
});
