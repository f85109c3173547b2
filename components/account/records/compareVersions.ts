import type { RecordDescription } from '@/components/account/records/describeRecord';

interface ComparedField {
  key: string;
  label: string;
  /** `null` where that version leaves the field blank. */
  local: string | null;
  server: string | null;
}

export interface VersionComparison {
  /** The fields that differ, and the unchanged amounts that put them in context. */
  fields: ComparedField[];
  hasDifferentFields: boolean;
}

function findValue({ fields }: RecordDescription, key: string): string | null {
  return fields.find((field) => field.key === key)?.value ?? null;
}

export function compareVersions(local: RecordDescription, server: RecordDescription): VersionComparison {
  const labelsByKey = new Map([...local.fields, ...server.fields].map(({ key, label }) => [key, label]));
  const fields = [...labelsByKey]
    .map(([key, label]) => ({ key, label, local: findValue(local, key), server: findValue(server, key) }))
    .filter((field) => field.local !== field.server || field.key.endsWith('Paise'));
  return { fields, hasDifferentFields: fields.some((field) => field.local !== field.server) };
}
