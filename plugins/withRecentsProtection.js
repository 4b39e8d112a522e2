const { withMainActivity } = require('expo/config-plugins');

const SUPER_CALL_PATTERN = /super\.onCreate\(\w+\)\n/;

const PROTECTION_SOURCE = `    if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)
`;

/** Blanks the app in Recents on Android 13 and later. Unlike FLAG_SECURE, it allows screenshots. */
module.exports = function withRecentsProtection(appConfig) {
  return withMainActivity(appConfig, (config) => {
    const { contents } = config.modResults;
    if (contents.includes(PROTECTION_SOURCE)) return config;
    if (!SUPER_CALL_PATTERN.test(contents)) {
      throw new Error(`MainActivity.kt has no match for ${SUPER_CALL_PATTERN}`);
    }
    config.modResults.contents = contents.replace(SUPER_CALL_PATTERN, `$&${PROTECTION_SOURCE}`);
    return config;
  });
};
