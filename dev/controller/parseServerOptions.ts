import { parseArgs } from 'node:util';

const MAX_PORT = 65535;

interface ServerOptions {
  port: number;
  isLanEnabled: boolean;
}

export function parseServerOptions(args: string[]): ServerOptions {
  const { values } = parseArgs({
    args,
    options: {
      port: { type: 'string', default: '8080' },
      lan: { type: 'boolean', default: false },
    },
  });
  return { port: parsePort(values.port), isLanEnabled: values.lan };
}

function parsePort(text: string): number {
  const port = Number(text);
  if (!/^\d+$/.test(text) || port < 1 || port > MAX_PORT) {
    throw new Error(`--port must be an integer from 1 to ${MAX_PORT}, got "${text}"`);
  }
  return port;
}
