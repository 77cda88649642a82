const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withPlugins,
} = require('expo/config-plugins');

const withAndroidSourceFile = require('./withAndroidSourceFile');

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

// From Android 12, allowBackup=false stops cloud backup but not device-to-device transfer. That
// transfer drops all of an app's data when it exceeds 2 GB, so videos must not endanger the log.
const DATA_EXTRACTION_RULES = `<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="." />
    <exclude domain="file" path="videos" />
  </device-transfer>
</data-extraction-rules>
`;

const APP_DELEGATE_ANCHOR = '    let delegate = ReactNativeDelegate()';

// The database and the videos are both in Documents. The flag can be reset, so each launch sets it.
const EXCLUDE_DOCUMENTS = `    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var documentsValues = URLResourceValues()
    documentsValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(documentsValues)

`;

function withDataExtractionAttribute(config) {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
}

function withExcludedDocuments(config) {
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(EXCLUDE_DOCUMENTS)) return mod;
    if (!contents.includes(APP_DELEGATE_ANCHOR)) {
      throw new Error(`AppDelegate.swift lacks the anchor "${APP_DELEGATE_ANCHOR.trim()}".`);
    }
    mod.modResults.contents = contents.replace(
      APP_DELEGATE_ANCHOR,
      EXCLUDE_DOCUMENTS + APP_DELEGATE_ANCHOR,
    );
    return mod;
  });
}

/** Keeps videos, keypoints and history out of iCloud backup and Android's cloud backup. */
module.exports = function withBackupExclusion(config) {
  return withPlugins(config, [
    [
      withAndroidSourceFile,
      { relativePath: 'main/res/xml/data_extraction_rules.xml', contents: DATA_EXTRACTION_RULES },
    ],
    withDataExtractionAttribute,
    withExcludedDocuments,
  ]);
};
