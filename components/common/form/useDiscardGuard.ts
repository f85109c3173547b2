import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { RefObject } from 'react';

import { useLocalizer } from '../hooks/useLocalizer';
import { useConfirmation } from '../overlay/DialogProvider';

/**
 * Asks before the header button, the Android back button or a swipe discards unsaved changes.
 * `isFinishedRef` lets a saved form leave at once, before its state has re-rendered.
 */
export function useDiscardGuard(hasChanges: boolean, isFinishedRef?: RefObject<boolean>): void {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isFinishedRef?.current ||
      (await requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
      }));
    if (canLeave) navigation.dispatch(data.action);
  });
}
