import { setImmediate as flushPromises } from 'node:timers/promises';

import { smsRetrieverOtpReader } from '@/services/otpReader/smsRetrieverOtpReader';
import { describeOnPlatform } from '@/test/native/describeOnPlatform';
import { emitNativeEvent, smsRetrieverModule } from '@/test/native/nativeModules';

const SMS_TEXT = '482913 is your Halbahi code. FA+9qCX9VSu';

async function collectCodes(message: string) {
  const codes: string[] = [];
  const unsubscribe = smsRetrieverOtpReader.subscribeToCode((code) => codes.push(code));
  await flushPromises();
  emitNativeEvent('com.faizalshap.otpVerify:otpReceived', message);
  unsubscribe();
  return codes;
}

describeOnPlatform('android', () => {
  it('reads the code from the SMS', async () => {
    expect(await collectCodes(SMS_TEXT)).toEqual(['482913']);
  });

  it('ignores the timeout message', async () => {
    expect(await collectCodes('Timeout Error.')).toEqual([]);
  });

  it('reads nothing on a phone without Google Play services', async () => {
    smsRetrieverModule.getOtp.mockRejectedValueOnce(new Error('SmsRetriever.API is not available'));

    expect(await collectCodes(SMS_TEXT)).toEqual([]);
  });
});

describeOnPlatform('ios', () => {
  it('reads nothing', async () => {
    expect(await collectCodes(SMS_TEXT)).toEqual([]);
  });
});
