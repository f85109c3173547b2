import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator } from 'react-native';

import { useAccountManager } from '@/components/account/useAccountManager';
import { Button } from '@/components/common/Button';
import { Footer } from '@/components/common/Footer';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { SafeScreen } from '@/components/common/SafeScreen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { EmptyState } from '@/components/common/states/EmptyState';
import { ErrorState } from '@/components/common/states/ErrorState';
import { COLORS } from '@/components/common/theme';
import { getProfile } from '@/db/repositories/profile';
import { useAppDispatch, useAppSelector } from '@/store';
import { finishOnboarding } from '@/store/preferencesSlice';

const FAILURE_MESSAGE_KEYS = {
  offline: 'account.errors.unreachable',
  failed: 'account.errors.unreachable',
  diskFull: 'common.diskFull',
  updateRequired: 'account.states.updateRequired.message',
} as const;

/** Waits for the account's records, so that only an owner without a business profile is asked for one. */
export function FirstDownloadScreen({ navigation }: ScreenProps<'FirstDownload'>): ReactElement {
  const { t, format } = useLocalizer();
  const ledger = useLedger();
  const dispatch = useAppDispatch();
  const accountManager = useAccountManager();
  const { isRunning, failure, downloadedCount, lastSyncedAt } = useAppSelector((state) => state.syncStatus);
  const isDownloaded = lastSyncedAt !== null;

  useEffect(() => {
    if (!isDownloaded) return;
    if (getProfile(ledger).businessName === null) {
      navigation.replace('BusinessSetup');
    } else {
      dispatch(finishOnboarding());
    }
  }, [dispatch, isDownloaded, ledger, navigation]);

  return (
    <SafeScreen>
      <ScrollBody>
        {isRunning || failure === null ? (
          <EmptyState
            illustration="cloud"
            title={t('account.states.downloading.title')}
            message={t('account.states.downloading.message', {
              downloadedTotal: format.number(downloadedCount),
            })}
          >
            <ActivityIndicator
              size="large"
              color={COLORS.primary}
              aria-label={t('common.loading')}
              className="mt-3"
            />
          </EmptyState>
        ) : (
          <ErrorState
            title={t('onboarding.download.stopped')}
            message={t(FAILURE_MESSAGE_KEYS[failure])}
            onRetry={() => accountManager.syncNow()}
          />
        )}
      </ScrollBody>
      <Footer>
        <Button
          variant="outline"
          label={t('onboarding.download.skip')}
          onPress={() => dispatch(finishOnboarding())}
        />
      </Footer>
    </SafeScreen>
  );
}
