import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpoCli } from './expoCli';

const PLATFORMS = ['android', 'ios'] as const;
const OUTPUT_DIRECTORY = 'dist/phone';
const MAX_BYTECODE_BYTES = 5_000_000;
/** Source maps name each module by its path from the project root, such as `/src/App.tsx`. */
const ENTRY_MODULE_PATH = '/index.tsx';
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test)\//;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function exportBundles(): void {
  const cliArguments = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.warn(`Skipping Hermes bytecode: hermesc has no binary for linux-${process.arch}`);
    cliArguments.push('--no-bytecode');
  }
  runExpoCli('.', cliArguments);
}

function readExportedJson(filePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

function readBundlePath(platform: Platform): string {
  const { fileMetadata } = readExportedJson('metadata.json') as ExportMetadata;
  return fileMetadata[platform].bundle;
}

function readModulePaths(platform: Platform): string[] {
  const sourceMapPath = `${readBundlePath(platform)}.map`;
  const { sources } = readExportedJson(sourceMapPath) as { sources: string[] };
  return sources;
}

function checkBundleModules(platform: Platform): void {
  const modulePaths = readModulePaths(platform);
  // If the path format changed, DEVELOPMENT_MODULE_PATTERN would match nothing and always pass.
  assert(
    modulePaths.includes(ENTRY_MODULE_PATH),
    `The ${platform} source map does not list ${ENTRY_MODULE_PATH}`,
  );

  const developmentModulePaths = modulePaths.filter((modulePath) =>
    DEVELOPMENT_MODULE_PATTERN.test(modulePath),
  );
  assert(
    developmentModulePaths.length === 0,
    `The ${platform} bundle contains development modules: ${developmentModulePaths.join(', ')}`,
  );
  console.log(`The ${platform} bundle contains no module from dev/ or test/`);
}

function checkBundleSize(platform: Platform): void {
  const { size } = statSync(path.join(OUTPUT_DIRECTORY, readBundlePath(platform)));
  assert(
    size <= MAX_BYTECODE_BYTES,
    `The ${platform} bundle must be at most ${MAX_BYTECODE_BYTES} bytes, got ${size}`,
  );
  console.log(`The ${platform} bundle has ${size} bytes`);
}

exportBundles();
PLATFORMS.forEach(checkBundleModules);
PLATFORMS.forEach(checkBundleSize);
