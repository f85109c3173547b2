import type { DatabaseConnection } from '@/db/database';

/** The SQLite files in the app's database directory. */
export interface DatabaseFiles {
  /** Opens `fileName`, creating it if it is missing. The caller runs the migrations. */
  open: (fileName: string) => Promise<DatabaseConnection>;
  /** Returns the name of every `.db` file, without journal files. */
  list: () => Promise<string[]>;
  /** Deletes `fileName`, which must be closed. A missing file is not an error. */
  delete: (fileName: string) => Promise<void>;
}
