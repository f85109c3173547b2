export function createFakeCrashReporter() {
  const crashReporter = {
    userId: null as string | null,
    reportedErrors: [] as unknown[],
    setUserId: (userId: string | null) => {
      crashReporter.userId = userId;
    },
    reportError: (error: unknown) => {
      crashReporter.reportedErrors.push(error);
    },
  };
  return crashReporter;
}
