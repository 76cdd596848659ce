import type { Pump } from '../parameters/parameter';
import { formatFlow, formatPumpedVolume } from '../parameters/parameterFormat';
import { formatExactQuantity } from '../quantity';
import {
  listChanges,
  type SettingChange,
  type SettingsDescription,
} from '../settings/settingChange';
import { MINUTE_MS } from '../time';
import { formatDuration } from '../timeFormat';
import {
  calculateFeedVolumeMl,
  calculateFlowMlPerHour,
  type FeedStep,
  findStep,
  findStepIndex,
  getProfileMinute,
  getRatePercentAt,
} from './feedProfile';

/** Formats as "20.0 % (24.0 mL/h)". */
export function formatPumpRate(ratePercent: number, { maxFlowMlPerHour }: Pump): string {
  return `${formatStepRate(ratePercent)} (${formatFlow(calculateFlowMlPerHour(ratePercent, maxFlowMlPerHour))})`;
}

/** Describes what `steps` feed from the profile's current time on. */
export function formatProfileForecast(steps: readonly FeedStep[], pump: Pump): string {
  const lastStep = steps.at(-1);
  if (!lastStep) {
    return 'The profile has no steps.';
  }
  const minute = getProfileMinute(pump);
  const ending =
    lastStep.ratePercent === 0
      ? 'feeds nothing'
      : `holds ${formatPumpRate(lastStep.ratePercent, pump)} until you stop it`;
  if (lastStep.atMinute <= minute) {
    return `The profile is at its last step, which ${ending}.`;
  }
  const volumeMl = calculateFeedVolumeMl(steps, pump.maxFlowMlPerHour, minute, lastStep.atMinute);
  return `Feeds ${formatPumpedVolume(volumeMl, pump)} in the next ${formatDuration((lastStep.atMinute - minute) * MINUTE_MS)}, then ${ending}.`;
}

export function compareProfiles(
  oldSteps: readonly FeedStep[],
  newSteps: readonly FeedStep[],
  pump: Pump,
): SettingChange[] {
  const minute = getProfileMinute(pump);
  const compareMetric = (
    label: string,
    formatMetric: (steps: readonly FeedStep[]) => string,
  ): SettingChange => ({
    label,
    oldValue: formatMetric(oldSteps),
    newValue: formatMetric(newSteps),
  });
  return [
    compareMetric('Steps', (steps) => String(steps.length)),
    compareMetric('Rate at the current minute', (steps) =>
      formatStepRate(getRatePercentAt(steps, minute)),
    ),
    compareMetric('Volume in the next 24 h', (steps) =>
      formatPumpedVolume(
        calculateFeedVolumeMl(steps, pump.maxFlowMlPerHour, minute, minute + 24 * 60),
        pump,
      ),
    ),
  ];
}

/** Names the current step and the next change of a running profile. */
export function formatProfileProgress(steps: readonly FeedStep[], pump: Pump): string {
  const minute = getProfileMinute(pump);
  const stepIndex = findStepIndex(steps, minute);
  const nextStep = steps[stepIndex + 1];
  const position =
    stepIndex === -1 ? 'Before the first step' : `Step ${stepIndex + 1} of ${steps.length}`;
  if (!nextStep) {
    return `${position}. No further change.`;
  }
  return `${position}. Next: ${formatStepRate(nextStep.ratePercent)} in ${formatDuration((nextStep.atMinute - minute) * MINUTE_MS)}.`;
}

export function formatStepRate(ratePercent: number): string {
  return formatExactQuantity(ratePercent, { decimalCount: 1, unit: '%' });
}

export function listStepChanges(
  oldSteps: readonly FeedStep[],
  newSteps: readonly FeedStep[],
): SettingChange[] {
  const minutes = [...new Set([...oldSteps, ...newSteps].map(({ atMinute }) => atMinute))].sort(
    (first, second) => first - second,
  );
  const describeSteps = (steps: readonly FeedStep[]): SettingsDescription =>
    Object.fromEntries(
      minutes.map((minute) => [`Step at minute ${minute}`, formatStepAt(steps, minute)]),
    );
  return listChanges(describeSteps(oldSteps), describeSteps(newSteps));
}

function formatStepAt(steps: readonly FeedStep[], minute: number): string {
  const step = findStep(steps, minute);
  return step ? formatStepRate(step.ratePercent) : 'None';
}

export function formatStepCount(stepCount: number): string {
  return stepCount === 1 ? '1 step' : `${stepCount || 'No'} steps`;
}

/** Formats as "50 steps: 118 mL in 10 h 00 min, then 22.9 %". */
export function summarizeProfile(steps: readonly FeedStep[], pump: Pump): string {
  const lastStep = steps.at(-1);
  if (!lastStep) {
    return formatStepCount(0);
  }
  const volumeMl = calculateFeedVolumeMl(steps, pump.maxFlowMlPerHour, 0, lastStep.atMinute);
  return `${formatStepCount(steps.length)}: ${formatPumpedVolume(volumeMl, pump)} in ${formatDuration(lastStep.atMinute * MINUTE_MS)}, then ${formatStepRate(lastStep.ratePercent)}`;
}
