import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { IconName } from '@/components/common/Icon';
import { IconDisc } from '@/components/common/IconDisc';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import type { CreditAssessment } from '@/db/reports/credit';
import { CREDIT_COMPONENT_NAMES, type CreditComponentName } from '@/domain/creditScore';

const COMPONENT_ICONS: Record<CreditComponentName, IconName> = {
  turnover: 'trending-up',
  recovery: 'hand-coin-outline',
  consistency: 'calendar-check-outline',
};

/** Lists the components that can still add points, the largest gain first. */
export function ScoreTips({ assessment }: { assessment: CreditAssessment }): ReactElement | null {
  const { t, format } = useLocalizer();
  const tips = CREDIT_COMPONENT_NAMES.map((name) => ({ name, ...assessment.components[name] }))
    .filter(({ remainingPoints, shortfall }) => remainingPoints > 0 && shortfall > 0)
    .sort((first, second) => second.remainingPoints - first.remainingPoints);
  if (tips.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t('credit.tips.title')} />
      {tips.map(({ name, shortfall, remainingPoints }) => (
        <ListRow
          key={name}
          leading={<IconDisc icon={COMPONENT_ICONS[name]} tone="success" size={40} />}
          title={t(`credit.tips.${name}`, { amount: format.rupees(shortfall) })}
          trailing={<Badge label={`+${remainingPoints}`} tone="success" variant="strong" />}
        />
      ))}
    </View>
  );
}
