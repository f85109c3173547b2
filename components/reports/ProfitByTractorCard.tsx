import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { ListRow } from '@/components/common/ListRow';
import { RowValue } from '@/components/common/RowValue';
import type { TractorProfit } from '@/db/reports/breakdowns';

export function ProfitByTractorCard({ rows }: { rows: TractorProfit[] }): ReactElement | null {
  const { t, format } = useLocalizer();
  const { navigate } = useNavigation();
  if (rows.every((row) => row.tractorId === null)) return null;
  return (
    <Card>
      <AppText role="heading" variant="strong">
        {t('reports.profitByTractor')}
      </AppText>
      {rows.map(({ tractorId, tractorName, revenuePaise, costsPaise, netProfitPaise }, index) => (
        <ListRow
          key={String(tractorId)}
          title={tractorName ?? t('reports.noTractor')}
          subtitle={t('reports.earnedAndSpent', {
            revenue: format.compactRupees(revenuePaise),
            costs: format.compactRupees(costsPaise),
          })}
          trailing={
            <RowValue
              value={format.rupees(netProfitPaise)}
              tone={netProfitPaise < 0 ? 'danger' : 'success'}
            />
          }
          hasDivider={index < rows.length - 1}
          onPress={tractorId ? () => navigate('Tractor', { tractorId }) : undefined}
        />
      ))}
    </Card>
  );
}
