import { sum } from 'd3-array';

import { summarizeCalibration } from '../calibration/calibrationFormat';
import { isPumpKey, type ParameterDescriptor } from '../parameters/parameter';
import { formatReadingWithUnit, formatVolume } from '../parameters/parameterFormat';
import { getValueFormat, isContactSensor } from '../parameters/parameterTraits';
import { formatRange } from '../quantity';
import { listCurrentSamples } from '../samples/cultureSample';
import type { SettingsDescription } from '../settings/settingChange';
import { findVessel } from '../settings/vessel';
import { SECOND_MS } from '../time';
import { formatDuration, formatFullDateTime } from '../timeFormat';
import type { Extent, ExtentsByKey } from '../trend/trend';
import { getRunRange, type RunDetail } from './runRecord';

// The screen and the report display the same rows.

export function describeRun(
  run: RunDetail,
  parameters: readonly ParameterDescriptor[],
  controllerTimeMs: number,
): SettingsDescription {
  const { fromMs, toMs } = getRunRange(run, controllerTimeMs);
  const samples = listCurrentSamples(run.sampleEvents);
  const sampledVolumeMl = sum(samples, ({ sample }) => sample.volumeMl);
  const fedVolumes = parameters
    .filter(({ key }) => isPumpKey(key))
    .map(
      ({ key, label }) =>
        [
          `${label} fed`,
          formatVolume(run.fedVolumesMl[key] ?? 0, {
            isEstimate: !run.calibrations.some(({ probeKey }) => probeKey === key),
          }),
        ] as const,
    );
  return {
    Started: `${formatFullDateTime(fromMs)} by ${run.userName}`,
    Ended: run.endedAt === null ? 'Still running' : formatFullDateTime(toMs),
    Duration: formatDuration(toMs - fromMs),
    Vessel: findVessel(run.vesselId)?.label ?? run.vesselId,
    'Start volume': formatVolume(run.startVolumeMl),
    ...Object.fromEntries(fedVolumes),
    Alarms:
      run.alarmCount === 0 && run.alarmDurationSec === 0
        ? 'None'
        : `${run.alarmCount}, with ${formatDuration(run.alarmDurationSec * SECOND_MS)} in alarm`,
    Samples:
      samples.length === 0
        ? 'None'
        : `${samples.length}, with ${formatVolume(sampledVolumeMl)} removed`,
  };
}

export function describeExtents(
  extents: ExtentsByKey,
  parameters: readonly ParameterDescriptor[],
): SettingsDescription {
  return Object.fromEntries(
    parameters.map((parameter) => [
      parameter.label,
      formatExtent(extents[parameter.key], parameter),
    ]),
  );
}

export function describeCalibrations(
  { calibrations }: RunDetail,
  parameters: readonly ParameterDescriptor[],
): [string, string][] {
  return calibrations.map((calibration) => [
    parameters.find(({ key }) => key === calibration.probeKey)?.label ?? calibration.probeKey,
    `${summarizeCalibration(calibration)} (${calibration.performedBy}, ${formatFullDateTime(Date.parse(calibration.performedAt))})`,
  ]);
}

function formatExtent(extent: Extent | null | undefined, parameter: ParameterDescriptor): string {
  if (!extent) {
    return 'No data';
  }
  return isContactSensor(parameter.key)
    ? formatReadingWithUnit({ ...parameter, value: extent.max })
    : formatRange({ ...getValueFormat(parameter), ...extent });
}
