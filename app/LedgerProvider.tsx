import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { AccountManagerContext } from '@/components/account/useAccountManager';
import { useServices } from '@/components/common/hooks/useServices';
import { useAppDispatch } from '@/store';
import { setSignInState } from '@/store/signInSlice';
import { setSyncStatus } from '@/store/syncStatusSlice';
import { AccountManager } from '@/sync/account/AccountManager';
import type { LedgerFile } from '@/sync/account/ledgerFiles';

import { LedgerScope } from './LedgerScope';
import { StartupFailure } from './StartupFailure';

/** Provides the current owner's ledger. Opening another owner's file remounts every screen. */
export function LedgerProvider({ children }: PropsWithChildren): ReactElement | null {
  const services = useServices();
  const dispatch = useAppDispatch();
  const [accountManager, setAccountManager] = useState<AccountManager | null>(null);
  const [file, setFile] = useState<LedgerFile | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  useEffect(() => {
    if (failure) return;
    const pendingManager = AccountManager.open(services, {
      onFileChange: setFile,
      onSignInChange: (state) => dispatch(setSignInState(state)),
      onSyncStatusChange: (status) => dispatch(setSyncStatus(status)),
    }).catch((error: unknown) => {
      services.crashReporter.reportError(error);
      setFailure({ error });
      return null;
    });
    void pendingManager.then(setAccountManager);
    return () => void pendingManager.then((manager) => manager?.close());
  }, [dispatch, failure, services]);

  if (failure) return <StartupFailure error={failure.error} onRetry={() => setFailure(null)} />;
  if (!accountManager || !file) return null;
  return (
    <AccountManagerContext value={accountManager}>
      <LedgerScope key={file.name} ledger={file.ledger}>
        {children}
      </LedgerScope>
    </AccountManagerContext>
  );
}
