const { createMetroConfig } = require('./createMetroConfig');

// Gradle and Xcode load this file to bundle a release. The dev entry has its own config and needs no setting.
if (process.env.NODE_ENV === 'production' && !process.env.API_BASE_URL) {
  throw new Error(
    'API_BASE_URL is not set, so this release could not sign in or sync. ' +
      'Add API_BASE_URL=https://<your server> to .env.local. See docs/release.md.',
  );
}

module.exports = createMetroConfig(__dirname);
