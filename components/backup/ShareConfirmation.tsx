import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';

interface ShareConfirmationProps {
  onConfirm: () => void;
  onDeny: () => void;
}

/**
 * Asks whether the file left the phone, because `Sharing` cannot tell. It is not a dialog: on iOS a share can
 * resolve while its sheet is still open, and a modal cannot be presented then.
 */
export function ShareConfirmation({ onConfirm, onDeny }: ShareConfirmationProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <>
      <View aria-live="polite" className="pb-1">
        <AppText role="heading" variant="title" className="text-center">
          {t('backup.file.sentQuestion')}
        </AppText>
        <AppText tone="secondary" className="text-center">
          {t('backup.file.sentHint')}
        </AppText>
      </View>
      <View className="flex-row gap-3">
        <Button variant="outline" label={t('account.no')} onPress={onDeny} className="flex-1" />
        <Button variant="accent" label={t('account.yes')} onPress={onConfirm} className="flex-1" />
      </View>
    </>
  );
}
