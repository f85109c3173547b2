import type { RecordDescription } from '@/components/account/records/describeRecord';

export interface ComparedField {
  key: string;
  label: string;
  /** `null` where this version leaves the field blank. */
  value: string | null;
  isDifferent: boolean;
}

function findValue({ fields }: RecordDescription, key: string): string | null {
  return fields.find((field) => field.key === key)?.value ?? null;
}

/** Returns the value in `version` of each field that differs among `allVersions`, and of each unchanged amount. */
export function compareVersions(
  version: RecordDescription,
  allVersions: readonly RecordDescription[],
): ComparedField[] {
  const allFields = allVersions.flatMap(({ fields }) => fields);
  const labelsByKey = new Map(allFields.map(({ key, label }) => [key, label]));
  return [...labelsByKey]
    .map(([key, label]) => {
      const value = findValue(version, key);
      return { key, label, value, isDifferent: allVersions.some((other) => findValue(other, key) !== value) };
    })
    .filter((field) => field.isDifferent || field.key.endsWith('Paise'));
}
