import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAlarmSound } from './checkAlarmSound';
import { checkAndroidManifest } from './checkAndroidManifest';
import { checkEntitlements } from './checkEntitlements';
import { checkInfoPlist } from './checkInfoPlist';
import { checkLibraryPermissions } from './checkLibraryPermissions';
import { checkNotificationIcon } from './checkNotificationIcon';
import { runExpoCli } from './expoCli';

const PREBUILD_INPUT_PATHS = ['app.json', 'assets', 'package.json', 'plugins'];

function copyProject(targetDirectory: string): void {
  for (const inputPath of PREBUILD_INPUT_PATHS) {
    cpSync(inputPath, path.join(targetDirectory, inputPath), { recursive: true });
  }
  // On Windows a junction needs no administrator rights; other systems ignore the type.
  symlinkSync(path.resolve('node_modules'), path.join(targetDirectory, 'node_modules'), 'junction');
}

/** Uses a temporary copy, because `expo prebuild` replaces the ios/ and android/ directories. */
async function checkNativeConfig(): Promise<void> {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'bioreactor-prebuild-'));
  try {
    copyProject(projectDirectory);
    runExpoCli(projectDirectory, ['prebuild', '--no-install']);
    checkInfoPlist(projectDirectory);
    checkEntitlements(projectDirectory);
    await checkAndroidManifest(projectDirectory);
    checkNotificationIcon(projectDirectory);
    checkAlarmSound(projectDirectory);
    await checkLibraryPermissions();
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

void checkNativeConfig();
