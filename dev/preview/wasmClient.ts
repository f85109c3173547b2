import type { Database as WasmDatabase, PreparedStatement, SqlValue } from '@sqlite.org/sqlite-wasm';
import type { SQLiteDatabase } from 'expo-sqlite';

import { previewState } from '@/dev/preview/state';

function throwInjectedFault(sql: string): void {
  if (previewState.isDiskFull && /^\s*(insert|update|delete)/i.test(sql)) {
    throw new Error('SQLITE_FULL: database or disk is full');
  }
  if (previewState.hasReadFault && /^\s*(select|with)/i.test(sql)) {
    throw new Error('SQLITE_IOERR: disk I/O error');
  }
}

/** Adapts `connection` to the part of expo-sqlite that Drizzle's driver calls. */
export function createWasmClient(connection: WasmDatabase, onExecuted: () => void): SQLiteDatabase {
  function executeStatement<Row>(
    sql: string,
    params: SqlValue[],
    readRow: (statement: PreparedStatement) => Row,
  ): object {
    throwInjectedFault(sql);
    const rows: Row[] = [];
    const statement = connection.prepare(sql);
    try {
      if (params.length > 0) statement.bind(params);
      while (statement.step()) rows.push(readRow(statement));
    } finally {
      statement.finalize();
    }
    onExecuted();
    return { changes: connection.changes(), getAllSync: () => rows, getFirstSync: () => rows[0] };
  }

  function prepareSync(sql: string): object {
    return {
      executeSync: (params: SqlValue[]) => executeStatement(sql, params, (statement) => statement.get({})),
      executeForRawResultSync: (params: SqlValue[]) =>
        executeStatement(sql, params, (statement) => statement.get([])),
    };
  }

  return { prepareSync } as SQLiteDatabase;
}
