import { type EmitterSubscription, Platform } from 'react-native';

import type { OtpReader } from '@/services/otpReader/OtpReader';

const CODE_PATTERN = /\b\d{6}\b/;

/** Resolves with `null` where the SMS Retriever API is missing; the user then types the code. */
async function startSmsRetriever(listener: (code: string) => void): Promise<EmitterSubscription | null> {
  // Importing the module throws on iOS.
  if (Platform.OS !== 'android') {
    return null;
  }
  try {
    const { startOtpListener } = await import('react-native-otp-verify');
    // `message` is the whole SMS, or "Timeout Error." after five minutes.
    return await startOtpListener((message) => {
      const code = CODE_PATTERN.exec(message)?.[0];
      if (code) {
        listener(code);
      }
    });
  } catch {
    return null;
  }
}

export const smsRetrieverOtpReader: OtpReader = {
  subscribeToCode: (listener) => {
    const pendingSubscription = startSmsRetriever(listener);
    return () => void pendingSubscription.then((subscription) => subscription?.remove());
  },
};
