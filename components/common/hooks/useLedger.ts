import { createContext } from 'react';

import type { Ledger } from '@/db/ledger';

import { useRequiredContext } from './useRequiredContext';

export const LedgerContext = createContext<Ledger | null>(null);

export function useLedger(): Ledger {
  return useRequiredContext(LedgerContext, 'LedgerContext');
}
