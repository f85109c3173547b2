import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { ListRow } from '@/components/common/ListRow';
import { RowValue } from '@/components/common/RowValue';
import { SectionHeader } from '@/components/common/SectionHeader';
import type { CreditSnapshot } from '@/domain/entities';

function formatScoreChange(scoreChange: number): string | null {
  if (scoreChange === 0) return null;
  return `${scoreChange > 0 ? '+' : '−'}${Math.abs(scoreChange)}`;
}

/** `snapshots` must be newest first. */
export function ScoreHistory({ snapshots }: { snapshots: CreditSnapshot[] }): ReactElement {
  const { t, format } = useLocalizer();
  return (
    <View>
      <SectionHeader title={t('credit.history.title')} />
      {snapshots.map(({ id, date, score, borrowingPowerPaise }, index) => {
        const scoreChange = score - (snapshots[index + 1]?.score ?? score);
        return (
          <ListRow
            key={id}
            title={format.date(date)}
            subtitle={t('credit.history.power', { amount: format.rupees(borrowingPowerPaise) })}
            trailing={
              <RowValue
                value={String(score)}
                caption={formatScoreChange(scoreChange)}
                captionTone={scoreChange > 0 ? 'success' : 'danger'}
              />
            }
          />
        );
      })}
    </View>
  );
}
