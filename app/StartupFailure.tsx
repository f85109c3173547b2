import type { ParseKeys } from 'i18next';
import { type ReactElement, useEffect } from 'react';

import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useServices } from '@/components/common/hooks/useServices';
import { SafeScreen } from '@/components/common/SafeScreen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { ErrorState } from '@/components/common/states/ErrorState';
import { DiskFullError, NewerDatabaseError } from '@/db/errors';

interface StartupFailureProps {
  error: unknown;
  onRetry: () => void;
}

function getMessageKey(error: unknown): ParseKeys {
  if (error instanceof DiskFullError) return 'common.diskFull';
  if (error instanceof NewerDatabaseError) return 'common.openFailed.updateNeeded';
  return 'common.openFailed.message';
}

export function StartupFailure({ error, onRetry }: StartupFailureProps): ReactElement {
  const { t } = useLocalizer();
  const { splashScreen } = useServices();
  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  return (
    <SafeScreen>
      <ScrollBody>
        <ErrorState
          title={t('common.openFailed.title')}
          message={t(getMessageKey(error))}
          onRetry={onRetry}
        />
      </ScrollBody>
    </SafeScreen>
  );
}
