const { IOSConfig, withDangerousMod, withXcodeProject } = require('expo/config-plugins');
const { copyFileSync, mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

/** Must match src/native/alarmSound.ts. */
const SOUND_NAME = 'alarm_sound';
const SOUND_FILE_NAME = `${SOUND_NAME}.wav`;

/** Not keep.xml: the bundler generates a resource of that name, and only one would be used. */
const KEEP_FILE_NAME = `${SOUND_NAME}_keep.xml`;
/** Only JavaScript names the sound, so resource shrinking would otherwise remove it as unused. */
const KEEP_RULE = `<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@raw/${SOUND_NAME}" />\n`;

function copySound(projectRoot, targetDirectory) {
  mkdirSync(targetDirectory, { recursive: true });
  copyFileSync(
    path.join(projectRoot, 'assets', SOUND_FILE_NAME),
    path.join(targetDirectory, SOUND_FILE_NAME),
  );
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withAndroidSound(config) {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const rawDirectory = path.join(platformProjectRoot, 'app/src/main/res/raw');
      copySound(projectRoot, rawDirectory);
      writeFileSync(path.join(rawDirectory, KEEP_FILE_NAME), KEEP_RULE);
      return modConfig;
    },
  ]);
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withIosSound(config) {
  return withXcodeProject(config, (modConfig) => {
    const { projectRoot, platformProjectRoot, projectName } = modConfig.modRequest;
    copySound(projectRoot, path.join(platformProjectRoot, projectName));
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: `${projectName}/${SOUND_FILE_NAME}`,
      groupName: projectName,
      project: modConfig.modResults,
      isBuildFile: true,
    });
    return modConfig;
  });
}

/**
 * Bundles the alarm sound as a native resource, because a notification cannot play a Metro asset.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAlarmSound(config) {
  return withIosSound(withAndroidSound(config));
};
