const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withPlugins,
} = require('expo/config-plugins');

const withAndroidFile = require('./withAndroidFile');

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

// From Android 12, `allowBackup="false"` no longer prevents device-to-device transfer.
const DATA_EXTRACTION_RULES = {
  relativePath: 'app/src/main/res/xml/data_extraction_rules.xml',
  content: `<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`,
};

// services/device/fileUri.ts maps `data/` to this directory.
const ICLOUD_EXCLUSION_SWIFT = `    do {
      var dataDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("data", isDirectory: true)
      try FileManager.default.createDirectory(at: dataDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try dataDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Cannot exclude Documents/data from backup: %@", error.localizedDescription)
    }`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withDataExtractionRules(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withICloudExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: ICLOUD_EXCLUSION_SWIFT,
      tag: 'cutleaf-backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
}

/**
 * Keeps drafts out of Android's backup and device transfer, and out of iCloud backup.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutBackup(config) {
  return withPlugins(config, [
    [withAndroidFile, DATA_EXTRACTION_RULES],
    withDataExtractionRules,
    withICloudExclusion,
  ]);
};
