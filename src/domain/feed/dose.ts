import type { Dose, Pump } from '../parameters/parameter';
import { formatPumpedVolume } from '../parameters/parameterFormat';
import { type QuantityRange, roundNumber } from '../quantity';
import { SECOND_MS, SECONDS_PER_HOUR } from '../time';
import { formatDateTime } from '../timeFormat';

const DURATION_TOLERANCE_MS = 50;

/** The controller times a dose from one second to one hour. */
export function getDoseRange({ maxFlowMlPerHour }: Pump): QuantityRange {
  return {
    min: Math.ceil((10 * maxFlowMlPerHour) / SECONDS_PER_HOUR) / 10,
    max: Math.floor(10 * maxFlowMlPerHour) / 10,
    decimalCount: 1,
    unit: 'mL',
  };
}

/** Returns the duration for `requestedMl`, to a millisecond, and the volume that it delivers. */
export function planDose(
  requestedMl: number,
  { maxFlowMlPerHour }: Pump,
): { durationSec: number; volumeMl: number } {
  const mlPerSecond = maxFlowMlPerHour / SECONDS_PER_HOUR;
  const durationSec = Math.max(1, roundNumber(requestedMl / mlPerSecond, 3));
  return { durationSec, volumeMl: durationSec * mlPerSecond };
}

export function getDoseDurationMs({ startedAt, endsAt }: Dose): number {
  return Date.parse(endsAt) - Date.parse(startedAt);
}

/** Returns null for a new dose of another duration: another user's, or this one stopped early. */
export function isDoseApplied(
  durationSec: number,
  previousDose: Dose | null,
  lastDose: Dose | null,
): boolean | null {
  if (!lastDose || lastDose.startedAt === previousDose?.startedAt) {
    return false;
  }
  return Math.abs(getDoseDurationMs(lastDose) - durationSec * SECOND_MS) <= DURATION_TOLERANCE_MS
    ? true
    : null;
}

export function findRunningDose({ lastDose }: Pump, controllerTimeMs: number): Dose | null {
  return lastDose && Date.parse(lastDose.endsAt) > controllerTimeMs ? lastDose : null;
}

export function getDoseRestriction(pump: Pump, controllerTimeMs: number): string | null {
  if (findRunningDose(pump, controllerTimeMs)) {
    return 'Available once the pump has stopped.';
  }
  return pump.mode === 'off' ? null : 'Available while the pump’s mode is Off.';
}

export function formatLastDose(pump: Pump, controllerTimeMs: number): string {
  const { lastDose } = pump;
  if (!lastDose) {
    return 'No dose yet';
  }
  const timeText = formatDateTime(Date.parse(lastDose.startedAt), controllerTimeMs);
  return lastDose.volumeMl === 0
    ? `Last run: ${timeText}, for a calibration`
    : `Last dose: ${formatPumpedVolume(lastDose.volumeMl, pump)}, ${timeText}`;
}
