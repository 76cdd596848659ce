import { ReadableStream as NodeReadableStream } from 'node:stream/web';

import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import type { Timestamp } from '../../../src/domain/time';
import type { LogFileRecord } from '../records/DataLogger';
import { PARAMETER_KEYS } from '../simulation/parameterModels';
import type { ControllerState } from '../state';
import { formatTimestamp } from '../time';

const HEADER_ROW = 'time,parameter,value\n';
const CHUNK_SIZE_BYTES = 64 * 1024;
/** Values have a fixed width, so that a file's size is known without formatting its rows. */
const VALUE_WIDTH = 6;
const MAX_DECIMAL_COUNT = VALUE_WIDTH - '0.'.length;

/** Streams the rows logged so far. A chunk is formatted only when the consumer pulls it. */
export function streamLogFile(
  state: ControllerState,
  file: LogFileRecord,
): ReadableStream<Uint8Array> {
  const chunks = generateChunks(state, file, getEndMs(state, file));
  // Under Jest's phone presets, the global class is a polyfill that stalls with fake timers.
  return NodeReadableStream.from(chunks) as ReadableStream<Uint8Array>;
}

/** Returns the bytes that `streamLogFile` delivers, not counting a value's excess over `VALUE_WIDTH`. */
export function calculateFileSize(state: ControllerState, file: LogFileRecord): number {
  return PARAMETER_KEYS.reduce(
    (sizeBytes, key) => sizeBytes + calculateParameterSize(state, file, key),
    HEADER_ROW.length,
  );
}

function* generateChunks(
  { history }: ControllerState,
  { startedAtMs, intervalMs }: LogFileRecord,
  endMs: number,
): Generator<Uint8Array> {
  let chunk = HEADER_ROW;
  for (let timeMs = startedAtMs; timeMs < endMs; timeMs += intervalMs) {
    if (chunk.length >= CHUNK_SIZE_BYTES) {
      yield Buffer.from(chunk);
      chunk = '';
    }
    const time = formatTimestamp(timeMs);
    for (const key of PARAMETER_KEYS) {
      chunk += formatRow(time, key, history.getValue(key, timeMs));
    }
  }
  yield Buffer.from(chunk);
}

function calculateParameterSize(
  state: ControllerState,
  file: LogFileRecord,
  key: ParameterKey,
): number {
  const rowCount = countRowsBefore(state, file, Infinity);
  let valueCount = rowCount;
  for (const { fromMs, toMs } of state.history.listRangesWithoutValue(key)) {
    valueCount -= countRowsBefore(state, file, toMs) - countRowsBefore(state, file, fromMs);
  }
  const rowWithoutValue = formatRow(formatTimestamp(file.startedAtMs), key, null);
  return rowCount * rowWithoutValue.length + valueCount * VALUE_WIDTH;
}

/** Counts the rows of one parameter whose time is before `timeMs`. */
function countRowsBefore(state: ControllerState, file: LogFileRecord, timeMs: number): number {
  const durationMs = Math.min(timeMs, getEndMs(state, file)) - file.startedAtMs;
  return Math.max(Math.ceil(durationMs / file.intervalMs), 0);
}

/** The end is exclusive, because the reading of the current millisecond can still change. */
function getEndMs(state: ControllerState, file: LogFileRecord): number {
  return file.endedAtMs ?? state.currentTimeMs;
}

/** The result is ASCII, so its length is its size in bytes. */
function formatRow(time: Timestamp, key: ParameterKey, value: number | null): string {
  return `${time},${key},${value === null ? '' : formatValue(value)}\n`;
}

/** Never shorter than `VALUE_WIDTH`; longer if the integer part needs it, as in 12345.0. */
function formatValue(value: number): string {
  const excessWidth = value.toFixed(MAX_DECIMAL_COUNT).length - VALUE_WIDTH;
  return value.toFixed(Math.max(MAX_DECIMAL_COUNT - excessWidth, 1));
}
