import plist from '@expo/plist';
import { readFileSync } from 'node:fs';

export function readPlist(filePath: string): Record<string, unknown> {
  // The parser's objects have a null prototype, so only their clones can deep-equal a literal.
  return structuredClone(plist.parse(readFileSync(filePath, 'utf8'))) as Record<string, unknown>;
}
