import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { parseControllerUrl } from './checkControllerClient';
import { checkController } from './checkControllerSession';

async function runCheck(): Promise<void> {
  const { values } = parseArgs({ options: { url: { type: 'string' }, user: { type: 'string' } } });
  const { url, user: userName } = values;
  if (url === undefined || userName === undefined) {
    throw new Error('Usage: npm run check:controller -- --url <address> --user <name>');
  }
  const address = parseControllerUrl(url);
  const password = await readPassword(`Password for ${userName}: `);
  for await (const { status, route, detail } of checkController(address, userName, password)) {
    console.log(`${status.padEnd('skipped'.length)} ${route}${detail ? `: ${detail}` : ''}`);
    if (status === 'failed') {
      process.exitCode = 1;
    }
  }
}

/** Reads one line from a terminal or a pipe. */
async function readPassword(prompt: string): Promise<string> {
  // In terminal mode, readline disables the terminal's echo, and has no output for its own.
  const lines = createInterface({ input: process.stdin, terminal: process.stdin.isTTY });
  process.stderr.write(prompt);
  const firstLine = await lines[Symbol.asyncIterator]().next();
  lines.close();
  process.stderr.write('\n');
  if (firstLine.done) {
    throw new Error('stdin ended without a password');
  }
  return firstLine.value;
}

runCheck().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
