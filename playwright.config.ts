import { defineConfig } from '@playwright/test';
import which from 'which';

import { CONTROLLER_PORT, PREVIEW_DIRECTORY, PREVIEW_URL } from './dev/scripts/e2eServers';

const PREVIEW_BUILD_TIMEOUT_MS = 300_000;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.e2e.ts',
  // All flows share one stand-in controller.
  workers: 1,
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: which.sync('chromium'),
      args: ['--disable-background-networking', '--disable-quic'],
    },
  },
  webServer: [
    {
      command: `tsx dev/controller/server.ts --port ${CONTROLLER_PORT}`,
      port: CONTROLLER_PORT,
    },
    {
      command: `tsx dev/scripts/buildPreview.ts --output-dir ${PREVIEW_DIRECTORY} && tsx dev/scripts/serveE2ePreview.ts`,
      env: { EXPO_PUBLIC_CONTROLLER_PORT: String(CONTROLLER_PORT) },
      url: PREVIEW_URL,
      timeout: PREVIEW_BUILD_TIMEOUT_MS,
    },
  ],
});
