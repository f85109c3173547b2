import type { Database as WasmDatabase, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import debounce from 'lodash.debounce';

import type { Database, DatabaseConnection } from '@/db/database';
import { createElement } from '@/dev/preview/dom';
import { previewState } from '@/dev/preview/state';
import { createWasmClient } from '@/dev/preview/wasmClient';
import type { DatabaseFiles } from '@/services/databaseFiles/DatabaseFiles';

declare const sqlite3InitModule: () => Promise<Sqlite3Static>;

interface DatabaseSeed {
  /** A new database that was seeded under this key is kept as a template for the next launch. */
  templateKey: string;
  /** Must do nothing when `database` already holds its records. */
  writeRecords: (database: Database) => void;
}

interface WasmDatabaseFiles extends DatabaseFiles {
  /** Applies `seed` to the next database that is opened, before its caller reads it. */
  seedNextDatabase: (seed: DatabaseSeed) => void;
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

function exportImage({ capi }: Sqlite3Static, connection: WasmDatabase): Response {
  return new Response(new Uint8Array(capi.sqlite3_js_db_export(connection)));
}

/** Runs SQLite in memory, and copies a database's image to Cache Storage after each burst of writes. */
export async function createWasmDatabaseFiles(): Promise<WasmDatabaseFiles> {
  const [sqlite3, images, templates] = await Promise.all([
    loadSqlite(),
    caches.open('databases'),
    caches.open('templates'),
  ]);
  let nextSeed: DatabaseSeed | undefined;
  let pendingWrites: Promise<unknown> = Promise.resolve();

  async function openDatabase(fileName: string): Promise<DatabaseConnection> {
    if (previewState.hasOpenFault) throw new Error(`SQLITE_CANTOPEN: unable to open ${fileName}`);
    await pendingWrites;
    const storedImage = await images.match(`/${fileName}`);
    const seed = nextSeed;
    nextSeed = undefined;
    const initialImage = storedImage ?? (seed && (await templates.match(`/${seed.templateKey}`)));
    const connection = openConnection(sqlite3, await initialImage?.arrayBuffer());

    let persistedChangeCount = storedImage ? 0 : null;
    const persistImage = debounce(() => {
      if (connection.changes(true) === persistedChangeCount) return;
      persistedChangeCount = connection.changes(true);
      const image = exportImage(sqlite3, connection);
      pendingWrites = pendingWrites.then(() => images.put(`/${fileName}`, image));
    });

    const database = drizzle(createWasmClient(connection, persistImage));
    seed?.writeRecords(database);
    if (seed && !initialImage) await templates.put(`/${seed.templateKey}`, exportImage(sqlite3, connection));

    return {
      database,
      close: () => {
        persistImage.flush();
        connection.close();
      },
    };
  }

  return {
    open: openDatabase,
    list: async () => {
      await pendingWrites;
      return (await images.keys()).map((request) => new URL(request.url).pathname.slice(1));
    },
    delete: async (fileName) => {
      await pendingWrites;
      await images.delete(`/${fileName}`);
    },
    seedNextDatabase: (seed) => {
      nextSeed = seed;
    },
    waitUntilPersisted: () => pendingWrites,
  };
}
