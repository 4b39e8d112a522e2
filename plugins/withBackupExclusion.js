const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH_METHOD_PATTERN = /didFinishLaunchingWithOptions launchOptions[^{]*\{\n/;

const EXCLUSION_SOURCE = `    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var backupExclusion = URLResourceValues()
    backupExclusion.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(backupExclusion)

`;

/** Keeps Documents, which holds the journal and its photos, out of iCloud backups. */
module.exports = function withBackupExclusion(appConfig) {
  return withAppDelegate(appConfig, (config) => {
    const { contents } = config.modResults;
    if (contents.includes(EXCLUSION_SOURCE)) return config;
    if (!LAUNCH_METHOD_PATTERN.test(contents)) {
      throw new Error(`AppDelegate.swift has no match for ${LAUNCH_METHOD_PATTERN}`);
    }
    config.modResults.contents = contents.replace(LAUNCH_METHOD_PATTERN, `$&${EXCLUSION_SOURCE}`);
    return config;
  });
};
