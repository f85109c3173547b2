const googleServices = require('./plugins/googleServices');

const UNLINKED = { platforms: { android: null, ios: null } };
const ANDROID_ONLY = { platforms: { ios: null } };

module.exports = {
  dependencies: {
    'react-native-otp-verify': ANDROID_ONLY,
    'react-native-share': ANDROID_ONLY,
    ...(!googleServices.isConfigured && {
      '@react-native-firebase/app': UNLINKED,
      '@react-native-firebase/crashlytics': UNLINKED,
    }),
  },
};
