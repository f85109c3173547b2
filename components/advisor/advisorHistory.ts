import { z } from 'zod';

import type { AdvisorAnswer } from '@/api/assistant';
import type { Ledger } from '@/db/ledger';
import { defineLocalValue, getLocalValue, setLocalValue } from '@/db/localValues';
import { runWrite } from '@/db/write';

const MAX_STORED_EXCHANGES = 30;

/** The answer is stored as message keys, so the history follows a change of language. */
const exchangeSchema = z.object({ id: z.string(), question: z.string(), answer: z.custom<AdvisorAnswer>() });
export type AdvisorExchange = z.output<typeof exchangeSchema>;

const ADVISOR_HISTORY = defineLocalValue('advisorHistory', z.array(exchangeSchema));

/** Lists the oldest first. */
export function listAdvisorExchanges(ledger: Ledger): AdvisorExchange[] {
  return getLocalValue(ledger, ADVISOR_HISTORY) ?? [];
}

export function saveAdvisorExchanges(ledger: Ledger, exchanges: AdvisorExchange[]): void {
  runWrite(ledger, () => setLocalValue(ledger, ADVISOR_HISTORY, exchanges.slice(-MAX_STORED_EXCHANGES)));
}
