import { concurrently } from 'concurrently';
import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';

import { EXPO_CLI_ENVIRONMENT } from './expoCli';

const { values: options } = parseArgs({ options: { lan: { type: 'boolean' } } });

// Not one of the commands below, so that it can be stopped to simulate an outage.
const controllerProcess = spawn(
  process.execPath,
  ['--import', 'tsx', 'dev/controller/server.ts', ...(options.lan ? ['--lan'] : [])],
  { stdio: ['ignore', 'inherit', 'inherit'] },
);

const { result } = concurrently(
  [
    {
      name: 'metro',
      command: `expo start --dev-client --port 8081 ${options.lan ? '--lan' : '--localhost'}`,
      env: EXPO_CLI_ENVIRONMENT,
      // Inherits the terminal, which Expo's interactive keys need.
      raw: true,
    },
    {
      name: 'preview',
      command: 'expo start dev/preview --web --port 8082 --localhost',
      env: {
        ...EXPO_CLI_ENVIRONMENT,
        BROWSER: 'none',
        // Otherwise Expo CLI writes a second tsconfig.json into dev/preview.
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        // Skips the download of React Native DevTools. On Metro it would disable the keys too.
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  ],
  // Expo reads Ctrl-C as a key and exits with code 0, so a successful exit must end the others too.
  { killOthersOn: ['success', 'failure'], successCondition: 'first' },
);

result
  .catch(() => {
    process.exitCode = 1;
  })
  .finally(() => controllerProcess.kill());
