import { useRef, useState } from 'react';

import { useFeedback } from '@/components/common/hooks/useFeedback';
import type { Progress, ProgressListener } from '@/domain/batches';
import { yieldToEventLoop } from '@/domain/yieldToEventLoop';

type JobPhase = 'reading' | 'writing' | 'saving';

export interface JobStatus extends Progress {
  phase: JobPhase;
}

/** Shows `phase`, lets it render, and resolves with the listener that updates its progress. */
export type StartPhase = (phase: JobPhase) => Promise<ProgressListener>;

interface BatchJob {
  /** `null` until a running job starts a phase. */
  status: JobStatus | null;
  /** Ignores the call while another job runs. A failure is shown and reported. */
  runJob: (job: (startPhase: StartPhase) => Promise<void>) => Promise<void>;
}

export function useBatchJob(): BatchJob {
  const { runAction } = useFeedback();
  const [status, setStatus] = useState<JobStatus | null>(null);
  const isRunningRef = useRef(false);

  const startPhase: StartPhase = async (phase) => {
    setStatus({ phase, completedCount: 0, totalCount: null });
    await yieldToEventLoop();
    return (progress) => setStatus({ phase, ...progress });
  };

  return {
    status,
    async runJob(job) {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      await runAction(() => job(startPhase));
      isRunningRef.current = false;
      setStatus(null);
    },
  };
}
