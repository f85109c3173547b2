import { cleanCell, parseAmountCell } from '@/documents/farmerTable/parseCells';
import { type FarmerTable, getFirstRow } from '@/documents/farmerTable/readFarmerTable';
import { hasNonAmountWord, isAmountHeading, isNoteHeading } from '@/documents/farmerTable/vocabulary';
import { toAsciiDigits } from '@/domain/digits';
import type { Language } from '@/domain/language';
import { sumPaise } from '@/domain/money';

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
 * Returns rows that are evidence of a spreadsheet export: they have ₹1,000 or more in one cell, and no amount that
 * may be split. A spreadsheet gives every row the same cell count, so a file with uneven rows has none.
 */
function listReferenceRows(table: FarmerTable, amountIndexes: number[], language: Language): string[][] {
  const rows = table.rows.slice(table.firstRowIndex).filter((cells) => cells.some((cell) => cell.trim()));
  if (rows.some((cells) => cells.length !== getFirstRow(table).length)) return [];
  return rows
    .slice(0, SAMPLE_ROW_COUNT)
    .filter((cells) =>
      amountIndexes.some((index) => (parsePaise(cells[index], language) ?? 0) >= MIN_GROUPED_AMOUNT_PAISE),
    )
    .filter((cells) => amountIndexes.every((index) => matchAmountParts(cells, index, language) === null));
}

/** Whether the amount at `billIndex`, less those after it, equals the dues, or else the advance in the next column. */
function isBalancedRow(cells: string[], billIndex: number, dueIndex: number, language: Language): boolean {
  const amounts = cells.map((cell) => parsePaise(cell, language) ?? 0);
  const [billPaise = 0, ...deductions] = amounts.slice(billIndex, dueIndex);
  if (deductions.length === 0) return false;
  const balancePaise = billPaise - sumPaise(deductions);
  return balancePaise >= 0
    ? amounts[dueIndex] === balancePaise
    : amounts[dueIndex] === 0 && amounts[dueIndex + 1] === -balancePaise;
}

function canHoldNumber(table: FarmerTable, columnIndex: number, isExport: boolean): boolean {
  if (Object.values(table.columnIndexes).includes(columnIndex))
    return columnIndex === table.columnIndexes.openingDue;
  const heading = getFirstRow(table)[columnIndex]?.trim() ?? '';
  return isExport || (heading !== '' && !isNoteHeading(heading));
}

export function createSplitAmountFinder(table: FarmerTable, language: Language): SplitAmountFinder {
  const { openingDue: dueIndex, village: villageIndex } = table.columnIndexes;
  if (table.delimiter !== ',' || dueIndex === undefined) return () => null;

  const headings = getFirstRow(table);
  const amountIndexes = headings.flatMap((heading, index) =>
    index === dueIndex || isAmountHeading(heading) ? [index] : [],
  );
  const [billIndex = dueIndex] = amountIndexes;
  // A split amount in an earlier column shifts another number into the dues column.
  const checkedIndexes = amountIndexes.filter((index) => index <= dueIndex);
  const referenceRows = listReferenceRows(table, amountIndexes, language);
  const isExport = referenceRows.length > 0;
  const indexesFollowedByNumber = checkedIndexes.filter((index) =>
    referenceRows.some((cells) => parsePaise(cells[index + 1], language) !== null),
  );

  function areSeparateValues(parts: string, columnIndex: number): boolean {
    const nextIndex = columnIndex + 1;
    const endsWithText = hasNonAmountWord(parts.slice(parts.indexOf('\t')));
    // `50,105 RB` is ₹50 and a village.
    if (endsWithText && nextIndex === villageIndex) return true;
    if (isExport && amountIndexes.includes(nextIndex)) return true;
    if (columnIndex === dueIndex && SINGLE_DIGIT_FIRST_GROUP.test(parts)) return false;
    if (endsWithText) return isExport;
    if (indexesFollowedByNumber.includes(columnIndex)) return true;
    // Lakh grouping never starts with three digits, so `500,125` needs no reference row.
    return !LAKH_GROUPS.test(parts) && canHoldNumber(table, nextIndex, isExport);
  }

  return function findSplitAmount(cells) {
    for (const columnIndex of checkedIndexes) {
      const parts = matchAmountParts(cells, columnIndex, language);
      if (parts === null) continue;
      const isSplit =
        cells.length > headings.length ||
        ZERO_PADDED_GROUP.test(parts) ||
        !(areSeparateValues(parts, columnIndex) || isBalancedRow(cells, billIndex, dueIndex, language));
      if (isSplit) return parts.replaceAll('\t', ',');
    }
    return null;
  };
}
