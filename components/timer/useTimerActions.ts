import { useNavigation } from '@react-navigation/native';

import { useDeletion } from '@/components/common/hooks/useDeletion';
import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useServices } from '@/components/common/hooks/useServices';
import { findWorkTimer, saveWorkTimer } from '@/db/repositories/workTimer';
import { toBusinessDate } from '@/domain/dates';
import {
  getBillableMinutes,
  pauseTimer,
  resumeTimer,
  startTimer,
  type TimedJob,
  type WorkTimer,
} from '@/domain/workTimer';

interface TimerActions {
  startJob: (job: TimedJob) => void;
  changeJob: (timer: WorkTimer, job: TimedJob) => void;
  pauseJob: (timer: WorkTimer) => void;
  resumeJob: (timer: WorkTimer) => void;
  /** Pauses and opens the session form. The timer is removed only when that session is saved. */
  finishJob: (timer: WorkTimer) => void;
  discardJob: (timer: WorkTimer) => void;
}

export function useTimerActions(): TimerActions {
  const { t } = useLocalizer();
  const ledger = useLedger();
  const navigation = useNavigation();
  const { clock } = useServices();
  const { runAction } = useFeedback();
  const requestDeletion = useDeletion();

  const storeTimer = (timer: WorkTimer): Promise<boolean> => runAction(() => saveWorkTimer(ledger, timer));

  async function finishJob(timer: WorkTimer): Promise<void> {
    const pausedTimer = pauseTimer(timer, clock.getNow());
    if (!(await storeTimer(pausedTimer))) return;
    navigation.navigate('SessionForm', {
      farmerId: timer.farmerId ?? undefined,
      prefill: {
        source: 'timer',
        implementId: timer.implementId,
        date: toBusinessDate(new Date(timer.startedAt)),
        unit: 'hour',
        durationMinutes: getBillableMinutes(pausedTimer.accumulatedMs),
      },
    });
  }

  return {
    // A screen that shows a stale query result must not overwrite a stored timer.
    startJob: (job) =>
      runAction(() => saveWorkTimer(ledger, findWorkTimer(ledger) ?? startTimer(job, clock.getNow()))),
    changeJob: (timer, job) => storeTimer({ ...timer, ...job }),
    pauseJob: (timer) => storeTimer(pauseTimer(timer, clock.getNow())),
    resumeJob: (timer) => storeTimer(resumeTimer(timer, clock.getNow())),
    finishJob,
    discardJob: (timer) =>
      requestDeletion({
        title: t('timer.discard.title'),
        message: t('timer.discard.message'),
        onDelete: () => saveWorkTimer(ledger, null),
        onUndo: () => saveWorkTimer(ledger, timer),
      }),
  };
}
