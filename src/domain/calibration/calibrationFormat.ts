import { formatQuantity, formatRange } from '../quantity';
import type { SettingChange } from '../settings/settingChange';
import type { CalibrationResult } from './calibration';
import { CALIBRATION_LIMITS } from './calibrationLimits';

export const NEVER_CALIBRATED_LABEL = 'Never calibrated';

/** Formats as "Slope 97.9 % · Zero -1.7 mV". */
export function summarizeCalibration(result: CalibrationResult): string {
  if (result.type === 'level') {
    return 'Check passed';
  }
  return CALIBRATION_LIMITS[result.type]
    .map((limit) => `${limit.label} ${formatQuantity(result[limit.field], limit)}`)
    .join(' · ');
}

/** Lists each figure of `result` with its limits, beside that of `saved`. */
export function compareCalibrations(
  saved: CalibrationResult | null,
  result: CalibrationResult,
): SettingChange[] {
  if (result.type === 'level') {
    return [
      {
        label: 'Dry and wet check',
        oldValue: saved ? 'Passed' : NEVER_CALIBRATED_LABEL,
        newValue: 'Passed',
      },
    ];
  }
  return CALIBRATION_LIMITS[result.type].map((limit) => ({
    label: `${limit.label} (limits ${formatRange(limit)})`,
    oldValue: saved ? formatQuantity(saved[limit.field], limit) : NEVER_CALIBRATED_LABEL,
    newValue: formatQuantity(result[limit.field], limit),
  }));
}
