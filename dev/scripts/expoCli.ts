import { execFileSync } from 'node:child_process';

/** Lets Expo CLI run with no internet access and without opening a window. */
export const EXPO_CLI_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  // Otherwise Expo CLI writes a second tsconfig.json into dev/preview.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_OFFLINE: '1',
  // Disables the download of the standalone DevTools window, and Metro's mDNS advertisement.
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs `expo <cliArguments>` in `projectDirectory`. Throws if the exit code is not 0. */
export function runExpoCli(projectDirectory: string, cliArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_CLI_ENVIRONMENT },
    stdio: 'inherit',
  });
}
