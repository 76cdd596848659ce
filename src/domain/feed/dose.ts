import type { Dose, Pump } from '../parameters/parameter';
import { formatVolume } from '../parameters/parameterFormat';
import type { QuantityRange } from '../quantity';
import { SECONDS_PER_HOUR } from '../time';
import { formatDateTime } from '../timeFormat';

/** The controller times a dose in whole seconds, from one second to one hour. */
export function getDoseRange({ maxFlowMlPerHour }: Pump): QuantityRange {
  return {
    min: Math.ceil((10 * maxFlowMlPerHour) / SECONDS_PER_HOUR) / 10,
    max: Math.floor(10 * maxFlowMlPerHour) / 10,
    decimalCount: 1,
    unit: 'mL',
  };
}

/** Returns the whole seconds that come closest to `requestedMl`, and the volume that they deliver. */
export function planDose(
  requestedMl: number,
  { maxFlowMlPerHour }: Pump,
): { durationSec: number; volumeMl: number } {
  const mlPerSecond = maxFlowMlPerHour / SECONDS_PER_HOUR;
  const durationSec = Math.round(requestedMl / mlPerSecond);
  return { durationSec, volumeMl: durationSec * mlPerSecond };
}

export function getDoseDurationMs({ startedAt, endsAt }: Dose): number {
  return Date.parse(endsAt) - Date.parse(startedAt);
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

export function formatLastDose({ lastDose }: Pump, controllerTimeMs: number): string {
  if (!lastDose) {
    return 'No dose yet';
  }
  const timeText = formatDateTime(Date.parse(lastDose.startedAt), controllerTimeMs);
  return lastDose.volumeMl === 0
    ? `Last run: ${timeText}, for a calibration`
    : `Last dose: ${formatVolume(lastDose.volumeMl)}, ${timeText}`;
}
