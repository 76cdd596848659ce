import { execFileSync } from 'node:child_process';

/** Lets Expo CLI run without internet access, and disables Metro's own mDNS advertisement. */
export const EXPO_CLI_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
};

/** Runs `expo <cliArguments>` in `projectDirectory`. Throws if the exit code is not 0. */
export function runExpoCli(projectDirectory: string, cliArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_CLI_ENVIRONMENT },
    stdio: 'inherit',
  });
}
