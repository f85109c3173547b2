import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import { SummaryCard } from '@/components/common/SummaryCard';
import { UnscaledText } from '@/components/common/UnscaledText';
import { useHourlyPrice } from '@/components/timer/queries';
import { useElapsedMs } from '@/components/timer/useElapsedMs';
import { calculateHourlyAmountPaise } from '@/domain/money';
import { formatElapsedTime, getBillableMinutes, type WorkTimer } from '@/domain/workTimer';

export function TimerCard({ timer }: { timer: WorkTimer }): ReactElement {
  const { t, format } = useLocalizer();
  const today = useToday();
  const elapsedMs = useElapsedMs(timer);
  const { data: price } = useHourlyPrice(timer);
  const durationMinutes = getBillableMinutes(elapsedMs);
  const isPaused = timer.runningSince === null;

  return (
    <SummaryCard className="items-center gap-1 pt-6">
      <Badge label={t(isPaused ? 'timer.paused' : 'timer.running')} tone={isPaused ? 'warning' : 'success'} />
      {/* The digits already fill a 320 dp screen, so they ignore the font scale. */}
      <UnscaledText
        role="timer"
        variant="display"
        tone="inverse"
        numberOfLines={1}
        adjustsFontSizeToFit

        style={{ fontSize: 56, lineHeight: 76, fontVariant: ['tabular-nums'] }}
      >
        {formatElapsedTime(elapsedMs)}
      </UnscaledText>
      <AppText tone="inverse" className="text-center">
        {t('timer.startedAt', { time: format.relativeDateTime(new Date(timer.startedAt), today) })}
      </AppText>
      {price && (
        <View className="mt-4 flex-row flex-wrap items-center justify-between gap-x-3 self-stretch rounded-2xl bg-background px-4 py-3">
          <View className="shrink">
            <AppText variant="strong">{t('timer.amountSoFar')}</AppText>
            <AppText variant="caption">
              {format.workCalculation({ ...price, quantity: null, durationMinutes })}
            </AppText>
          </View>
          <AppText variant="heading">
            {format.rupees(calculateHourlyAmountPaise(durationMinutes, price.ratePaise))}
          </AppText>
        </View>
      )}
    </SummaryCard>
  );
}
