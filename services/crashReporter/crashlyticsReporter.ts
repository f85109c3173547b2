import type { CrashReporter } from '@/services/crashReporter/CrashReporter';
import { redactError } from '@/services/crashReporter/redactError';
import { trackUnhandledRejections } from '@/services/crashReporter/trackUnhandledRejections';

async function loadCrashlytics(): Promise<CrashReporter> {
  const { getCrashlytics, recordError, setUserId } = await import('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();

  // `getCrashlytics` installs a global handler that uploads the message of every uncaught error.
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => crashlyticsHandler(redactError(error), isFatal));

  const reporter: CrashReporter = {
    setUserId: (userId) => void setUserId(crashlytics, userId ?? ''),
    reportError: (error) => recordError(crashlytics, redactError(error)),
  };
  // The package's own tracker, which would upload messages, watches only a Promise polyfill that Hermes does not use.
  trackUnhandledRejections(reporter.reportError);
  return reporter;
}

/** Call it only in a build that has the Firebase config files: otherwise the native module is not linked. */
export function createCrashlyticsReporter(): CrashReporter {
  const pendingReporter = loadCrashlytics();
  return {
    setUserId: (userId) => void pendingReporter.then((reporter) => reporter.setUserId(userId)),
    reportError: (error) => void pendingReporter.then((reporter) => reporter.reportError(error)),
  };
}
