import type { Database as WasmDatabase, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import debounce from 'lodash.debounce';

import type { DatabaseConnection } from '@/db/database';
import { createElement } from '@/dev/preview/dom';
import { previewState } from '@/dev/preview/state';
import { createWasmClient } from '@/dev/preview/wasmClient';
import type { DatabaseFiles } from '@/services/databaseFiles/DatabaseFiles';

declare const sqlite3InitModule: () => Promise<Sqlite3Static>;

interface WasmDatabaseFiles extends DatabaseFiles {
  /** Resolves when every commit so far would survive a reload. */
  waitUntilPersisted: () => Promise<unknown>;
}

async function loadSqlite(): Promise<Sqlite3Static> {
  await new Promise((onload, onerror) =>
    document.head.append(createElement('script', { src: '/sqlite3.js', onload, onerror })),
  );
  return sqlite3InitModule();
}

function openConnection({ oo1, capi, wasm }: Sqlite3Static, image?: ArrayBuffer): WasmDatabase {
  const connection = new oo1.DB(':memory:');
  if (image) {
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    const pointer = wasm.allocFromTypedArray(image);
    connection.checkRc(
      capi.sqlite3_deserialize(connection, 'main', pointer, image.byteLength, image.byteLength, flags),
    );
  }
  return connection;
}

/** Runs SQLite in memory, and copies a database's image to Cache Storage after each burst of writes. */
export async function createWasmDatabaseFiles(): Promise<WasmDatabaseFiles> {
  const [sqlite3, images] = await Promise.all([loadSqlite(), caches.open('databases')]);
  let persisted: Promise<unknown> = Promise.resolve();

  async function openDatabase(fileName: string): Promise<DatabaseConnection> {
    if (previewState.hasOpenFault) throw new Error(`SQLITE_CANTOPEN: unable to open ${fileName}`);
    await persisted;
    const storedImage = await images.match(`/${fileName}`);
    const connection = openConnection(sqlite3, await storedImage?.arrayBuffer());

    let persistedChangeCount = 0;
    const persistImage = debounce(() => {
      if (connection.changes(true) === persistedChangeCount) return;
      persistedChangeCount = connection.changes(true);
      const image = new Uint8Array(sqlite3.capi.sqlite3_js_db_export(connection));
      persisted = persisted.then(() => images.put(`/${fileName}`, new Response(image)));
    });

    return {
      database: drizzle(createWasmClient(connection, persistImage)),
      close: () => {
        persistImage.flush();
        connection.close();
      },
    };
  }

  return {
    open: openDatabase,
    list: async () => {
      await persisted;
      return (await images.keys()).map((request) => new URL(request.url).pathname.slice(1));
    },
    delete: async (fileName) => {
      await persisted;
      await images.delete(`/${fileName}`);
    },
    waitUntilPersisted: () => persisted,
  };
}
