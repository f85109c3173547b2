/** Screens are reached through getters, so a test evaluates only the screens that it opens, as Metro does. */
const isScreenModule = (importPath) => importPath.endsWith('Screen');

module.exports = function createBabelConfig(api) {
  api.cache(true);
  return {
    presets: [
      ['babel-preset-expo', { jsxImportSource: 'nativewind', lazyImports: isScreenModule }],
      'nativewind/babel',
    ],
  };
};
