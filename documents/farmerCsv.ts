import { type FarmerCsvError, parseRow, type RowOptions } from '@/documents/farmerTable/parseRow';
import {
  type FarmerTable,
  getFirstDataRowIndex,
  readFarmerTable,
} from '@/documents/farmerTable/readFarmerTable';
import { createSplitAmountFinder } from '@/documents/farmerTable/splitAmounts';
import { mapInBatches, type ProgressListener } from '@/domain/batches';
import { removeDuplicates } from '@/domain/collections';
import { buildIdentityKey, type ImportedFarmer } from '@/domain/importedFarmer';
import type { Language } from '@/domain/language';

/** Parsing a phone number and a date makes a row many times slower to process than a record. */
const ROW_BATCH_SIZE = 50;

/** A file may be imported only if `errors` is empty. */
export interface FarmerCsvResult {
  farmers: ImportedFarmer[];
  errors: FarmerCsvError[];
}

type RowOutcome = ImportedFarmer | FarmerCsvError;

function listColumnErrors({ columnIndexes, ambiguousFields, rows }: FarmerTable): FarmerCsvError[] {
  const missingFields = rows.length > 0 && columnIndexes.name === undefined ? (['name'] as const) : [];
  return removeDuplicates([...missingFields, ...ambiguousFields]).map((field) => ({
    reason: 'columnNotChosen',
    rowNumber: null,
    field,
  }));
}

function listDataRowIndexes(table: FarmerTable): number[] {
  const { rows } = table;
  const firstDataIndex = getFirstDataRowIndex(table);
  // Excel can append a million empty rows, so they are removed before batching.
  return [...rows.keys()].filter((rowIndex) => rowIndex >= firstDataIndex && rows[rowIndex]?.some(Boolean));
}

/** Returns a function that must receive the rows in order: it compares each one with those before it. */
function createRowReader(table: FarmerTable, options: RowOptions): (rowIndex: number) => RowOutcome[] {
  const findSplitAmount = createSplitAmountFinder(table, options.language);
  const rowNumbersByIdentity = new Map<string, number>();
  let totalPaise = 0;
  let subtotalPaise = 0;

  function checkFarmer(farmer: ImportedFarmer, rowNumber: number): RowOutcome {
    totalPaise += farmer.openingDuePaise;
    subtotalPaise += farmer.openingDuePaise;
    const identityKey = buildIdentityKey(farmer);
    const otherRowNumber = rowNumbersByIdentity.get(identityKey);
    if (otherRowNumber !== undefined)
      return { reason: 'duplicate', rowNumber, value: farmer.name, otherRowNumber };
    rowNumbersByIdentity.set(identityKey, rowNumber);
    return farmer;
  }

  function skipTotalRow(): RowOutcome[] {
    subtotalPaise = 0;
    return [];
  }

  return function readRow(rowIndex) {
    const rowNumber = rowIndex + 1;
    const row = parseRow(table, rowIndex, options, findSplitAmount);
    switch (row.kind) {
      case 'skipped':
        return [];
      case 'invalid':
        return row.errors;
      case 'total':
        return skipTotalRow();
      case 'possibleTotal':
        if ([totalPaise, subtotalPaise].includes(row.amountPaise)) return skipTotalRow();
        return [row.farmer ? checkFarmer(row.farmer, rowNumber) : { reason: 'missingName', rowNumber }];
      case 'farmer':
        return [checkFarmer(row.farmer, rowNumber)];
    }
  };
}

function buildResult(outcomes: RowOutcome[]): FarmerCsvResult {
  if (outcomes.length === 0) return { farmers: [], errors: [{ reason: 'noFarmers', rowNumber: null }] };
  return {
    farmers: outcomes.filter((outcome) => 'name' in outcome),
    errors: outcomes.filter((outcome) => 'reason' in outcome),
  };
}

/** Parses a farmer list with the columns that its headings name. `language` decides the decimal separator. */
export function parseFarmerCsv(text: string, language: Language): FarmerCsvResult {
  const table = readFarmerTable(text);
  const columnErrors = listColumnErrors(table);
  if (columnErrors.length > 0) return buildResult(columnErrors);
  return buildResult(listDataRowIndexes(table).flatMap(createRowReader(table, { language })));
}

/** Like `parseFarmerCsv`, for a table whose columns the user can change, and without blocking the event loop. */
export async function parseFarmerTable(
  table: FarmerTable,
  options: RowOptions,
  onProgress?: ProgressListener,
): Promise<FarmerCsvResult> {
  const columnErrors = listColumnErrors(table);
  if (columnErrors.length > 0) return buildResult(columnErrors);
  const readRow = createRowReader(table, options);
  return buildResult(
    await mapInBatches(
      listDataRowIndexes(table),
      (batch) => batch.flatMap(readRow),
      onProgress,
      ROW_BATCH_SIZE,
    ),
  );
}
