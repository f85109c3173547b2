import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';

import { LanguageGrid } from './LanguageGrid';

export function LanguageSettingsScreen({ navigation }: ScreenProps<'LanguageSettings'>): ReactElement {
  const { t } = useLocalizer();
  return (
    <Screen
      title={t('settings.language')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <ScrollBody>
        <LanguageGrid />
      </ScrollBody>
    </Screen>
  );
}
