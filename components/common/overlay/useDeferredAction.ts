import { useRef } from 'react';

interface DeferredAction {
  /** Closes the sheet and stores `action`. */
  closeThenRun: (action: () => void) => void;
  /** Pass as the sheet's `onHidden`. */
  runDeferredAction: () => void;
}

/** Delays an action until its sheet is hidden: iOS drops a dialog or share sheet presented over a closing modal. */
export function useDeferredAction(onClose: () => void): DeferredAction {
  const actionRef = useRef<(() => void) | null>(null);
  return {
    closeThenRun(action) {
      actionRef.current = action;
      onClose();
    },
    runDeferredAction() {
      const action = actionRef.current;
      actionRef.current = null;
      action?.();
    },
  };
}
