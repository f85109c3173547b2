const fs = require('node:fs');
const path = require('node:path');

function findProjectFile(fileName) {
  return fs.existsSync(path.join(__dirname, '..', fileName)) ? `./${fileName}` : undefined;
}

const androidFile = findProjectFile('google-services.json');
const iosFile = findProjectFile('GoogleService-Info.plist');

/**
 * Firebase's plugins and native modules throw without these files, so a build without them omits Firebase.
 * Prebuild, Gradle and Xcode each evaluate this module, and need not share environment variables.
 */
module.exports = { androidFile, iosFile, isConfigured: Boolean(androidFile || iosFile) };
