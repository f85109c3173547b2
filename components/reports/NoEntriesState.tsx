import type { ReactElement } from 'react';

import type { Action } from '@/components/common/action';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { EmptyState } from '@/components/common/states/EmptyState';

export function NoEntriesState({ action }: { action?: Action }): ReactElement {
  const { t } = useLocalizer();
  return (
    <EmptyState
      isCompact
      illustration="chart"
      title={t('reports.empty.title')}
      message={t('reports.empty.message')}
      action={action}
    />
  );
}
