import path from 'node:path';
import { parseArgs } from 'node:util';

import { runExpoCli } from './expoCli';

const { values: options } = parseArgs({
  options: { 'output-dir': { type: 'string', default: 'dist/preview' } },
});
const outputDirectory = path.resolve(options['output-dir']);

runExpoCli('dev/preview', ['export', '--platform', 'web', '--output-dir', outputDirectory]);
