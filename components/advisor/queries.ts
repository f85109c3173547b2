import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { askAdvisor } from '@/api/assistant';
import { useApiClient } from '@/components/account/useAccountManager';
import {
  type AdvisorExchange,
  listAdvisorExchanges,
  saveAdvisorExchanges,
} from '@/components/advisor/advisorHistory';
import { type AdvisorQuestion, buildAdvisorRequest } from '@/components/advisor/buildAdvisorRequest';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLedgerQuery } from '@/components/common/hooks/useLedgerQuery';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';

export function useAdvisorHistory(): UseQueryResult<AdvisorExchange[]> {
  return useLedgerQuery(['advisorHistory'], listAdvisorExchanges);
}

/** Asks the server and appends the exchange to the history. */
export function useAdvisorMutation(): UseMutationResult<void, Error, AdvisorQuestion> {
  const client = useApiClient();
  const ledger = useLedger();
  const localizer = useLocalizer();
  return useMutation({
    mutationFn: async (advisorQuestion) => {
      const answer = await askAdvisor(client, buildAdvisorRequest(ledger, advisorQuestion, localizer));
      const exchange = { id: ledger.createId(), question: advisorQuestion.question, answer };
      saveAdvisorExchanges(ledger, [...listAdvisorExchanges(ledger), exchange]);
    },
  });
}
