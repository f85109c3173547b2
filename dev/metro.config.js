const fs = require('node:fs');
const path = require('node:path');
const { createMetroConfig } = require('../createMetroConfig');

// Metro cannot resolve the worker URLs inside sqlite-wasm, so the preview loads it as static files.
const wasmDirectory = path.dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));
for (const fileName of ['sqlite3.js', 'sqlite3.wasm']) {
  fs.cpSync(path.join(wasmDirectory, fileName), path.join(__dirname, 'public', fileName));
}

const config = createMetroConfig(__dirname);
// A development bundle for the browser also contains the phone's adapters, and expo-sqlite imports a .wasm file.
config.resolver.assetExts.push('wasm');

module.exports = config;
