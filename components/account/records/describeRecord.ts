import { BUSINESS_SUMMARIZERS } from '@/components/account/records/businessSummaries';
import { FARMER_SUMMARIZERS } from '@/components/account/records/farmerSummaries';
import { FLEET_SUMMARIZERS } from '@/components/account/records/fleetSummaries';
import { loadReferenceNames } from '@/components/account/records/referenceNames';
import type {
  DescribedField,
  FieldName,
  PayloadSummary,
  Summarizers,
  SummaryContext,
} from '@/components/account/records/summary';
import type { IconName } from '@/components/common/Icon';
import type { Ledger } from '@/db/ledger';
import { parsePayload } from '@/db/payloads';
import type { EntityType } from '@/domain/entities';
import type { Localizer } from '@/i18n/localizer';

/** A `SyncRecord`, or an entity type with a stored row as `payload`. */
interface DescribableRecord {
  entityType: EntityType;
  payload: object;
}

/** A record in the owner's words. */
export interface RecordDescription {
  icon: IconName;
  /** Whom or what it is about: `Ramesh Yadav`. */
  title: string;
  /** Its type and date: `Payment · 18 Nov 2026`. */
  subtitle: string;
  amount: string | null;
  /** Every field that is not blank. */
  fields: DescribedField[];
}

const SUMMARIZERS: Summarizers<EntityType> = {
  ...FARMER_SUMMARIZERS,
  ...FLEET_SUMMARIZERS,
  ...BUSINESS_SUMMARIZERS,
};

const ICONS: Record<EntityType, IconName> = {
  profile: 'storefront-outline',
  farmer: 'account-outline',
  tractor: 'tractor',
  implement: 'cog-outline',
  driver: 'steering',
  workSession: 'notebook-outline',
  payment: 'cash',
  farmerAdjustment: 'plus-minus-variant',
  fuelFill: 'gas-station-outline',
  fuelAlertDismissal: 'bell-off-outline',
  maintenanceTask: 'wrench-outline',
  serviceRecord: 'wrench-check-outline',
  expense: 'receipt-text-outline',
  shiftSettlement: 'clipboard-check-outline',
  driverEntry: 'hand-coin-outline',
  contract: 'file-sign',
  loan: 'bank-outline',
  creditSnapshot: 'speedometer',
};

function summarizePayload<Type extends EntityType>(
  entityType: Type,
  payload: object,
  context: SummaryContext,
): PayloadSummary {
  return SUMMARIZERS[entityType](parsePayload(entityType, payload), context);
}

/** Loads the names that `records` refer to at once, and returns a function that describes any of them. */
export function createRecordDescriber(
  ledger: Ledger,
  records: readonly DescribableRecord[],
  localizer: Localizer,
): (record: DescribableRecord) => RecordDescription {
  const { t, format } = localizer;
  const namesById = loadReferenceNames(
    ledger,
    records.map((record) => record.payload),
    t,
  );
  const context: SummaryContext = {
    ...localizer,
    getName: (id) => (id && namesById.get(id)) ?? null,
    formatFlag: (flag) => t(flag ? 'account.yes' : 'account.no'),
    formatAmount: (paise) => (paise === null ? null : format.rupees(paise)),
  };

  return function describeRecord({ entityType, payload }) {
    const { title, values, lines = [] } = summarizePayload(entityType, payload, context);
    const typeName = t(`account.entityTypes.${entityType}`);
    const fields = Object.entries(values).flatMap(([key, value]) =>
      value ? [{ key, label: t(`account.fields.${key as FieldName}`), value }] : [],
    );
    return {
      icon: ICONS[entityType],
      title: title ?? typeName,
      subtitle: values.date ? `${typeName} · ${values.date}` : typeName,
      amount: values.amountPaise ?? null,
      fields: [...fields, ...lines],
    };
  };
}
