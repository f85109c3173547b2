import type { ReactElement } from 'react';

import { AssistantGate } from '@/components/assistant/AssistantGate';
import { AuditTips } from '@/components/audit/AuditTips';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { SectionHeader } from '@/components/common/SectionHeader';
import { FleetScoreGauge } from '@/components/reports/FleetScoreGauge';
import { FleetScoreParts } from '@/components/reports/FleetScoreParts';
import { useFleetScore } from '@/components/reports/queries';

export function AuditScreen(): ReactElement {
  const { t } = useLocalizer();
  const fleetScore = useFleetScore().data?.fleetScore;
  return (
    <Screen title={t('audit.title')}>
      <ScrollBody>
        {fleetScore && <FleetScoreGauge score={fleetScore.score} />}
        <AssistantGate>
          <AuditTips />
        </AssistantGate>
        {fleetScore && (
          <>
            <SectionHeader title={t('reports.fleetScore.title')} />
            <FleetScoreParts parts={fleetScore.parts} />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
