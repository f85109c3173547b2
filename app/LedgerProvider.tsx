import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { useServices } from '@/components/common/hooks/useServices';
import { type Ledger, openLedger } from '@/db/ledger';
import type { Services } from '@/services/Services';

import { LedgerScope } from './LedgerScope';
import { StartupFailure } from './StartupFailure';

export async function openUnownedLedger({ databaseFiles, clock, ids }: Services): Promise<Ledger> {
  const { database, close } = await databaseFiles.open('ledger.db');
  try {
    return openLedger({ database, getNow: clock.getNow, createId: ids.createId });
  } catch (error) {
    close();
    throw error;
  }
}

export function LedgerProvider({ children }: PropsWithChildren): ReactElement | null {
  const services = useServices();
  const [ledger, setLedger] = useState<Ledger | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  useEffect(() => {
    if (failure) return;
    openUnownedLedger(services).then(setLedger, (error: unknown) => {
      services.crashReporter.reportError(error);
      setFailure({ error });
    });
  }, [failure, services]);

  if (failure) return <StartupFailure error={failure.error} onRetry={() => setFailure(null)} />;
  return ledger && <LedgerScope ledger={ledger}>{children}</LedgerScope>;
}
