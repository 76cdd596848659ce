import { formatQuantity, formatRange } from '../quantity';
import type { SettingChange } from '../settings/settingChange';
import type { CalibrationResult } from './calibration';
import { type CalibrationLimit, listLimits, PH_SLOPE_LIMIT } from './calibrationLimits';
import { PH_RANGE } from './phCalibration';

export const NEVER_CALIBRATED_LABEL = 'Never calibrated';

/** Formats as "Slope 97.9 % · Zero -1.7 mV". */
export function summarizeCalibration(result: CalibrationResult): string {
  if (result.type === 'level') {
    return 'Check passed';
  }
  const formatFigure = (limit: CalibrationLimit): string =>
    `${limit.label} ${formatQuantity(result[limit.field], limit)}`;
  const figures = listLimits(result).map(formatFigure).join(' · ');
  if (result.type === 'pH1pt') {
    const samplePh = result.points.map(({ ref }) => formatQuantity(ref, PH_RANGE)).join();
    return `Corrected against a sample of pH ${samplePh} · ${figures} · ${formatFigure(PH_SLOPE_LIMIT)}, unchanged`;
  }
  return figures;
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
  return listLimits(result).map((limit) => ({
    label: `${limit.label} (limits ${formatRange(limit)})`,
    oldValue: saved ? formatQuantity(saved[limit.field], limit) : NEVER_CALIBRATED_LABEL,
    newValue: formatQuantity(result[limit.field], limit),
  }));
}

export function formatCalibrationInProgress(userName: string): string {
  return `${userName} is calibrating; alarms are off`;
}
