import { sum } from 'd3-array';
import { ReadableStream as NodeReadableStream } from 'node:stream/web';

import { PARAMETER_KEYS } from '../parameters';
import type { LogFileRecord } from '../records/DataLogger';
import type { ControllerState } from '../state';
import { formatTimestamp } from '../time';

const HEADER_ROW = 'time,parameter,value\n';
const CHUNK_SIZE_BYTES = 64 * 1024;
/** Values have a fixed width, so that a file's size is known without formatting its rows. */
const VALUE_WIDTH = 6;
const MAX_DECIMAL_COUNT = VALUE_WIDTH - '0.'.length;

/** Streams the rows logged so far. A chunk is formatted only when the consumer pulls it. */
export function streamLogFile(state: ControllerState, file: LogFileRecord): ReadableStream {
  const endMs = getEndMs(state, file);
  function* generateChunks(): Generator<Uint8Array> {
    let chunk = HEADER_ROW;
    for (let timeMs = file.startedAtMs; timeMs < endMs; timeMs += file.intervalMs) {
      if (chunk.length >= CHUNK_SIZE_BYTES) {
        yield Buffer.from(chunk);
        chunk = '';
      }
      const time = formatTimestamp(timeMs);
      for (const key of PARAMETER_KEYS) {
        chunk += formatRow(time, key, state.history.getValue(key, timeMs));
      }
    }
    yield Buffer.from(chunk);
  }
  // Under Jest's phone presets, the global class is a polyfill that stalls with fake timers.
  return NodeReadableStream.from(generateChunks()) as ReadableStream;
}

/** Returns the bytes that `streamLogFile` delivers, not counting a value's excess over `VALUE_WIDTH`. */
export function calculateFileSize(state: ControllerState, file: LogFileRecord): number {
  function countRowsBefore(timeMs: number): number {
    const durationMs = Math.min(timeMs, getEndMs(state, file)) - file.startedAtMs;
    return Math.max(Math.ceil(durationMs / file.intervalMs), 0);
  }
  let sizeBytes = HEADER_ROW.length;
  for (const key of PARAMETER_KEYS) {
    const gaps = state.history.listRangesWithoutValue(key);
    const emptyRowCount = sum(
      gaps,
      (gap) => countRowsBefore(gap.toMs) - countRowsBefore(gap.fromMs),
    );
    const rowSizeBytes = formatRow(formatTimestamp(file.startedAtMs), key, 0).length;
    sizeBytes += countRowsBefore(Infinity) * rowSizeBytes - emptyRowCount * VALUE_WIDTH;
  }
  return sizeBytes;
}

/** The end is exclusive, because the reading of the current millisecond can still change. */
function getEndMs(state: ControllerState, file: LogFileRecord): number {
  return file.endedAtMs ?? state.currentTimeMs;
}

/** The result is ASCII, so its length is its size in bytes. */
function formatRow(time: string, key: string, value: number | null): string {
  return `${time},${key},${value === null ? '' : formatValue(value)}\n`;
}

/** Never shorter than `VALUE_WIDTH`; longer if the integer part needs it, as in 12345.0. */
function formatValue(value: number): string {
  const excessWidth = value.toFixed(MAX_DECIMAL_COUNT).length - VALUE_WIDTH;
  return value.toFixed(Math.max(MAX_DECIMAL_COUNT - excessWidth, 1));
}
