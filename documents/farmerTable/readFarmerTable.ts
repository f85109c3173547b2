import Papa from 'papaparse';

import { type ColumnMapping, countHeadings, matchColumns } from '@/documents/farmerTable/matchColumns';

const DELIMITERS = [',', ';', '\t', '|'];
/** The header is searched for in this many rows and columns. */
const HEADER_SEARCH_ROW_COUNT = 30;
export const MAX_COLUMN_COUNT = 100;

export interface FarmerTable extends ColumnMapping {
  /** Every row of the file, so that a row's index plus one is its number in a spreadsheet. */
  rows: string[][];
  delimiter: string;
  /** The first row after any title rows. */
  firstRowIndex: number;
  /** Whether the row at `firstRowIndex` holds headings. */
  hasHeader: boolean;
  invalidQuoteRowIndexes: ReadonlySet<number | undefined>;
}

interface HeaderCandidate {
  delimiter: string;
  rowIndex: number;
  headingCount: number;
}

/** Returns the header, or the first data row of a table without one. */
export function getFirstRow({ rows, firstRowIndex }: FarmerTable): string[] {
  return rows[firstRowIndex] ?? [];
}

export function getFirstDataRowIndex({ firstRowIndex, hasHeader }: FarmerTable): number {
  return hasHeader ? firstRowIndex + 1 : firstRowIndex;
}

/** Title rows and grouped amounts mislead Papa's delimiter detection, so the header decides the delimiter. */
function findHeader(text: string): HeaderCandidate | undefined {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
      fastMode: false,
    }).data.map((cells, rowIndex) => ({
      delimiter,
      rowIndex,
      headingCount: countHeadings(cells.slice(0, MAX_COLUMN_COUNT)),
    })),
  );
  return candidates
    .filter((candidate) => candidate.headingCount > 0)
    .sort((left, right) => right.headingCount - left.headingCount || left.rowIndex - right.rowIndex)[0];
}

/** Splits CSV text into cells, and finds its header and columns. */
export function readFarmerTable(csvText: string): FarmerTable {
  const text = csvText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  const {
    data: rows,
    errors,
    meta,
  } = Papa.parse<string[]>(text.trimEnd(), {
    delimiter: header?.delimiter,
    delimitersToGuess: DELIMITERS,
    newline: '\n',
  });
  const firstRowIndex =
    header?.rowIndex ??
    Math.max(
      0,
      rows.findIndex((cells) => cells.join('').trim() !== ''),
    );
  return {
    ...matchColumns(header ? (rows[firstRowIndex] ?? []).slice(0, MAX_COLUMN_COUNT) : []),
    rows,
    delimiter: meta.delimiter,
    firstRowIndex,
    hasHeader: header !== undefined,
    invalidQuoteRowIndexes: new Set(
      errors.filter((error) => error.type === 'Quotes').map((error) => error.row),
    ),
  };
}
