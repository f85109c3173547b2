import type { CrashReporter } from '@/services/crashReporter/CrashReporter';
import { redactError } from '@/services/crashReporter/redactError';

/** Writes to the device log, for a build without a Firebase project. */
export const consoleCrashReporter: CrashReporter = {
  setUserId: () => undefined,
  reportError: (error) => console.error(redactError(error)),
};
