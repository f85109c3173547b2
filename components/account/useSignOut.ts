import { useAccountManager } from '@/components/account/useAccountManager';
import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useConfirmation } from '@/components/common/overlay/DialogProvider';
import { useAppDispatch } from '@/store';
import { restartOnboarding } from '@/store/preferencesSlice';
import { countUnsyncedRecords } from '@/sync/status';

/** Returns a function that signs out after a confirmation that shows the unsynced record count. */
export function useSignOut(): () => Promise<void> {
  const { t } = useLocalizer();
  const { runAction } = useFeedback();
  const ledger = useLedger();
  const dispatch = useAppDispatch();
  const accountManager = useAccountManager();
  const requestConfirmation = useConfirmation();

  return async () => {
    const count = countUnsyncedRecords(ledger).totalCount;
    const isConfirmed = await requestConfirmation({
      icon: 'logout',
      title: t('account.signOut.question'),
      message: count > 0 ? t('account.signOut.notBackedUp', { count }) : t('account.signOut.backedUp'),
      confirmLabel: t('account.signOut.title'),
      isDestructive: count > 0,
    });
    if (isConfirmed && (await runAction(() => accountManager.signOut()))) {
      dispatch(restartOnboarding());
    }
  };
}
