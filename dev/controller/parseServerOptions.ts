import { parseArgs } from 'node:util';

const MAX_PORT = 65535;
const MAX_RUN_HOURS = 336;

interface ServerOptions {
  port: number;
  isLanEnabled: boolean;
  runHours?: number;
  replayPath?: string;
}

export function parseServerOptions(args: string[]): ServerOptions {
  const { values } = parseArgs({
    args,
    options: {
      port: { type: 'string', default: '8080' },
      lan: { type: 'boolean', default: false },
      'run-hours': { type: 'string' },
      replay: { type: 'string' },
    },
  });
  const { port, lan, 'run-hours': runHours, replay } = values;
  if (runHours !== undefined && replay !== undefined) {
    throw new Error("--run-hours cannot be combined with --replay, which sets the run's duration");
  }
  return {
    port: parsePort(port),
    isLanEnabled: lan,
    runHours: runHours === undefined ? undefined : parseRunHours(runHours),
    replayPath: replay,
  };
}

function parsePort(text: string): number {
  const port = Number(text);
  if (!/^\d+$/.test(text) || port < 1 || port > MAX_PORT) {
    throw new Error(`--port must be an integer from 1 to ${MAX_PORT}, got "${text}"`);
  }
  return port;
}

function parseRunHours(text: string): number {
  const runHours = Number(text);
  if (!/^\d+(\.\d+)?$/.test(text) || runHours > MAX_RUN_HOURS) {
    throw new Error(`--run-hours must be a number from 0 to ${MAX_RUN_HOURS}, got "${text}"`);
  }
  return runHours;
}
