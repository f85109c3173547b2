import { createContext } from 'react';

import type { ApiClient } from '@/api/client';
import { useRequiredContext } from '@/components/common/hooks/useRequiredContext';
import type { AccountManager } from '@/sync/account/AccountManager';

export const AccountManagerContext = createContext<AccountManager | null>(null);

export function useAccountManager(): AccountManager {
  return useRequiredContext(AccountManagerContext, 'AccountManagerContext');
}

/** Returns the client that sends the current token, and asks for a new sign-in when the server refuses it. */
export function useApiClient(): ApiClient {
  return useAccountManager().client;
}
