import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { LedgerContext } from '@/components/common/hooks/useLedger';
import { LEDGER_QUERY_KEY } from '@/components/common/hooks/useLedgerQuery';
import { useServices } from '@/components/common/hooks/useServices';
import type { Ledger } from '@/db/ledger';
import type { CrashReporter } from '@/services/crashReporter/CrashReporter';

interface LedgerScopeProps {
  ledger: Ledger;
  children: ReactNode;
}

function createQueryClient(crashReporter: CrashReporter): QueryClient {
  return new QueryClient({
    // Screens show their own offline state and retry button.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({
      onError: (error, query) => {
        if (query.queryKey[0] === LEDGER_QUERY_KEY[0]) crashReporter.reportError(error);
      },
    }),
  });
}

/** Provides one ledger and its query cache. Give it a `key` per file, so that no row outlives its owner's file. */
export function LedgerScope({ ledger, children }: LedgerScopeProps): ReactElement {
  const { crashReporter } = useServices();
  const [queryClient] = useState(() => createQueryClient(crashReporter));

  useEffect(
    () => ledger.subscribe(() => queryClient.invalidateQueries({ queryKey: LEDGER_QUERY_KEY })),
    [ledger, queryClient],
  );
  // The children unsubscribe after this cleanup and start garbage-collection timers; clearing later cancels those too.
  useEffect(() => () => queueMicrotask(() => queryClient.clear()), [queryClient]);

  return (
    <LedgerContext value={ledger}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </LedgerContext>
  );
}
