import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { FittedText } from '@/components/common/FittedText';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { SummaryCard } from '@/components/common/SummaryCard';
import { Touchable } from '@/components/common/Touchable';
import { ScoreRing } from '@/components/home/ScoreRing';
import type { HomeSummary } from '@/db/reports/home';

export function DuesCard({ dues, fleetScore }: Pick<HomeSummary, 'dues' | 'fleetScore'>): ReactElement {
  const { t, format } = useLocalizer();
  const { navigate } = useNavigation();
  return (
    <SummaryCard className="flex-row items-center gap-2">
      <Touchable onPress={() => navigate('CollectionList')} className="flex-1">
        <AppText tone="inverse">{t('home.toCollect')}</AppText>
        <FittedText variant="display" tone="inverse">
          {format.rupees(dues.outstandingPaise)}
        </FittedText>
        <AppText variant="caption" tone="inverse">
          {dues.farmerCount > 0 ? t('home.fromFarmers', { count: dues.farmerCount }) : t('home.nobodyOwes')}
        </AppText>
      </Touchable>
      {fleetScore !== null && (
        <Touchable onPress={() => navigate('FleetScore')} className="max-w-[34%] items-center">
          <ScoreRing score={fleetScore} />
          <AppText variant="caption" tone="inverse" className="text-center">
            {t('reports.fleetScore.title')}
          </AppText>
        </Touchable>
      )}
    </SummaryCard>
  );
}
