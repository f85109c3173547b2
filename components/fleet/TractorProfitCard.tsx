import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Columns } from '@/components/common/Columns';
import { FittedText } from '@/components/common/FittedText';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import { SummaryCard } from '@/components/common/SummaryCard';
import type { TractorReport } from '@/db/reports/fleet';

import { Figure } from './Figure';

export function TractorProfitCard({
  revenuePaise,
  costsPaise,
  netProfitPaise,
}: TractorReport['monthProfit']): ReactElement {
  const { t, format } = useLocalizer();
  const month = format.month(useToday());
  return (
    <SummaryCard className="gap-2">
      <View>
        <AppText tone="inverse">{t(netProfitPaise < 0 ? 'fleet.loss' : 'fleet.profit', { month })}</AppText>
        <FittedText variant="display" tone="inverse">
          {format.rupees(Math.abs(netProfitPaise))}
        </FittedText>
      </View>
      <Columns minColumnWidth={110}>
        <Figure tone="inverse" label={t('fleet.earned')} value={format.rupees(revenuePaise)} />
        <Figure tone="inverse" label={t('fleet.spent')} value={format.rupees(costsPaise)} />
      </Columns>
    </SummaryCard>
  );
}
