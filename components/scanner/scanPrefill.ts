import type { ScanResult } from '@/api/assistant';
import type { SessionExtraction } from '@/components/assistant/buildSessionPrefill';
import type { FuelFillPrefill } from '@/components/fuel/routes';
import type { Scan } from '@/components/scanner/queries';
import type { UncertainSessionField } from '@/components/sessions/routes';
import type { BusinessDate } from '@/domain/dates';

type ScannedField = ScanResult['lowConfidenceFields'][number];

const FUEL_BILL_FIELDS = ['date', 'litres', 'pricePerLitrePaise', 'totalPaise'] as const;

const SESSION_FORM_FIELDS: Partial<Record<ScannedField, UncertainSessionField>> = {
  farmerName: 'farmerId',
  implementKind: 'implementId',
  unit: 'unit',
  quantity: 'quantity',
  durationMinutes: 'quantity',
  ratePaise: 'rate',
  totalPaise: 'rate',
  date: 'date',
  daysAgo: 'date',
};

/** A future date is a misreading. Saved, it would make the form refuse every higher meter reading until then. */
export function buildFuelFillPrefill(
  { fuelBill, lowConfidenceFields, photo }: Scan,
  today: BusinessDate,
): FuelFillPrefill {
  const date = fuelBill?.date ?? today;
  const isFutureDate = date > today;
  return {
    ...fuelBill,
    date: isFutureDate ? today : date,
    photo,
    uncertainFields: FUEL_BILL_FIELDS.filter(
      (field) => lowConfidenceFields.includes(field) || (field === 'date' && isFutureDate),
    ),
  };
}

export function buildSlipExtraction(
  { session = {}, lowConfidenceFields }: Scan,
  today: BusinessDate,
): SessionExtraction {
  return {
    source: 'scan',
    extracted: session,
    capturedOn: today,
    uncertainFields: lowConfidenceFields.flatMap((field) => SESSION_FORM_FIELDS[field] ?? []),
  };
}
