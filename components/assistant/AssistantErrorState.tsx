import type { ReactElement } from 'react';

import { describeApiError } from '@/components/account/describeApiError';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { ErrorState } from '@/components/common/states/ErrorState';

export function AssistantErrorState({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const localizer = useLocalizer();
  return (
    <ErrorState
      title={localizer.t('assistant.failed')}
      message={describeApiError(error, localizer)}
      onRetry={onRetry}
    />
  );
}
