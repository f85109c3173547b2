const googleServices = require('./plugins/googleServices');

const UNLINKED = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: googleServices.isConfigured
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
