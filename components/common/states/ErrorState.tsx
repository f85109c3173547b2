import type { ReactElement } from 'react';

import { useLocalizer } from '../hooks/useLocalizer';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <EmptyState
      illustration="warning"
      title={title ?? t('common.loadFailed.title')}
      message={message ?? t('common.loadFailed.message')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
