import { string } from 'yup';

import { combineFields, type FormResult } from '../input/formResult';
import { parseQuantity } from '../input/numberInput';
import { validateInput } from '../input/parseResult';
import { formatVolume } from '../parameters/parameterFormat';
import type { Vessel } from '../settings/vessel';
import { formatClockTime, formatDay } from '../timeFormat';
import type { RunRecord } from './runRecord';

const MAX_NAME_LENGTH = 60;
/** Leaves room for the feed. */
const DEFAULT_FILL_FRACTION = 0.75;

export interface RunStart {
  name: string;
  startVolumeMl: number;
}

export type RunStartDraft = Record<keyof RunStart, string>;

const nameSchema = string()
  .required('Enter a name.')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

export function getDefaultStartVolumeMl({ volumeL }: Vessel): number {
  return 1000 * volumeL * DEFAULT_FILL_FRACTION;
}

export function getStartVolumeWarning(
  startVolumeMl: number,
  vessel: Vessel | undefined,
): string | null {
  return vessel && startVolumeMl < (1000 * vessel.volumeL) / 5
    ? `${formatVolume(startVolumeMl)} is under a fifth of this vessel. Check for a typing mistake.`
    : null;
}

export function createRunStartDraft(
  vessel: Vessel | undefined,
  lastRun: RunRecord | undefined,
  timeMs: number,
): RunStartDraft {
  const defaultVolumeMl = vessel && getDefaultStartVolumeMl(vessel);
  const volumeMl =
    lastRun && lastRun.vesselId === vessel?.id ? lastRun.startVolumeMl : defaultVolumeMl;
  return {
    name: `Run ${formatDay(timeMs)} ${formatClockTime(timeMs)}`,
    startVolumeMl: String(volumeMl ?? ''),
  };
}

export function parseRunStartDraft(
  draft: RunStartDraft,
  vessel: Vessel | undefined,
): FormResult<RunStart> {
  const range = { min: 1, max: 1000 * (vessel?.volumeL ?? 100), decimalCount: 0, unit: 'mL' };
  return combineFields({
    name: validateInput(nameSchema, draft.name.trim()),
    startVolumeMl: parseQuantity(draft.startVolumeMl, range),
  });
}
