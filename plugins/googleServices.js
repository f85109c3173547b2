const androidFile = process.env.GOOGLE_SERVICES_JSON;
const iosFile = process.env.GOOGLE_SERVICES_PLIST;

/** Firebase's plugins and native modules throw without these files, so a build without them omits Firebase. */
module.exports = { androidFile, iosFile, isConfigured: Boolean(androidFile || iosFile) };
