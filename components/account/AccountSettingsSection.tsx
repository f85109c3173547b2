import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useBackupSummary } from '@/components/account/useBackupSummary';
import { useSignOut } from '@/components/account/useSignOut';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { MenuRow } from '@/components/common/MenuRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { formatPhone } from '@/domain/phone';
import { useAppSelector } from '@/store';

export function AccountSettingsSection(): ReactElement {
  const { t } = useLocalizer();
  const { navigate } = useNavigation();
  const signIn = useAppSelector((state) => state.signIn);
  const summary = useBackupSummary();
  const signOut = useSignOut();

  return (
    <View>
      <SectionHeader title={t('account.section')} />
      <MenuRow
        icon={summary?.icon ?? 'cloud-outline'}
        tone={summary?.tone}
        title={t('account.status.title')}
        subtitle={summary?.title}
        onPress={() => navigate('SyncStatus')}
      />
      {signIn.status !== 'signedIn' && (
        <MenuRow
          icon="login"
          title={t('account.signIn.title')}
          subtitle={t('account.signIn.heading')}
          onPress={() => navigate('SignIn')}
        />
      )}
      {signIn.status === 'signedIn' && (
        <MenuRow
          icon="cellphone-link"
          title={t('account.devices.title')}
          onPress={() => navigate('Devices')}
        />
      )}
      {signIn.status !== 'signedOut' && (
        <MenuRow
          icon="logout"
          title={t('account.signOut.title')}
          subtitle={formatPhone(signIn.phone)}
          onPress={signOut}
        />
      )}
      {signIn.status === 'signedIn' && (
        <MenuRow
          icon="account-remove-outline"
          tone="danger"
          title={t('account.deletion.title')}
          onPress={() => navigate('DeleteAccount')}
        />
      )}
    </View>
  );
}
