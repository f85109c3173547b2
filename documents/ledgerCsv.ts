import Papa from 'papaparse';

import type { Ledger } from '@/db/ledger';
import type { Cursor } from '@/db/page';
import { buildSheets, type SheetKind, type SheetRow } from '@/documents/ledgerSheets';
import { ALL_TIME } from '@/domain/aging';
import { BATCH_SIZE, type ProgressListener } from '@/domain/batches';
import type { DateRange } from '@/domain/dates';
import type { Language } from '@/domain/language';
import { yieldToEventLoop } from '@/domain/yieldToEventLoop';
import type { Localizer } from '@/i18n/localizer';

/** Without it, Excel reads a CSV file in the system code page. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
/** Papa's default pattern misses a cell that has a line break. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

export interface CsvExportRequest {
  kind: SheetKind;
  /** `null` for all time. Balances ignore it. */
  range: DateRange | null;
}

function serializeRows(rows: SheetRow[], language: Language): string {
  // Where the comma is the decimal separator, Excel expects semicolons.
  const delimiter = language === 'es' ? ';' : ',';
  return Papa.unparse(rows, { delimiter, newline: LINE_END, escapeFormulae: FORMULA_PREFIX }) + LINE_END;
}

/** Returns the CSV text of one sheet in chunks, or `null` if it has no rows. */
export async function exportLedgerCsv(
  ledger: Ledger,
  { kind, range }: CsvExportRequest,
  localizer: Localizer,
  onProgress?: ProgressListener,
): Promise<string[] | null> {
  const { headings, loadRows } = buildSheets(localizer)[kind];
  const chunks = [BYTE_ORDER_MARK, serializeRows([headings], localizer.language)];
  let rowCount = 0;
  let cursor: Cursor | null = null;
  do {
    await yieldToEventLoop();
    const { items, nextCursor } = loadRows(ledger, { range: range ?? ALL_TIME, cursor, limit: BATCH_SIZE });
    chunks.push(serializeRows(items, localizer.language));
    rowCount += items.length;
    cursor = nextCursor;
    onProgress?.({ completedCount: rowCount, totalCount: null });
  } while (cursor !== null);
  return rowCount === 0 ? null : chunks;
}
