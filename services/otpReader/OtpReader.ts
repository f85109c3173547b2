import type { Unsubscribe } from '@/services/subscription';

export interface OtpReader {
  /** Calls `listener` with the code of the next sign-in SMS. Android only: iOS offers it on the keyboard. */
  subscribeToCode: (listener: (code: string) => void) => Unsubscribe;
}
