import type { ReactElement } from 'react';

import { BackupPrompt } from '@/components/backup/BackupPrompt';
import { SafeScreen } from '@/components/common/SafeScreen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { QueryView } from '@/components/common/states/QueryView';
import { DuesCard } from '@/components/home/DuesCard';
import { FirstSessionCard } from '@/components/home/FirstSessionCard';
import { HomeActions } from '@/components/home/HomeActions';
import { HomeHeader } from '@/components/home/HomeHeader';
import { MonthFigures } from '@/components/home/MonthFigures';
import { useHomeSummary } from '@/components/home/queries';
import { TodayReminders } from '@/components/reminders/TodayReminders';
import { RunningTimerBanner } from '@/components/timer/RunningTimerBanner';
import { PendingTranscriptsBanner } from '@/components/voice/PendingTranscriptsBanner';

export function HomeScreen(): ReactElement {
  const summaryQuery = useHomeSummary();
  return (
    <SafeScreen>
      <HomeHeader businessName={summaryQuery.data?.businessName ?? null} />
      <QueryView query={summaryQuery} skeleton="cards">
        {(summary) => (
          <ScrollBody>
            <DuesCard dues={summary.dues} fleetScore={summary.fleetScore} />
            <RunningTimerBanner />
            <PendingTranscriptsBanner />
            <HomeActions />
            <BackupPrompt />
            {!summary.hasFarmers && <FirstSessionCard />}
            <MonthFigures range={summary.monthRange} totals={summary.monthTotals} />
            <TodayReminders />
          </ScrollBody>
        )}
      </QueryView>
    </SafeScreen>
  );
}
