import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Action } from '@/components/common/action';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { ProgressBar } from '@/components/common/ProgressBar';
import { EmptyState } from '@/components/common/states/EmptyState';
import { findHistoryShortfall, type HistorySpan, REQUIRED_HISTORY_MONTHS } from '@/domain/creditHistory';

/** `historySpan` is `null` before the first session. */
export function InsufficientHistory({ historySpan }: { historySpan: HistorySpan | null }): ReactElement {
  const { t, format } = useLocalizer();
  const navigation = useNavigation();
  const shortfall = historySpan && findHistoryShortfall(historySpan);
  const addSessionAction: Action = {
    label: t('credit.insufficient.addSession'),
    icon: 'plus',
    onPress: () => navigation.navigate('SessionForm'),
  };

  return (
    <EmptyState
      illustration="bank"
      title={t('credit.insufficient.title')}
      message={t('credit.insufficient.message', { months: REQUIRED_HISTORY_MONTHS })}
      action={shortfall ? undefined : addSessionAction}
    >
      {shortfall && (
        <Card className="mt-3 gap-2 self-stretch">
          <AppText variant="strong">
            {t('credit.insufficient.missing', { count: shortfall.missingDays })}
          </AppText>
          <ProgressBar fraction={shortfall.recordedDays / (shortfall.recordedDays + shortfall.missingDays)} />
          <AppText variant="caption">
            {t('credit.insufficient.readyOn', { date: format.date(shortfall.sufficientDate) })}
          </AppText>
        </Card>
      )}
    </EmptyState>
  );
}
