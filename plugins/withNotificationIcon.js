const { cp, mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const ICON_PATH = require.resolve('../assets/notification-icon.png');

/** Only JavaScript names the drawable, so the resource shrinker must be told to keep it. */
const KEEP_RULE =
  '<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/notification_icon" />\n';

/** Adds the drawable `notification_icon`, the status-bar icon of reminders on Android. */
module.exports = function withNotificationIcon(appConfig) {
  return withDangerousMod(appConfig, [
    'android',
    async (config) => {
      const resourceDirectory = path.join(
        config.modRequest.platformProjectRoot,
        'app/src/main/res',
      );
      await cp(ICON_PATH, path.join(resourceDirectory, 'drawable-xxxhdpi/notification_icon.png'));
      await mkdir(path.join(resourceDirectory, 'raw'), { recursive: true });
      await writeFile(path.join(resourceDirectory, 'raw/keep_notification_icon.xml'), KEEP_RULE);
      return config;
    },
  ]);
};
