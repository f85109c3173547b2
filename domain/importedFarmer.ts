import type { BusinessDate } from './dates';
import { deriveId } from './ids';

export interface ImportedIdentity {
  name: string;
  village: string | null;
  /** E.164. */
  phone: string | null;
  fatherName?: string | null;
}

/** One row of a farmer list. `fatherName` and `dueDate` are present only if the row has them. */
export interface ImportedFarmer extends ImportedIdentity {
  openingDuePaise: number;
  dueDate?: BusinessDate;
}

/** Ids derive from this form, so changing it would duplicate farmers on the next import. */
function normalizeText(text: string | null | undefined): string {
  return (text ?? '').normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Is equal for farmers with the same name and village. */
export function buildNamesakeKey({ name, village }: ImportedIdentity): string {
  return [name, village].map(normalizeText).join('\n');
}

export function buildIdentityKey({ name, village, fatherName, phone }: ImportedIdentity): string {
  return [name, village, fatherName, phone].map(normalizeText).join('\n');
}

/** Namesakes are two people only if a detail that both have differs. */
export function areDistinctNamesakes(first: ImportedIdentity, second: ImportedIdentity): boolean {
  return (['fatherName', 'phone'] as const).some(
    (field) => first[field] && second[field] && normalizeText(first[field]) !== normalizeText(second[field]),
  );
}

export function deriveImportedFarmerId(identity: ImportedIdentity): string {
  return deriveId('importedFarmer', buildIdentityKey(identity));
}

export function deriveImportedDueId(farmerId: string): string {
  return deriveId('importedOpeningDue', farmerId);
}
