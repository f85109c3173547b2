import type { ReactElement } from 'react';

import type { Action } from '../action';
import { useLocalizer } from '../hooks/useLocalizer';
import { EmptyState } from './EmptyState';

export function NoResultsState({ action }: { action?: Action }): ReactElement {
  const { t } = useLocalizer();
  return (
    <EmptyState
      isCompact
      illustration="search"
      title={t('common.noResults.title')}
      message={t('common.noResults.message')}
      action={action}
    />
  );
}
