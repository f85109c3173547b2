const STACK_FRAME_PATTERN = /^\s+at /;

/** Returns a copy of `error` with its type and stack frames only: a message or a cause can quote ledger text. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Thrown value of type ${typeof error}`);
  }
  // The message is removed first, because one of its lines could look like a frame.
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  const frames = stackLines.filter((line) => STACK_FRAME_PATTERN.test(line));

  const redactedError = new Error(error.name);
  redactedError.name = error.name;
  redactedError.stack = [error.name, ...frames].join('\n');
  return redactedError;
}
