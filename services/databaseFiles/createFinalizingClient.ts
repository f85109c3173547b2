import type { SQLiteBindParams, SQLiteDatabase, SQLiteExecuteSyncResult, SQLiteStatement } from 'expo-sqlite';

/** The members of a statement's result that Drizzle's expo-sqlite driver reads. */
type BufferedResult = Pick<
  SQLiteExecuteSyncResult<unknown>,
  'changes' | 'lastInsertRowId' | 'getAllSync' | 'getFirstSync'
>;

interface FinalizingStatement {
  executeSync: (params: SQLiteBindParams) => BufferedResult;
  executeForRawResultSync: (params: SQLiteBindParams) => BufferedResult;
}

/**
 * Wraps `connection` for Drizzle, whose driver never calls `finalizeSync` and so leaks a native statement
 * per query. Each execution here prepares a statement, reads all of its rows and finalizes it.
 */
export function createFinalizingClient(connection: SQLiteDatabase): SQLiteDatabase {
  function executeOnce(
    sql: string,
    execute: (statement: SQLiteStatement) => SQLiteExecuteSyncResult<unknown>,
  ): BufferedResult {
    const statement = connection.prepareSync(sql);
    try {
      const result = execute(statement);
      const rows = result.getAllSync();
      return {
        changes: result.changes,
        lastInsertRowId: result.lastInsertRowId,
        getAllSync: () => rows,
        getFirstSync: () => rows[0],
      };
    } finally {
      statement.finalizeSync();
    }
  }

  function prepareSync(sql: string): FinalizingStatement {
    return {
      executeSync: (params) => executeOnce(sql, (statement) => statement.executeSync(params)),
      executeForRawResultSync: (params) =>
        executeOnce(sql, (statement) => statement.executeForRawResultSync(params)),
    };
  }

  // The driver calls no other member of its client.
  return { prepareSync } as unknown as SQLiteDatabase;
}
