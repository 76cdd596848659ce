import { string } from 'yup';

import { combineFields, type FormResult } from '../input/formResult';
import { parseQuantity } from '../input/numberInput';
import { validateInput } from '../input/parseResult';
import { formatVolume } from '../parameters/parameterFormat';
import { getCapacityMl, type Vessel } from '../settings/vessel';
import { formatClockTime, formatDay } from '../timeFormat';
import type { RunRecord } from './runRecord';

const MAX_NAME_LENGTH = 60;
const UNKNOWN_VESSEL_CAPACITY_ML = 100_000;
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

export function getDefaultStartVolumeMl(vessel: Vessel): number {
  return getCapacityMl(vessel) * DEFAULT_FILL_FRACTION;
}

export function getStartVolumeWarning(
  startVolumeMl: number,
  vessel: Vessel | undefined,
): string | null {
  return vessel && startVolumeMl < getCapacityMl(vessel) / 5
    ? `${formatVolume(startVolumeMl)} is under a fifth of this vessel. Check for a typing mistake.`
    : null;
}

export function createRunStartDraft(
  vessel: Vessel | undefined,
  template: Pick<RunRecord, 'vesselId' | 'startVolumeMl'> | undefined,
  timeMs: number,
): RunStartDraft {
  const defaultVolumeMl = vessel && getDefaultStartVolumeMl(vessel);
  const volumeMl =
    template && template.vesselId === vessel?.id ? template.startVolumeMl : defaultVolumeMl;
  return {
    name: `Run ${formatDay(timeMs)} ${formatClockTime(timeMs)}`,
    startVolumeMl: String(volumeMl ?? ''),
  };
}

export function parseRunStartDraft(
  draft: RunStartDraft,
  vessel: Vessel | undefined,
): FormResult<RunStart> {
  const range = {
    min: 1,
    max: vessel ? getCapacityMl(vessel) : UNKNOWN_VESSEL_CAPACITY_ML,
    decimalCount: 0,
    unit: 'mL',
  };
  return combineFields({
    name: validateInput(nameSchema, draft.name.trim()),
    startVolumeMl: parseQuantity(draft.startVolumeMl, range),
  });
}
