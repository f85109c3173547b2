import { useMutation } from '@tanstack/react-query';

import { useAccountManager } from '@/components/account/useAccountManager';
import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useConfirmation } from '@/components/common/overlay/DialogProvider';
import { useAppDispatch } from '@/store';
import { restartOnboarding } from '@/store/preferencesSlice';

interface AccountDeletion {
  error: Error | null;
  isDeleting: boolean;
  /** Deletes the account after one confirmation, and this phone's ledger after a second one. */
  startDeletion: () => Promise<void>;
}

export function useAccountDeletion(onLedgerKept: () => void): AccountDeletion {
  const { t } = useLocalizer();
  const { runAction } = useFeedback();
  const dispatch = useAppDispatch();
  const accountManager = useAccountManager();
  const requestConfirmation = useConfirmation();

  async function offerLedgerErasure(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'cellphone-remove',
      title: t('account.deletion.eraseQuestion'),
      message: t('account.deletion.eraseMessage'),
      confirmLabel: t('account.deletion.erase'),
      cancelLabel: t('account.deletion.keep'),
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(() => accountManager.eraseLedger(), t('common.deleted')))) {
      dispatch(restartOnboarding());
    } else {
      onLedgerKept();
    }
  }

  const deletion = useMutation({
    mutationFn: () => accountManager.deleteAccount(),
    onSuccess: offerLedgerErasure,
  });

  async function startDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'account-remove-outline',
      title: t('account.deletion.question'),
      message: t('account.deletion.warning'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return { error: deletion.error, isDeleting: deletion.isPending, startDeletion };
}
