import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { Icon } from '@/components/common/Icon';
import { SplitRow } from '@/components/common/SplitRow';
import { Touchable } from '@/components/common/Touchable';
import { useFarmerBalance } from '@/components/farmers/queries';
import { useWorkTimer } from '@/components/timer/queries';
import { useElapsedMs } from '@/components/timer/useElapsedMs';
import { formatElapsedTime } from '@/domain/workTimer';

/** Links to the running or paused timer. Renders nothing when there is none. */
export function RunningTimerBanner(): ReactElement | null {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { data: timer = null } = useWorkTimer();
  const { data: farmer } = useFarmerBalance(timer?.farmerId ?? null);
  const elapsedMs = useElapsedMs(timer);
  if (!timer) return null;

  const isPaused = timer.runningSince === null;
  return (
    <Touchable
      onPress={() => navigation.navigate('WorkTimer')}
      className="flex-row items-center gap-3 rounded-2xl bg-navigation-background py-2 pl-4 pr-2"
    >
      <Icon name={isPaused ? 'timer-pause-outline' : 'timer-outline'} tone="accent" />
      <SplitRow
        className="flex-1"
        trailing={
          <AppText variant="heading" tone="inverse" style={{ fontVariant: ['tabular-nums'] }}>
            {formatElapsedTime(elapsedMs)}
          </AppText>
        }
      >
        <AppText variant="label" tone="accent">
          {t(isPaused ? 'timer.paused' : 'timer.running')}
        </AppText>
        {farmer && (
          <AppText variant="caption" tone="inverse" numberOfLines={1}>
            {farmer.name}
          </AppText>
        )}
      </SplitRow>
      <Icon name="chevron-right" tone="inverse" />
    </Touchable>
  );
}
