const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

const THEME_ITEMS = [
  // Colours the date and time dialogs and the text selection handles.
  { name: 'colorAccent', value: '@color/colorPrimary' },
  // Some manufacturers' dark mode inverts a light app, which loses the contrast of the sunlight theme.
  { name: 'android:forceDarkAllowed', value: 'false', targetApi: '29' },
];

function addThemeItems(config) {
  for (const item of THEME_ITEMS) {
    config.modResults = assignStylesValue(config.modResults, {
      ...item,
      add: true,
      parent: getAppThemeGroup(),
    });
  }
  return config;
}

module.exports = function withAndroidTheme(config) {
  return withAndroidStyles(config, addThemeItems);
};
