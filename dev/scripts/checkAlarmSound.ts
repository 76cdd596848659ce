import { IOSConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ALARM_SOUND_FILE_NAME, ALARM_SOUND_NAME } from '../../src/native/alarmSound';

const ANDROID_RAW_DIRECTORY = 'android/app/src/main/res/raw';
const KEEP_FILE_NAME = `${ALARM_SOUND_NAME}_keep.xml`;

function checkSoundCopy(directory: string): void {
  const assetPath = path.join('assets', ALARM_SOUND_FILE_NAME);
  const copyPath = path.join(directory, ALARM_SOUND_FILE_NAME);
  assert(
    readFileSync(copyPath).equals(readFileSync(assetPath)),
    `${copyPath} differs from ${assetPath}`,
  );
}

function checkAndroidSound(projectDirectory: string): void {
  const rawDirectory = path.join(projectDirectory, ANDROID_RAW_DIRECTORY);
  checkSoundCopy(rawDirectory);
  const keepRules = readFileSync(path.join(rawDirectory, KEEP_FILE_NAME), 'utf8');
  assert(
    keepRules.includes(`tools:keep="@raw/${ALARM_SOUND_NAME}"`),
    `${KEEP_FILE_NAME} does not exempt @raw/${ALARM_SOUND_NAME} from resource shrinking`,
  );
}

function checkIosSound(projectDirectory: string): void {
  checkSoundCopy(IOSConfig.Paths.getSourceRoot(projectDirectory));
  const xcodeProject = readFileSync(IOSConfig.Paths.getPBXProjectPath(projectDirectory), 'utf8');
  const resourcesPhase = /isa = PBXResourcesBuildPhase;[^}]*/.exec(xcodeProject)?.[0];
  assert(
    resourcesPhase?.includes(ALARM_SOUND_FILE_NAME),
    `The Xcode project does not copy ${ALARM_SOUND_FILE_NAME} to the app bundle`,
  );
}

/** Asserts the sound resources that `expo prebuild` generated in `projectDirectory`. */
export function checkAlarmSound(projectDirectory: string): void {
  checkAndroidSound(projectDirectory);
  checkIosSound(projectDirectory);
  console.log('The Android and iOS apps have the alarm sound');
}
