import {
  type CellErrorReason,
  type CellResult,
  cleanCell,
  parseAmountCell,
  parseDateCell,
  parsePhoneCell,
  parseTextCell,
} from '@/documents/farmerTable/parseCells';
import { type FarmerTable, getFirstRow } from '@/documents/farmerTable/readFarmerTable';
import type { SplitAmountFinder } from '@/documents/farmerTable/splitAmounts';
import { containsTotalWord, type FarmerField, isTotalLabel } from '@/documents/farmerTable/vocabulary';
import type { BusinessDate } from '@/domain/dates';
import type { ImportedFarmer } from '@/domain/importedFarmer';
import type { Language } from '@/domain/language';

export interface FarmerCsvError {
  reason:
    | CellErrorReason
    | 'noFarmers'
    | 'columnNotChosen'
    | 'missingName'
    | 'duplicate'
    | 'extraCells'
    | 'splitAmount'
    | 'invalidQuote';
  /** One-based, as a spreadsheet shows it. `null` for an error of the whole file. */
  rowNumber: number | null;
  field?: FarmerField;
  value?: string;
  /** The earlier row of a `duplicate`. */
  otherRowNumber?: number;
}

export interface RowOptions {
  /** Decides the decimal separator. */
  language: Language;
  maximumDate?: BusinessDate;
}

export type ParsedRow =
  | { kind: 'skipped' }
  | { kind: 'invalid'; errors: FarmerCsvError[] }
  | { kind: 'total' }
  // A total if `amountPaise` is the sum of the rows above it, and otherwise `farmer`, which is `null` without a name.
  | { kind: 'possibleTotal'; amountPaise: number; farmer: ImportedFarmer | null }
  | { kind: 'farmer'; farmer: ImportedFarmer };

function getCell({ columnIndexes }: FarmerTable, cells: string[], field: FarmerField): string {
  const columnIndex = columnIndexes[field];
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}

/** Matches an empty row, and a header that a printed list repeats on each page. */
function isLayoutRow(table: FarmerTable, cells: string[]): boolean {
  const name = getCell(table, cells, 'name');
  if (name === '') return cells.every((cell) => cell === '');
  const nameHeading = cleanCell(getCell(table, getFirstRow(table), 'name'));
  return table.hasHeader && name === nameHeading;
}

function isTotalRow(table: FarmerTable, cells: string[]): boolean {
  const name = getCell(table, cells, 'name');
  return name === '' ? cells.some(isTotalLabel) : isTotalLabel(name);
}

function parseFields(table: FarmerTable, cells: string[], rowNumber: number, options: RowOptions): ParsedRow {
  const errors: FarmerCsvError[] = [];
  function parseField<Value>(
    field: FarmerField,
    parseCell: (text: string) => CellResult<Value>,
  ): Value | null {
    const text = getCell(table, cells, field);
    if (text === '') return null;
    const result = parseCell(text);
    if ('value' in result) return result.value;
    errors.push({ reason: result.reason, rowNumber, field, value: text });
    return null;
  }

  const name = parseField('name', parseTextCell);
  const fatherName = parseField('fatherName', parseTextCell);
  const village = parseField('village', parseTextCell);
  const phone = parseField('phone', parsePhoneCell);
  const openingDuePaise = parseField('openingDue', (text) => parseAmountCell(text, options.language)) ?? 0;
  const dueDate = parseField('dueDate', (text) => parseDateCell(text, options.maximumDate));

  if (errors.length > 0) return { kind: 'invalid', errors };
  const optionalFields = { ...(fatherName && { fatherName }), ...(dueDate && { dueDate }) };
  const farmer = name === null ? null : { name, village, phone, openingDuePaise, ...optionalFields };
  const texts = [name, fatherName, village, phone, dueDate].filter((text) => text !== null);
  if (openingDuePaise > 0 && texts.length <= 1 && texts.every(containsTotalWord))
    return { kind: 'possibleTotal', amountPaise: openingDuePaise, farmer };
  if (farmer) return { kind: 'farmer', farmer };
  // Without any text, the row holds only something that is not imported, such as a serial number.
  if (texts.length === 0) return { kind: 'skipped' };
  return { kind: 'invalid', errors: [{ reason: 'missingName', rowNumber }] };
}

export function parseRow(
  table: FarmerTable,
  rowIndex: number,
  options: RowOptions,
  findSplitAmount: SplitAmountFinder,
): ParsedRow {
  const rowNumber = rowIndex + 1;
  if (table.invalidQuoteRowIndexes.has(rowIndex))
    return { kind: 'invalid', errors: [{ reason: 'invalidQuote', rowNumber }] };

  const cells = (table.rows[rowIndex] ?? []).map(cleanCell);
  if (isLayoutRow(table, cells)) return { kind: 'skipped' };
  if (isTotalRow(table, cells)) return { kind: 'total' };

  const extraText = cells.slice(getFirstRow(table).length).filter(Boolean).join(',');
  if (extraText !== '')
    return { kind: 'invalid', errors: [{ reason: 'extraCells', rowNumber, value: extraText }] };
  const splitAmount = findSplitAmount(cells);
  if (splitAmount !== null)
    return { kind: 'invalid', errors: [{ reason: 'splitAmount', rowNumber, value: splitAmount }] };
  return parseFields(table, cells, rowNumber, options);
}
