import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type ExtractedSession, parseTranscript } from '@/api/assistant';
import { useApiClient } from '@/components/account/useAccountManager';
import { useLedgerQuery } from '@/components/common/hooks/useLedgerQuery';
import { type PendingTranscript, listPendingTranscripts } from '@/db/repositories/pendingTranscripts';

export function usePendingTranscripts(): UseQueryResult<PendingTranscript[]> {
  return useLedgerQuery(['pendingTranscripts'], listPendingTranscripts);
}

/** The request starts when `canParse` becomes true, such as on a reconnect. */
export function useParsedTranscript(
  { id, text, language }: PendingTranscript,
  canParse: boolean,
): UseQueryResult<ExtractedSession> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['parsedTranscript', id],
    queryFn: () => parseTranscript(client, { text, language }),
    enabled: canParse,
    staleTime: Infinity,
  });
}
