import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { revokeDevice, type SignedInDevice } from '@/api/account';
import { describeApiError } from '@/components/account/describeApiError';
import { useDevices } from '@/components/account/queries';
import { useApiClient } from '@/components/account/useAccountManager';
import { Badge } from '@/components/common/Badge';
import { Banner } from '@/components/common/Banner';
import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import { IconButton } from '@/components/common/IconButton';
import { IconDisc } from '@/components/common/IconDisc';
import { ListRow } from '@/components/common/ListRow';
import { useConfirmation } from '@/components/common/overlay/DialogProvider';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { ErrorState } from '@/components/common/states/ErrorState';
import { QueryView } from '@/components/common/states/QueryView';

interface DeviceRowProps {
  device: SignedInDevice;
  onRevoked: () => void;
}

function DeviceRow({ device, onRevoked }: DeviceRowProps): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { showSuccess, showError } = useFeedback();
  const today = useToday();
  const client = useApiClient();
  const requestConfirmation = useConfirmation();
  const name = device.name || t('account.otherPhone');

  const revocation = useMutation({
    mutationFn: () => revokeDevice(client, device.id),
    onError: (error) => showError(describeApiError(error, localizer)),
    onSuccess: () => {
      showSuccess(t('account.devices.signedOut', { name }));
      onRevoked();
    },
  });

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'cellphone-off',
      title: t('account.devices.signOut', { name }),
      message: t('account.devices.signOutMessage'),
      confirmLabel: t('account.signOut.title'),
      isDestructive: true,
    });
    if (isConfirmed) revocation.mutate();
  }

  return (
    <ListRow
      leading={<IconDisc icon="cellphone" tone={device.isCurrent ? 'success' : 'neutral'} />}
      title={name}
      subtitle={
        device.isCurrent
          ? null
          : t('account.devices.lastUsed', {
              time: format.relativeDateTime(new Date(device.lastSeenAt), today),
            })
      }
      trailing={device.isCurrent && <Badge tone="success" label={t('account.thisPhone')} />}
      actions={
        !device.isCurrent && (
          <IconButton
            icon="logout"
            label={t('account.devices.signOut', { name })}
            onPress={confirmRevocation}
          />
        )
      }
    />
  );
}

export function DevicesScreen(): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const devicesQuery = useDevices();

  return (
    <Screen title={t('account.devices.title')}>
      {devicesQuery.isError ? (
        <ErrorState
          message={describeApiError(devicesQuery.error, localizer)}
          onRetry={devicesQuery.refetch}
        />
      ) : (
        <QueryView query={devicesQuery} skeleton="list">
          {(devices) => (
            <ScrollBody>
              <Banner message={t('account.devices.hint')} />
              <View>
                {devices.map((device) => (
                  <DeviceRow key={device.id} device={device} onRevoked={devicesQuery.refetch} />
                ))}
              </View>
            </ScrollBody>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
