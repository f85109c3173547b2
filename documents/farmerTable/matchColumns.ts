import {
  FARMER_FIELDS,
  type FarmerField,
  HEADING_KEYWORDS,
  splitWords,
  UNRELATED_WORDS,
} from '@/documents/farmerTable/vocabulary';

export interface ColumnMapping {
  /** The zero-based column of each field that the file has. */
  columnIndexes: Partial<Record<FarmerField, number>>;
  /** Fields that several headings match equally well. The user has to choose their columns. */
  ambiguousFields: FarmerField[];
}

interface HeadingMatch {
  field: FarmerField;
  columnIndex: number;
  /** The index of the matched keyword; lower is stronger. */
  rank: number;
  isExact: boolean;
}

/** The column "Balance as on date" holds amounts. */
const AS_OF_DATE = /\b(as o[nf]|till|(up ?)?to) date\b/i;

function matchHeading(heading: string, columnIndex: number): HeadingMatch[] {
  const words = splitWords(heading.replace(AS_OF_DATE, '') || heading);
  if (words.some((word) => UNRELATED_WORDS.includes(word))) return [];
  for (const [field, keywords] of HEADING_KEYWORDS) {
    const rank = keywords.findIndex((keyword) => words.includes(keyword));
    if (rank >= 0)
      return [{ field, columnIndex, rank, isExact: words.every((word) => keywords.includes(word)) }];
  }
  return [];
}

/** Counts the fields that `cells` name. One inexact match is a title or a name, such as "Kisan Patil", and counts 0. */
export function countHeadings(cells: readonly string[]): number {
  const matches = cells.flatMap(matchHeading);
  const fieldCount = new Set(matches.map((match) => match.field)).size;
  return fieldCount > 1 || matches.some((match) => match.isExact) ? fieldCount : 0;
}

export function matchColumns(headings: readonly string[]): ColumnMapping {
  const matches = headings.flatMap(matchHeading).sort((left, right) => left.rank - right.rank);
  const mapping: ColumnMapping = { columnIndexes: {}, ambiguousFields: [] };
  for (const field of FARMER_FIELDS) {
    const [best, secondBest] = matches.filter((match) => match.field === field);
    if (!best) continue;
    if (best.rank === secondBest?.rank) mapping.ambiguousFields.push(field);
    else mapping.columnIndexes[field] = best.columnIndex;
  }
  return mapping;
}

/** Assigns `columnIndex` to `field` and removes it from any other field. `null` leaves `field` without a column. */
export function assignColumn(
  mapping: ColumnMapping,
  field: FarmerField,
  columnIndex: number | null,
): ColumnMapping {
  const otherEntries = Object.entries(mapping.columnIndexes).filter(([, index]) => index !== columnIndex);
  return {
    columnIndexes: { ...Object.fromEntries(otherEntries), [field]: columnIndex ?? undefined },
    ambiguousFields: mapping.ambiguousFields.filter((ambiguousField) => ambiguousField !== field),
  };
}
