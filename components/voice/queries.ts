import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type ExtractedSession, parseTranscript } from '@/api/assistant';
import { useApiClient } from '@/components/account/useAccountManager';
import { useLedgerQuery } from '@/components/common/hooks/useLedgerQuery';
import { type KeptTranscript, listKeptTranscripts } from '@/db/repositories/keptTranscripts';

export function useKeptTranscripts(): UseQueryResult<KeptTranscript[]> {
  return useLedgerQuery(['keptTranscripts'], listKeptTranscripts);
}

/** The request starts when `canParse` becomes true, such as on a reconnect. */
export function useParsedTranscript(
  { id, text, language }: KeptTranscript,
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
