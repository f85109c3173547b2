import type { Ledger } from '@/db/ledger';
import { findRecord } from '@/db/records';
import { findLatestFill } from '@/db/repositories/fuelFills';
import { listActiveTractors } from '@/db/repositories/tractors';
import { toBusinessDate } from '@/domain/dates';
import { formatDecimalInput } from '@/domain/decimalInput';
import type { FuelFill } from '@/domain/entities';
import { completeFuelAmounts, type PartialFuelAmounts } from '@/domain/fuelAmounts';
import type { Language } from '@/domain/language';

import { formatAmountTexts } from './amountTexts';
import type { FuelFillValues, MeterCondition } from './fuelFillSchema';
import type { FuelFillFormParams, FuelFillPrefill } from './routes';

export interface FuelFillFormData {
  /** `null` for a new fill. */
  editedFill: FuelFill | null;
  defaultValues: FuelFillValues;
}

function getMeterCondition({ hourMeter, isNewMeter }: FuelFill): MeterCondition {
  if (hourMeter === null) return 'broken';
  return isNewMeter ? 'new' : 'working';
}

function buildEditValues(ledger: Ledger, fill: FuelFill, language: Language): FuelFillValues {
  const payment = fill.paymentId === null ? null : findRecord(ledger, 'payment', fill.paymentId);
  return {
    ...formatAmountTexts(fill, language),
    tractorId: fill.tractorId,
    date: fill.date,
    hourMeter: formatDecimalInput(fill.hourMeter ?? '', language),
    meterCondition: getMeterCondition(fill),
    fullTank: fill.fullTank,
    isAfterMissedFill: fill.isAfterMissedFill,
    hasSupplier: payment !== null,
    supplierFarmerId: payment?.farmerId ?? null,
    photoId: fill.photoId,
    newPhoto: null,
  };
}

/** The last price is suggested only without `prefill`, so that it is never taken for a value on the bill. */
function getInitialAmounts(
  prefill: FuelFillPrefill | undefined,
  latestFill: FuelFill | null,
): PartialFuelAmounts {
  const amounts = {
    litres: prefill?.litres ?? null,
    pricePerLitrePaise: (prefill ?? latestFill)?.pricePerLitrePaise ?? null,
    totalPaise: prefill?.totalPaise ?? null,
  };
  return completeFuelAmounts(amounts) ?? amounts;
}

function buildNewValues(ledger: Ledger, params: FuelFillFormParams, language: Language): FuelFillValues {
  const { farmerId = null, prefill } = params;
  const latestFill = findLatestFill(ledger);
  const tractors = listActiveTractors(ledger);
  const defaultTractor = tractors.find(({ id }) => id === latestFill?.tractorId) ?? tractors[0];
  const tractorId = params.tractorId ?? defaultTractor?.id ?? null;
  const wasMeterBroken = tractorId !== null && findLatestFill(ledger, tractorId)?.hourMeter === null;
  return {
    ...formatAmountTexts(getInitialAmounts(prefill, latestFill), language),
    tractorId,
    date: prefill?.date ?? toBusinessDate(ledger.getNow()),
    hourMeter: '',
    meterCondition: wasMeterBroken ? 'broken' : 'working',
    // A farmer supplies a can of diesel, which rarely fills the tank.
    fullTank: farmerId === null,
    isAfterMissedFill: false,
    hasSupplier: farmerId !== null,
    supplierFarmerId: farmerId,
    photoId: null,
    newPhoto: prefill?.photo ?? null,
  };
}

/** Returns `null` when the fill with `params.fillId` no longer exists. */
export function loadFuelFillForm(
  ledger: Ledger,
  params: FuelFillFormParams,
  language: Language,
): FuelFillFormData | null {
  if (params.fillId === undefined)
    return { editedFill: null, defaultValues: buildNewValues(ledger, params, language) };
  const editedFill = findRecord(ledger, 'fuelFill', params.fillId);
  return editedFill && { editedFill, defaultValues: buildEditValues(ledger, editedFill, language) };
}
