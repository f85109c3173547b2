import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { EmptyState } from '@/components/common/states/EmptyState';
import { FarmerField } from '@/components/farmers/FarmerField';
import { ImplementField } from '@/components/sessions/ImplementField';
import { useWorkTimer } from '@/components/timer/queries';
import { TimerCard } from '@/components/timer/TimerCard';
import { useTimerActions } from '@/components/timer/useTimerActions';
import type { Ledger } from '@/db/ledger';
import { suggestEquipment } from '@/db/repositories/sessionDefaults';
import { findWorkTimer } from '@/db/repositories/workTimer';
import type { TimedJob, WorkTimer } from '@/domain/workTimer';

function loadInitialState(ledger: Ledger): { timer: WorkTimer | null; job: TimedJob } {
  const timer = findWorkTimer(ledger);
  const { implementId } = timer ?? suggestEquipment(ledger);
  return { timer, job: { farmerId: timer?.farmerId ?? null, implementId } };
}

export function WorkTimerScreen(): ReactElement {
  const { t } = useLocalizer();
  const ledger = useLedger();
  const [initialState] = useState(() => loadInitialState(ledger));
  const { data: timer = initialState.timer } = useWorkTimer();
  const { control, getValues } = useForm<TimedJob>({ defaultValues: initialState.job });
  const actions = useTimerActions();

  function handleJobChange(): void {
    if (timer) actions.changeJob(timer, getValues());
  }

  const footer = timer ? (
    <Columns>
      {timer.runningSince === null ? (
        <Button
          variant="outline"
          icon="play"
          label={t('timer.resume')}
          onPress={() => actions.resumeJob(timer)}
        />
      ) : (
        <Button
          variant="outline"
          icon="pause"
          label={t('timer.pause')}
          onPress={() => actions.pauseJob(timer)}
        />
      )}
      <Button icon="stop" label={t('timer.stop')} onPress={() => actions.finishJob(timer)} />
    </Columns>
  ) : (
    <Button
      variant="accent"
      icon="play"
      label={t('timer.start')}
      onPress={() => actions.startJob(getValues())}
    />
  );

  return (
    <Screen
      title={t('timer.title')}
      headerAction={
        timer
          ? { icon: 'trash-can-outline', label: t('common.delete'), onPress: () => actions.discardJob(timer) }
          : undefined
      }
      footer={footer}
    >
      <ScrollBody>
        <View>
          {timer ? (
            <TimerCard timer={timer} />
          ) : (
            <EmptyState
              illustration="stopwatch"
              title={t('timer.idle.title')}
              message={t('timer.idle.message')}
            />
          )}
        </View>
        <FarmerField control={control} name="farmerId" onChange={handleJobChange} />
        <ImplementField control={control} name="implementId" onChange={handleJobChange} />
      </ScrollBody>
    </Screen>
  );
}
