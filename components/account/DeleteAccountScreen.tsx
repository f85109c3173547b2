import type { ReactElement } from 'react';

import { describeApiError } from '@/components/account/describeApiError';
import { ScreenIntro } from '@/components/account/ScreenIntro';
import { useAccountDeletion } from '@/components/account/useAccountDeletion';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { IconDisc } from '@/components/common/IconDisc';
import type { ScreenProps } from '@/components/common/navigation';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';

const CONSEQUENCES = [
  { name: 'backup', icon: 'cloud-remove-outline', tone: 'danger' },
  { name: 'devices', icon: 'cellphone-off', tone: 'danger' },
  { name: 'ledger', icon: 'notebook-outline', tone: 'success' },
] as const;

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { error, isDeleting, startDeletion } = useAccountDeletion(() => navigation.popTo('Tabs'));

  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        <>
          {error && <Banner tone="danger" message={describeApiError(error, localizer)} />}
          <Button
            variant="danger"
            label={t('account.deletion.title')}
            isLoading={isDeleting}
            onPress={startDeletion}
          />
        </>
      }
    >
      <ScrollBody>
        <ScreenIntro
          illustration="trash"
          title={t('account.deletion.question')}
          message={t('account.deletion.warning')}
        />
        {CONSEQUENCES.map(({ name, icon, tone }) => (
          <Card key={name} className="flex-row items-center gap-3">
            <IconDisc icon={icon} tone={tone} />
            <AppText className="flex-1">{t(`account.deletion.consequences.${name}`)}</AppText>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}
