import type { AdvisorAnswer, AdvisorRequest, AdvisorTopic } from '@/api/assistant';
import { listAdvisorExchanges } from '@/components/advisor/advisorHistory';
import { formatAdvisorMessage } from '@/components/advisor/formatAdvisorMessage';
import type { Ledger } from '@/db/ledger';
import { loadRevenueByImplement } from '@/db/reports/breakdowns';
import { listDrivers } from '@/db/repositories/drivers';
import { findLatestFill } from '@/db/repositories/fuelFills';
import { listMeasuredIntervals } from '@/db/repositories/fuelIntervals';
import { listImplements } from '@/db/repositories/implements';
import { listTaskStatuses } from '@/db/repositories/maintenanceTasks';
import { listActiveTractors } from '@/db/repositories/tractors';
import { getTrailingMonthsRange, toBusinessDate } from '@/domain/dates';
import type { Localizer } from '@/i18n/localizer';

// The limits of `AdvisorRequest` in server/openapi.yaml.
export const MAX_QUESTION_LENGTH = 500;
const MAX_ANSWER_LENGTH = 2000;
const MAX_HISTORY_LENGTH = 6;
const MAX_TRACTOR_COUNT = 50;
const MAX_IMPLEMENT_COUNT = 100;

export interface AdvisorQuestion {
  question: string;
  /** Set for a suggested question. */
  topic?: AdvisorTopic;
  tractorId: string | null;
}

function listTractorFacts(ledger: Ledger): AdvisorRequest['tractors'] {
  const overdueTasks = listTaskStatuses(ledger).filter((status) => status.state === 'overdue');
  return listActiveTractors(ledger)
    .slice(0, MAX_TRACTOR_COUNT)
    .map(({ id, name, hp }) => {
      const [interval] = listMeasuredIntervals(ledger, id, 1);
      return {
        id,
        name,
        hp,
        litresPerHour: interval?.litresPerHour,
        baselineLitresPerHour: interval?.baselineLitresPerHour,
        overdueTaskCount: overdueTasks.filter((status) => status.tractor.id === id).length,
      };
    });
}

/** Lists the implements that earned most in the last 3 months first: an answer covers the first few. */
function listImplementFacts(ledger: Ledger): AdvisorRequest['implements'] {
  const revenues = loadRevenueByImplement(ledger, getTrailingMonthsRange(toBusinessDate(ledger.getNow()), 3));
  const getRevenuePaise = (id: string): number =>
    revenues.find((row) => row.implement?.id === id)?.revenuePaise ?? 0;
  return listImplements(ledger)
    .filter((implement) => !implement.archived)
    .sort((first, second) => getRevenuePaise(second.id) - getRevenuePaise(first.id))
    .slice(0, MAX_IMPLEMENT_COUNT)
    .map(({ kind, size, defaultUnit, defaultRatePaise }) => ({ kind, size, defaultUnit, defaultRatePaise }));
}

/** The request describes the fleet. It holds nothing about farmers. */
export function buildAdvisorRequest(
  ledger: Ledger,
  question: AdvisorQuestion,
  localizer: Localizer,
): AdvisorRequest {
  const formatAnswer = ({ text, messages }: AdvisorAnswer): string =>
    text ?? messages.map((message) => formatAdvisorMessage(message, localizer)).join('\n');
  return {
    ...question,
    language: localizer.language,
    tractors: listTractorFacts(ledger),
    implements: listImplementFacts(ledger),
    dieselPricePaise: findLatestFill(ledger)?.pricePerLitrePaise,
    dailyWagePaise: listDrivers(ledger).find((driver) => driver.dailyWagePaise)?.dailyWagePaise,
    history: listAdvisorExchanges(ledger)
      .slice(-MAX_HISTORY_LENGTH)
      .map((exchange) => ({
        question: exchange.question,
        answer: formatAnswer(exchange.answer).slice(0, MAX_ANSWER_LENGTH),
      })),
  };
}
