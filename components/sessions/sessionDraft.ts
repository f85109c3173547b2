import type { SessionFormParams, SessionPrefill } from '@/components/sessions/routes';
import type { SessionValues } from '@/components/sessions/sessionSchema';
import type { Ledger } from '@/db/ledger';
import { findRecord } from '@/db/records';
import { findFarmerBalance } from '@/db/repositories/farmerBalances';
import {
  suggestEquipment,
  suggestPrice,
  suggestUnit,
  type PriceSuggestion,
} from '@/db/repositories/sessionDefaults';
import { toBusinessDate } from '@/domain/dates';
import { formatDecimalInput } from '@/domain/decimalInput';
import { MINUTES_PER_HOUR, splitDuration } from '@/domain/duration';
import type { Payload, Unit, WorkSession } from '@/domain/entities';
import type { Language } from '@/domain/language';
import { formatRupeeInput } from '@/domain/money';

/** The starting state of the session form. */
export interface SessionDraft {
  /** The edited session, or `null` for a new one. */
  session: WorkSession | null;
  values: SessionValues;
  prefill?: SessionPrefill;
  /** Set when the rate in `values` was suggested, and not stored or dictated. */
  suggestion: PriceSuggestion | null;
}

interface DraftFields extends Omit<
  Payload<'workSession'>,
  'farmerId' | 'ratePaise' | 'amountPaise' | 'source'
> {
  farmerId: string | null;
  ratePaise: number | null;
}

export function formatDurationValues(
  durationMinutes: number | null,
): Pick<SessionValues, 'hours' | 'minutes'> {
  if (durationMinutes === null) return { hours: '', minutes: '' };
  const { hours, minutes } = splitDuration(durationMinutes);
  return { hours: String(hours), minutes: String(minutes) };
}

function buildFormValues(fields: DraftFields, language: Language): SessionValues {
  const { farmerId, implementId, tractorId, driverId, contractId, date, unit } = fields;
  return {
    farmerId,
    implementId,
    tractorId,
    driverId,
    contractId,
    date,
    unit,
    ...formatDurationValues(fields.durationMinutes),
    quantity: fields.quantity === null ? '' : formatDecimalInput(fields.quantity, language),
    rate: fields.ratePaise === null ? '' : formatRupeeInput(fields.ratePaise, language),
    note: fields.note ?? '',
    receivedPaise: '',
    paymentMode: 'cash',
  };
}

/** A `quantity` without a `unit` fills both measures, so that it is kept whichever unit is selected. */
function resolveMeasure(
  { unit, quantity = null, durationMinutes = null }: Partial<SessionPrefill>,
  suggestedUnit: Unit,
): Pick<DraftFields, 'unit' | 'quantity' | 'durationMinutes'> {
  if (unit || quantity === null) return { unit: unit ?? suggestedUnit, quantity, durationMinutes };
  return {
    unit: suggestedUnit === 'fixed' ? 'acre' : suggestedUnit,
    quantity,
    durationMinutes: Math.round(Number(quantity) * MINUTES_PER_HOUR),
  };
}

function buildNewDraft(ledger: Ledger, params: SessionFormParams, language: Language): SessionDraft {
  const prefill: Partial<SessionPrefill> = params.prefill ?? {};
  const contract = params.contractId ? findRecord(ledger, 'contract', params.contractId) : null;
  const equipment = suggestEquipment(ledger);
  // The farmer of a stored timer may have been deleted.
  const farmer = params.farmerId ? findFarmerBalance(ledger, params.farmerId) : null;
  const farmerId = contract?.farmerId ?? farmer?.id ?? null;
  const { implementId = equipment.implementId } = prefill;
  const measure = resolveMeasure(prefill, contract?.unit ?? suggestUnit(ledger, { farmerId, implementId }));
  const prefilledRatePaise = prefill.ratePaise ?? null;
  const suggestion =
    prefilledRatePaise === null ? suggestPrice(ledger, { farmerId, implementId, unit: measure.unit }) : null;

  const fields: DraftFields = {
    farmerId,
    implementId,
    tractorId: equipment.tractorId,
    driverId: null,
    contractId: contract?.id ?? null,
    date: prefill.date ?? toBusinessDate(ledger.getNow()),
    ...measure,
    ratePaise: suggestion?.ratePaise ?? prefilledRatePaise,
    note: prefill.note ?? null,
  };
  return { session: null, values: buildFormValues(fields, language), suggestion, prefill: params.prefill };
}

/** Returns `null` when the session to edit no longer exists. */
export function loadSessionDraft(
  ledger: Ledger,
  params: SessionFormParams,
  language: Language,
): SessionDraft | null {
  if (!params.sessionId) return buildNewDraft(ledger, params, language);
  const session = findRecord(ledger, 'workSession', params.sessionId);
  return session && { session, values: buildFormValues(session, language), suggestion: null };
}

/**
 * After "Save and next": keeps the date, equipment, driver and unit, and clears what belongs to one job.
 * A form that was opened for a contract stays linked to it, so that the next job is not billed separately.
 */
export function buildNextDraft(
  ledger: Ledger,
  params: SessionFormParams,
  previous: WorkSession,
  language: Language,
): SessionDraft {
  const keepsContract = previous.contractId === params.contractId;
  const suggestion = suggestPrice(ledger, { ...previous, farmerId: null });
  const fields: DraftFields = {
    ...previous,
    farmerId: keepsContract ? previous.farmerId : null,
    contractId: keepsContract ? previous.contractId : null,
    quantity: null,
    durationMinutes: null,
    ratePaise: suggestion?.ratePaise ?? null,
    note: null,
  };
  return { session: null, values: buildFormValues(fields, language), suggestion };
}
