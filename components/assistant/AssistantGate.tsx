import type { ReactNode } from 'react';

import { useAssistantBlocker } from '@/components/assistant/useAssistantBlocker';
import { EmptyState } from '@/components/common/states/EmptyState';

/** Renders `children` only while the phone is online and signed in. */
export function AssistantGate({ children }: { children: ReactNode }): ReactNode {
  const blocker = useAssistantBlocker();
  return blocker ? <EmptyState {...blocker} /> : children;
}
