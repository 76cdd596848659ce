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
  const { port, lan, 'run-hours': hours, replay } = values;
  if (hours !== undefined && replay !== undefined) {
    throw new Error("--run-hours cannot be combined with --replay, which sets the run's duration");
  }
  if (!/^\d+$/.test(port) || Number(port) < 1 || Number(port) > MAX_PORT) {
    throw new Error(`--port must be an integer from 1 to ${MAX_PORT}, got "${port}"`);
  }
  if (hours !== undefined && (!/^\d+(\.\d+)?$/.test(hours) || Number(hours) > MAX_RUN_HOURS)) {
    throw new Error(`--run-hours must be a number from 0 to ${MAX_RUN_HOURS}, got "${hours}"`);
  }
  const runHours = hours === undefined ? undefined : Number(hours);
  return { port: Number(port), isLanEnabled: lan, runHours, replayPath: replay };
}
