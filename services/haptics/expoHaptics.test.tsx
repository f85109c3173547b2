import { expoHaptics } from '@/services/haptics/expoHaptics';
import { hapticsModule } from '@/test/native/nativeModules';

test('success and error each play their own feedback', () => {
  expoHaptics.notifySuccess();
  expoHaptics.notifyError();

  expect(hapticsModule.notificationAsync.mock.calls).toEqual([['success'], ['error']]);
});
