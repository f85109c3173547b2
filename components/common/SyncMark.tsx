import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SyncState } from '@/domain/entities';
import { useAppSelector } from '@/store';

import { useLocalizer } from './hooks/useLocalizer';
import { Icon } from './Icon';

/** Marks a row that the server does not hold yet. Without an account that is every row, so none is marked. */
export function SyncMark({ syncState }: { syncState: SyncState }): ReactElement | null {
  const { t } = useLocalizer();
  const hasAccount = useAppSelector((state) => state.signIn.status !== 'signedOut');
  if (!hasAccount || syncState === 'synced') return null;
  const isPending = syncState === 'pending';
  return (
    <View accessible role="img" aria-label={t('common.notBackedUp')}>
      <Icon
        name={isPending ? 'cloud-upload-outline' : 'cloud-alert'}
        size={16}
        tone={isPending ? 'secondary' : 'danger'}
      />
    </View>
  );
}
