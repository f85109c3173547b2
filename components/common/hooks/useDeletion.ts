import { useConfirmation } from '../overlay/DialogProvider';
import { useFeedback } from './useFeedback';
import { useLocalizer } from './useLocalizer';

export interface Deletion {
  /** The dialog's question. */
  title: string;
  message?: string;
  onDelete: () => void;
  onUndo: () => void;
}

/** Returns a function that confirms, deletes and then offers Undo. It resolves with whether it deleted. */
export function useDeletion(): (deletion: Deletion) => Promise<boolean> {
  const { t } = useLocalizer();
  const requestConfirmation = useConfirmation();
  const { runAction, showSuccess } = useFeedback();

  return async ({ title, message, onDelete, onUndo }) => {
    const isConfirmed = await requestConfirmation({
      title,
      message,
      confirmLabel: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
    });
    const isDeleted = isConfirmed && (await runAction(onDelete));
    if (isDeleted) {
      showSuccess(t('common.deleted'), {
        label: t('common.undo'),
        onPress: () => runAction(onUndo, t('common.restored')),
      });
    }
    return isDeleted;
  };
}
