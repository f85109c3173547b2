import { cleanCell, parseAmountCell } from '@/documents/farmerTable/parseCells';
import type { FarmerTable } from '@/documents/farmerTable/readFarmerTable';
import { isAmountHeading, isNoteHeading } from '@/documents/farmerTable/vocabulary';
import { toAsciiDigits } from '@/domain/digits';
import type { Language } from '@/domain/language';

/** Returns the text of an unquoted amount that commas may have split across `cells`, or `null`. */
export type SplitAmountFinder = (cells: string[]) => string | null;

// These patterns match cells joined by tabs, so that a comma inside a quoted cell is not a cell boundary.
/** `1,250`, `₹1,25,000.50` and `1,250 baki`. */
const LAKH_GROUPS = /^[^\d\t]*[1-9]\d?(\t\d\d)*\t\d{3}(\.\d+)?[^\d\t]*(?=\t|$)/;
/** `125,500`. */
const WESTERN_GROUPS = /^[^\d\t]*[1-9]\d\d\t\d{3}(\.\d+)?( ?(\/-|₹|rs\.?))?(?=\t|$)/i;
/** `850,50` and `1.250,50`. */
const SPANISH_DECIMAL = /^[^\d\t]*[1-9][\d.]*\t\d\d?(?=\t|$)/;
const ZERO_PADDED_GROUP = /\t0\d/;
const SINGLE_DIGIT_FIRST_GROUP = /^\D*\d\t/;

const MIN_GROUPED_AMOUNT_PAISE = 100_000;
const SAMPLE_ROW_COUNT = 200;

function getHeadings({ rows, firstRowIndex }: FarmerTable): string[] {
  return rows[firstRowIndex] ?? [];
}

function parsePaise(cell: string | undefined, language: Language): number | null {
  const result = parseAmountCell(cleanCell(cell ?? ''), language);
  return 'value' in result ? result.value : null;
}

/** Returns the tab-joined cells from `columnIndex` that together form one amount, or `null`. */
function matchAmountParts(cells: string[], columnIndex: number, language: Language): string | null {
  const text = toAsciiDigits(cells.slice(columnIndex).join('\t'));
  const decimalMatch = language === 'es' ? SPANISH_DECIMAL.exec(text) : null;
  return (LAKH_GROUPS.exec(text) ?? WESTERN_GROUPS.exec(text) ?? decimalMatch)?.[0] ?? null;
}

/**
 * Returns rows that are evidence of a spreadsheet export: their dues of ₹1,000 or more are in one cell.
 * A spreadsheet gives every row the same cell count, so a file with uneven rows has none.
 */
function listReferenceRows(table: FarmerTable, dueColumnIndex: number, language: Language): string[][] {
  const rows = table.rows.slice(table.firstRowIndex).filter((cells) => cells.some((cell) => cell.trim()));
  if (rows.some((cells) => cells.length !== getHeadings(table).length)) return [];
  return rows
    .slice(0, SAMPLE_ROW_COUNT)
    .filter((cells) => (parsePaise(cells[dueColumnIndex], language) ?? 0) >= MIN_GROUPED_AMOUNT_PAISE)
    .filter((cells) => matchAmountParts(cells, dueColumnIndex, language) === null);
}

function canHoldNumber(table: FarmerTable, columnIndex: number): boolean {
  if (Object.values(table.columnIndexes).includes(columnIndex))
    return columnIndex === table.columnIndexes.openingDue;
  const heading = getHeadings(table)[columnIndex]?.trim() ?? '';
  return heading !== '' && !isNoteHeading(heading);
}

export function createSplitAmountFinder(table: FarmerTable, language: Language): SplitAmountFinder {
  const { openingDue: dueColumnIndex } = table.columnIndexes;
  if (table.delimiter !== ',' || dueColumnIndex === undefined) return () => null;

  const headings = getHeadings(table);
  const referenceRows = listReferenceRows(table, dueColumnIndex, language);
  // A split amount in an earlier column shifts another number into the dues column.
  const earlierAmountIndexes = headings
    .slice(0, dueColumnIndex)
    .flatMap((heading, columnIndex) => (isAmountHeading(heading) ? [columnIndex] : []));
  const amountIndexes = [...earlierAmountIndexes, dueColumnIndex];
  const indexesFollowedByNumber = amountIndexes.filter((columnIndex) =>
    referenceRows.some((cells) => parsePaise(cells[columnIndex + 1], language) !== null),
  );

  function areSeparateNumbers(parts: string, columnIndex: number): boolean {
    if (ZERO_PADDED_GROUP.test(parts)) return false;
    if (columnIndex === dueColumnIndex && SINGLE_DIGIT_FIRST_GROUP.test(parts)) return false;
    if (indexesFollowedByNumber.includes(columnIndex)) return true;
    // Lakh grouping never starts with three digits, so `500,125` needs no reference row.
    return !LAKH_GROUPS.test(parts) && canHoldNumber(table, columnIndex + 1);
  }

  return function findSplitAmount(cells) {
    for (const columnIndex of amountIndexes) {
      const parts = matchAmountParts(cells, columnIndex, language);
      if (parts !== null && (cells.length > headings.length || !areSeparateNumbers(parts, columnIndex)))
        return parts.replaceAll('\t', ',');
    }
    return null;
  };
}
