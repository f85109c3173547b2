import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { MeterRow } from '@/components/common/MeterRow';
import type { FleetScorePart } from '@/domain/fleetScore';

/** The screen where each part is improved. */
const PART_ROUTES = {
  recovery: 'CollectionList',
  recentDues: 'CollectionList',
  profitMargin: 'Reports',
  fuel: 'Fuel',
  maintenance: 'Maintenance',
} as const;

export function FleetScoreParts({ parts }: { parts: FleetScorePart[] }): ReactElement {
  const { t, format } = useLocalizer();
  const { navigate } = useNavigation();
  return (
    <Card>
      {parts.map(({ name, ratio }) => (
        <MeterRow
          key={name}
          label={t(`reports.fleetScore.parts.${name}`)}
          value={ratio === null ? t('reports.fleetScore.noData') : format.percent(ratio)}
          tone={ratio === null ? 'secondary' : 'neutral'}
          fraction={ratio ?? 0}
          onPress={() => navigate(PART_ROUTES[name])}
        />
      ))}
    </Card>
  );
}
