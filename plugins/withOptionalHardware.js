const { withAndroidManifest } = require('expo/config-plugins');

const OPTIONAL_FEATURES = ['camera', 'camera.autofocus', 'microphone'];

function declareOptionalFeatures(config) {
  config.modResults.manifest['uses-feature'] = OPTIONAL_FEATURES.map((feature) => ({
    $: { 'android:name': `android.hardware.${feature}`, 'android:required': 'false' },
  }));
  return config;
}

/** A permission implies that its hardware is required, and Google Play then hides the app from phones without it. */
module.exports = function withOptionalHardware(config) {
  return withAndroidManifest(config, declareOptionalFeatures);
};
