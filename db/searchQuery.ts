import { and, getTableName, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { farmerNameKeys, type farmerSearchKeys, type sessionSearchKeys } from '@/db/schema';
import { toAsciiDigits } from '@/domain/digits';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { buildSearchKeys } from '@/domain/searchKey';

type SearchTable = typeof farmerSearchKeys | typeof sessionSearchKeys;

const TRIGRAM_LENGTH = 3;
const LAST_CODE_POINT = '\u{10FFFF}';
/** The 0 of `098765 43210`, which a stored E.164 number lacks. */
const TRUNK_PREFIX = /^\s*0(?=\d{5})/;

/** Returns one key per spelling of `query`, or none if it is blank. FTS5 would end a string at a NUL. */
export function parseSearchQuery(query: string | undefined): string[] {
  const text = (query ?? '').slice(0, MAX_NAME_LENGTH).replaceAll('\0', ' ');
  return buildSearchKeys(toAsciiDigits(text).replace(TRUNK_PREFIX, '')).filter((key) => key !== '');
}

function containsWord(table: SearchTable, word: string): SQL {
  return sql`instr(${table.keys}, ${word}) > 0`;
}

/** The trigram index serves words of three or more characters; `instr` tests shorter ones. */
function selectKeyMatches(table: SearchTable, queryKey: string): SQL {
  const words = queryKey.split(' ');
  const indexedWords = words.filter((word) => [...word].length >= TRIGRAM_LENGTH);
  const conditions = words
    .filter((word) => !indexedWords.includes(word))
    .map((word) => containsWord(table, word));
  if (indexedWords.length === 0) {
    return sql`select record_id, row_id from ${table} where ${and(...conditions)}`;
  }

  const ftsTable = sql.identifier(`${getTableName(table)}_fts`);
  const phrases = indexedWords.map((word) => `"${word.replaceAll('"', '""')}"`).join(' ');
  return sql`select record_id, ${ftsTable}.rowid as row_id
    from ${ftsTable} cross join ${table} on ${table.rowId} = ${ftsTable}.rowid
    where ${and(sql`${ftsTable} match ${phrases}`, ...conditions)}`;
}

/** Selects `record_id` of the rows that contain every word of one of `queryKeys`, most recently indexed first. */
export function selectMatchingIds(table: SearchTable, queryKeys: readonly string[], limit = -1): SQL {
  const matches = queryKeys.map((queryKey) => selectKeyMatches(table, queryKey));
  return sql`select record_id from (${sql.join(matches, sql` union `)} order by row_id desc limit ${limit})`;
}

/** Counts the rows of a `selectMatchingIds` or `selectNamePrefixIds` query. */
export function countMatches(database: Database, matchingIds: SQL): number {
  return database.get<{ row_count: number }>(sql`select count(*) as row_count from (${matchingIds})`)
    .row_count;
}

/** Tests the keys of one record against `queryKeys`, without the FTS5 index. */
export function matchesRecord(table: SearchTable, recordId: SQLWrapper, queryKeys: readonly string[]): SQL {
  const conditions = queryKeys.map((key) => and(...key.split(' ').map((word) => containsWord(table, word))));
  return sql`exists (select 1 from ${table} where ${table.recordId} = ${recordId} and ${or(...conditions)})`;
}

function hasKeyPrefix(queryKey: string): SQL {
  return sql`key between ${queryKey} and ${queryKey + LAST_CODE_POINT}`;
}

/** Selects `record_id` of the farmers whose name starts with one of `queryKeys`, in key order. Ids can repeat. */
export function selectNamePrefixIds(queryKeys: readonly string[], limit = -1): SQL {
  const matches = queryKeys.map(
    (key) => sql`select record_id, key from ${farmerNameKeys} where ${hasKeyPrefix(key)}`,
  );
  return sql`select record_id from (${sql.join(matches, sql` union all `)} order by key limit ${limit})`;
}

/** Tests whether the name of one farmer starts with one of `queryKeys`. */
export function hasNamePrefix(farmerId: SQLWrapper, queryKeys: readonly string[]): SQL {
  return sql`exists (select 1 from ${farmerNameKeys} where record_id = ${farmerId} and ${or(...queryKeys.map(hasKeyPrefix))})`;
}
