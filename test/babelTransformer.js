const { default: createCacheKeyFunction } = require('@jest/create-cache-key-function');
const babelJest = require('babel-jest');

const CONFIG_FILES = [
  __filename,
  require.resolve('../babel.config.js'),
  require.resolve('babel-preset-expo/package.json'),
  require.resolve('nativewind/package.json'),
  require.resolve('react-native-worklets/package.json'),
];

/** babel-jest with a content-only cache key. Its default key reloads the Babel configuration for every module. */
function createTransformer(options) {
  const { process, canInstrument } = babelJest.createTransformer(options);
  return {
    process,
    canInstrument,
    getCacheKey: createCacheKeyFunction(CONFIG_FILES, [JSON.stringify(options)]),
  };
}

module.exports = { createTransformer };
