const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Android skips a backup above 25 MB, so it holds the ledger and the preferences but no photos.
// The sign-in token lives in shared preferences, which no rule includes.
const RULES = '<include domain="file" path="SQLite"/><include domain="database" path="."/>';

const RULE_FILES = {
  'ledger_backup_rules.xml': `<full-backup-content>${RULES}</full-backup-content>`,
  'ledger_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${RULES}</cloud-backup>
  <device-transfer>${RULES}</device-transfer>
</data-extraction-rules>`,
};

async function writeRuleFiles(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await fs.mkdir(outputDirectory, { recursive: true });
  for (const [fileName, xml] of Object.entries(RULE_FILES)) {
    await fs.writeFile(
      path.join(outputDirectory, fileName),
      `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
    );
  }
  return config;
}

function referenceRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/ledger_backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/ledger_extraction_rules';
  return config;
}

/** Replaces expo-secure-store's Android backup rules, which leave the database out. */
module.exports = function withLedgerBackup(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', writeRuleFiles]), referenceRuleFiles);
};
