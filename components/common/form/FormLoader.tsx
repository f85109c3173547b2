import { type ReactNode, useState } from 'react';

import type { Ledger } from '@/db/ledger';

import { useLedger } from '../hooks/useLedger';
import { Screen } from '../Screen';
import { NotFoundState } from '../states/NotFoundState';

interface FormLoaderProps<Data> {
  /** Reads the form's starting values. It returns `null` when the edited record no longer exists. */
  loadData: (ledger: Ledger) => Data | null;
  children: (data: Data) => ReactNode;
}

/** Reads once, on mount: a form never starts from a cached row, and a sync never replaces what was typed. */
export function FormLoader<Data>({ loadData, children }: FormLoaderProps<Data>): ReactNode {
  const ledger = useLedger();
  const [data] = useState(() => loadData(ledger));
  if (data !== null) return children(data);
  return (
    <Screen title="">
      <NotFoundState />
    </Screen>
  );
}
