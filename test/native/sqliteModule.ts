import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import BetterSqlite3 from 'better-sqlite3';
import { Platform } from 'react-native';

/** Statements that were prepared and not yet finalized. */
export const openStatements = new Set<NativeStatement>();

/** SQLiteModule.kt binds a whole number as an integer, and SQLiteModule.swift binds every number as a double. */
function toBoundValue(value: unknown) {
  return Platform.OS === 'android' && Number.isInteger(value) ? BigInt(value as number) : value;
}

/** A native error has SQLite's message and no result code. */
function callSqlite<Result>(callback: () => Result): Result {
  try {
    return callback();
  } catch (error) {
    throw new Error(`Call to function has been rejected.\n→ Caused by: ${(error as Error).message}`);
  }
}

class NativeStatement {
  statement!: BetterSqlite3.Statement;
  private remainingRows: unknown[] = [];
  private stepError: unknown = null;

  runSync(_database: NativeDatabase, paramsByIndex: Record<number, unknown>) {
    const params = Object.values(paramsByIndex).map(toBoundValue);
    try {
      if (!this.statement.reader)
        return { ...callSqlite(() => this.statement.run(params)), firstRowValues: [] };
      const [firstRowValues = [], ...remainingRows] = callSqlite(() => this.statement.raw().all(params));
      this.remainingRows = remainingRows;
      return { changes: 0, lastInsertRowId: 0, firstRowValues };
    } catch (error) {
      this.stepError = error;
      throw error;
    }
  }

  getAllSync() {
    return this.remainingRows.splice(0);
  }

  getColumnNamesSync() {
    return this.statement.reader ? this.statement.columns().map((column) => column.name) : [];
  }

  /** `sqlite3_finalize` frees the statement, and returns the error of its last step. */
  finalizeSync() {
    openStatements.delete(this);
    if (this.stepError) throw this.stepError;
  }
}

class NativeDatabase {
  private connection!: BetterSqlite3.Database;

  constructor(
    private readonly filePath: string,
    private readonly options: { finalizeUnusedStatementsBeforeClosing?: boolean },
  ) {}

  async initAsync() {
    this.connection = new BetterSqlite3(this.filePath);
    // better-sqlite3 is compiled with another default than expo-sqlite.
    this.connection.pragma('foreign_keys = off');
  }

  prepareSync(nativeStatement: NativeStatement, sql: string) {
    nativeStatement.statement = callSqlite(() => this.connection.prepare(sql));
    openStatements.add(nativeStatement);
  }

  closeSync() {
    if (this.options.finalizeUnusedStatementsBeforeClosing !== false) {
      throw new Error("finalizeUnusedStatementsBeforeClosing frees FTS5's statements twice");
    }
    this.connection.close();
  }
}

/** expo-sqlite's native module on better-sqlite3, with its files in `directory`. */
export function createSqliteModule(directory: string) {
  return {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: directory,
    ensureDatabasePathExistsAsync: (filePath: string) => mkdir(path.dirname(filePath), { recursive: true }),
  };
}
