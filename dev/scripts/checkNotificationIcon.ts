import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { NOTIFICATION_ICON_NAME } from '../../src/native/notificationIcon';

const ICON_PATH = `android/app/src/main/res/drawable-xxxhdpi/${NOTIFICATION_ICON_NAME}.png`;

/** Asserts the drawable in `projectDirectory` without which the foreground service cannot start. */
export function checkNotificationIcon(projectDirectory: string): void {
  assert(existsSync(path.join(projectDirectory, ICON_PATH)), `${ICON_PATH} was not generated`);
  console.log('The Android app has the notification icon');
}
