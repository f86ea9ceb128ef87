const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** With an `include` element, Android backs up nothing else. The `file` domain is the document directory. */
const INCLUDE_ELEMENT = '<include domain="file" path="records" />';

const RULE_FILES = {
  // Android 11 and earlier.
  'backup_rules.xml': `<full-backup-content>
  ${INCLUDE_ELEMENT}
</full-backup-content>
`,
  'data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>
    ${INCLUDE_ELEMENT}
  </cloud-backup>
  <device-transfer>
    ${INCLUDE_ELEMENT}
  </device-transfer>
</data-extraction-rules>
`,
};

async function writeRuleFiles(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await fs.mkdir(outputDirectory, { recursive: true });
  for (const [fileName, contents] of Object.entries(RULE_FILES)) {
    await fs.writeFile(path.join(outputDirectory, fileName), contents);
  }
  return config;
}

function referenceRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/** Limits Android's backup to the settings, the trial and the purchase. */
module.exports = function withBackupRules(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', writeRuleFiles]), referenceRuleFiles);
};
