import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { EmptyState } from '@/components/common/states/EmptyState';
import { QueryView } from '@/components/common/states/QueryView';
import { FleetScoreGauge } from '@/components/reports/FleetScoreGauge';
import { FleetScoreParts } from '@/components/reports/FleetScoreParts';
import { useFleetScore } from '@/components/reports/queries';

export function FleetScoreScreen({ navigation }: ScreenProps<'FleetScore'>): ReactElement {
  const { t } = useLocalizer();
  const scoreQuery = useFleetScore();
  return (
    <Screen
      title={t('reports.fleetScore.title')}
      footer={
        scoreQuery.data?.fleetScore && (
          <Button
            icon="lightbulb-on-outline"
            label={t('audit.open')}
            onPress={() => navigation.replace('Audit')}
          />
        )
      }
    >
      <QueryView query={scoreQuery} skeleton="cards">
        {({ fleetScore }) =>
          fleetScore ? (
            <ScrollBody>
              <FleetScoreGauge score={fleetScore.score} />
              <AppText variant="caption" className="text-center">
                {t('reports.fleetScore.note')}
              </AppText>
              <FleetScoreParts parts={fleetScore.parts} />
            </ScrollBody>
          ) : (
            <EmptyState
              illustration="clipboard"
              title={t('home.firstSession.title')}
              message={t('reports.fleetScore.empty')}
              action={{
                label: t('reports.empty.action'),
                icon: 'plus',
                onPress: () => navigation.navigate('SessionForm'),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
