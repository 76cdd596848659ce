import { readFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import { advertiseController } from './advertiseController';
import { parseServerOptions } from './parseServerOptions';
import { parseLoggerCsv } from './scenario/parseLoggerCsv';
import { StandInController } from './StandInController';
import { startServer } from './startServer';
import { ACCOUNTS } from './users';

const LOOPBACK_ADDRESS = '127.0.0.1';
const WILDCARD_ADDRESS = '0.0.0.0';

async function runServer(): Promise<void> {
  const { port, isLanEnabled, runHours, replayPath } = parseServerOptions(process.argv.slice(2));
  const replayRows =
    replayPath === undefined ? undefined : parseLoggerCsv(readFileSync(replayPath, 'utf8'));
  const controller = new StandInController({ runHours, replayRows });
  const hostname = isLanEnabled ? WILDCARD_ADDRESS : LOOPBACK_ADDRESS;
  const server = await startServer(controller, { hostname, port });
  const stopAdvertising = isLanEnabled ? advertiseController(controller.state, port) : null;

  const addresses = isLanEnabled ? listIpv4Addresses() : [LOOPBACK_ADDRESS];
  const urls = addresses.map((address) => `http://${address}:${port}`);
  const credentials = ACCOUNTS.map(({ name, password }) => `${name} / ${password}`);
  console.log(`Stand-in controller ${controller.state.name}: ${urls.join(', ')}`);
  console.log(`Accounts: ${credentials.join(', ')}`);
  console.log(`To stop only the stand-in: kill ${process.pid}`);

  await waitForTerminationSignal();
  await stopAdvertising?.();
  await server.close();
}

function listIpv4Addresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((interfaceAddresses) => interfaceAddresses ?? [])
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => address);
}

function waitForTerminationSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

runServer().catch((error: unknown) => {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(`Stand-in controller: ${message}`);
  if (code === 'EADDRINUSE') {
    console.error('Stop the process that uses the port, or pass another --port.');
  }
  process.exitCode = 1;
});
