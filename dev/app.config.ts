import path from 'node:path';

import { getConfig, type ExpoConfig } from 'expo/config';

const { exp: appConfig } = getConfig(path.resolve(__dirname, '..'), { skipPlugins: true });

/** The app's own config, plus the browser preview. Native builds use the root config and its plugins. */
const config: ExpoConfig = {
  ...appConfig,
  platforms: ['android', 'ios', 'web'],
  icon: '../assets/brand/icon.png',
  locales: {},
  plugins: [],
};

export default config;
