import type { ExtractedSession } from '@/api/assistant';
import type { SessionPrefill, UncertainSessionField } from '@/components/sessions/routes';
import type { Ledger } from '@/db/ledger';
import { listImplements } from '@/db/repositories/implements';
import { suggestEquipment } from '@/db/repositories/sessionDefaults';
import { addDays, type BusinessDate } from '@/domain/dates';
import { MINUTES_PER_HOUR } from '@/domain/duration';
import type { ImplementKind } from '@/domain/entities';
import { calculateAmountPaise, calculateHourlyAmountPaise } from '@/domain/money';
import type { Localizer } from '@/i18n/localizer';

type Pricing = Pick<SessionPrefill, 'unit' | 'quantity' | 'durationMinutes' | 'ratePaise' | 'note'>;

/** Returns the rate that bills exactly `totalPaise`, or `null` if no whole number of paise does. */
function findExactRate({ quantity, durationMinutes }: ExtractedSession, totalPaise: number): number | null {
  if (durationMinutes) {
    const ratePaise = Math.round((totalPaise * MINUTES_PER_HOUR) / durationMinutes);
    return calculateHourlyAmountPaise(durationMinutes, ratePaise) === totalPaise ? ratePaise : null;
  }
  if (quantity) {
    const ratePaise = Math.round(totalPaise / Number(quantity));
    return calculateAmountPaise(quantity, ratePaise) === totalPaise ? ratePaise : null;
  }
  return null;
}

/** A stated total is always the amount. One that no rate reproduces becomes a fixed price, with the measure as its note. */
function buildPricing(extracted: ExtractedSession, { format }: Localizer): Pricing {
  const { unit, quantity = null, durationMinutes = null, ratePaise, totalPaise } = extracted;
  if (totalPaise === undefined) return { unit, quantity, durationMinutes, ratePaise };

  const exactRatePaise = findExactRate(extracted, totalPaise);
  if (exactRatePaise !== null) return { unit, quantity, durationMinutes, ratePaise: exactRatePaise };

  const hasMeasure = unit !== undefined && (quantity ?? durationMinutes) !== null;
  const note = hasMeasure ? format.workMeasure({ unit, quantity, durationMinutes }) : null;
  return { unit: 'fixed', ratePaise: totalPaise, note };
}

/** Among several implements of one kind, the latest session's is preferred. */
function findImplementId(ledger: Ledger, kind: ImplementKind | undefined): string | undefined {
  const ids = listImplements(ledger)
    .filter((implement) => implement.kind === kind && !implement.archived)
    .map(({ id }) => id);
  const { implementId: latestId } = suggestEquipment(ledger);
  return ids.find((id) => id === latestId) ?? ids[0];
}

export interface SessionExtraction extends Pick<
  SessionPrefill,
  'source' | 'transcriptId' | 'uncertainFields'
> {
  extracted: ExtractedSession;
  /** The day on which it was spoken or scanned; "yesterday" counts from it. */
  capturedOn: BusinessDate;
}

export function buildSessionPrefill(
  ledger: Ledger,
  { extracted, capturedOn, source, transcriptId, uncertainFields = [] }: SessionExtraction,
  localizer: Localizer,
): SessionPrefill {
  const date = extracted.date ?? addDays(capturedOn, -(extracted.daysAgo ?? 0));
  const isFutureDate = date > capturedOn;
  const assumedFields: UncertainSessionField[] = isFutureDate ? ['date'] : [];
  if (extracted.quantity && !extracted.unit) assumedFields.push('unit');
  return {
    source,
    transcriptId,
    uncertainFields: [...uncertainFields, ...assumedFields],
    implementId: findImplementId(ledger, extracted.implementKind),
    date: isFutureDate ? capturedOn : date,
    ...buildPricing(extracted, localizer),
  };
}
