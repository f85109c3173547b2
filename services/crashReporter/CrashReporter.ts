export interface CrashReporter {
  /** Attaches the signed-in owner's id to later reports; `null` removes it. */
  setUserId: (userId: string | null) => void;
  /** Reports the type and stack of a non-fatal `error`, never its message, which can quote ledger text. */
  reportError: (error: unknown) => void;
}
