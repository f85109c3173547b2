// The native addon is cached per worker, and would keep the SqliteError class of the first test file.
jest.requireActual('better-sqlite3/build/Release/better_sqlite3.node').isInitialized = false;
