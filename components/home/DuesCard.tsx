import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { FittedText } from '@/components/common/FittedText';
import { useIsNarrowLayout } from '@/components/common/hooks/useIsNarrowLayout';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { SummaryCard } from '@/components/common/SummaryCard';
import { Touchable } from '@/components/common/Touchable';
import { ScoreRing } from '@/components/home/ScoreRing';
import type { HomeSummary } from '@/db/reports/home';

export function DuesCard({ dues, fleetScore }: Pick<HomeSummary, 'dues' | 'fleetScore'>): ReactElement {
  const { t, format } = useLocalizer();
  const { navigate } = useNavigation();
  const isNarrow = useIsNarrowLayout();
  return (
    <SummaryCard className={isNarrow ? 'gap-3' : 'flex-row items-center gap-2'}>
      <Touchable onPress={() => navigate('CollectionList')} className={isNarrow ? '' : 'flex-1'}>
        <AppText tone="inverse">{t('home.toCollect')}</AppText>
        <FittedText variant="display" tone="inverse">
          {format.rupees(dues.outstandingPaise)}
        </FittedText>
        <AppText variant="caption" tone="inverse">
          {dues.farmerCount > 0 ? t('home.fromFarmers', { count: dues.farmerCount }) : t('home.nobodyOwes')}
        </AppText>
      </Touchable>
      {fleetScore !== null && (
        <Touchable
          onPress={() => navigate('FleetScore')}
          className={`items-center ${isNarrow ? 'flex-row gap-3 border-t border-background/20 pt-3' : 'max-w-[36%]'}`}
        >
          <ScoreRing score={fleetScore} />
          <AppText variant="caption" tone="inverse" className={isNarrow ? 'flex-1' : 'text-center'}>
            {t('reports.fleetScore.title')}
          </AppText>
        </Touchable>
      )}
    </SummaryCard>
  );
}
