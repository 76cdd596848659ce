import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import { getLabel } from '../parameters';
import { createRun } from '../records/runs';
import type { ControllerState } from '../state';
import { HOUR_MS } from '../time';
import { createRunningControlLoops } from './initialControlLoops';
import { addPastAlarms } from './pastAlarms';
import { addTimeline, type TimelineEntry } from './pastEvents';
import { addRunSamples, type Curves } from './pastSamples';

const DO_CONTROL_START_PROGRESS = 0.3;
const GAS_FLOW_STEP_PROGRESS = 0.35;
const BATCH_END_PROGRESS = 0.4;
const FEED_START_PROGRESS = 0.42;
const SECOND_STIRRER_STEP_PROGRESS = 0.75;
const PH_CYCLE_COUNT = 10;
const GROWTH_PER_HOUR = 0.122;

/** Each ends at the setpoint of its control loop. */
const CURVES: Curves = {
  stirrer: calculateStirrerSpeed,
  pH: (progress) => 7 + 0.02 * Math.sin(2 * Math.PI * PH_CYCLE_COUNT * progress),
  DO: calculateDissolvedOxygen,
  gasFlow: (progress) => (progress < GAS_FLOW_STEP_PROGRESS ? 1.2 : 2),
};

const TIMELINE: TimelineEntry[] = [
  { progress: 0, text: 'Run started' },
  { progress: 0.05, od600: 0.48, dilutionFactor: 1, glucose: 9.8 },
  { progress: 0.2, od600: 0.39, dilutionFactor: 5, glucose: 8.6 },
  createChange(DO_CONTROL_START_PROGRESS, 'stirrer', 'setpoint changed from 400 to 650 rpm'),
  createChange(GAS_FLOW_STEP_PROGRESS, 'gasFlow', 'setpoint changed from 1.20 to 2.00 L/min'),
  { progress: 0.375, od600: 0.51, dilutionFactor: 20, glucose: 1.7 },
  createChange(FEED_START_PROGRESS, 'substrateA', 'mode changed from Off to Auto'),
  { progress: 0.65, od600: 0.5, dilutionFactor: 50, glucose: 0.1 },
  createChange(SECOND_STIRRER_STEP_PROGRESS, 'stirrer', 'setpoint changed from 650 to 800 rpm'),
  { progress: 0.85, od600: 0.4, dilutionFactor: 100, glucose: 0.1 },
  // 2 h ago in the default run of 18 h.
  { progress: 16 / 18, text: 'Refilled the base bottle', type: 'note' },
];

export interface HistoryOptions {
  /** The number of cleared alarms in the current run. */
  pastAlarmCount?: number;
  /** How many of the newest of those alarms are unacknowledged. */
  openAlarmCount?: number;
  /** If set, this number of notes in that run replaces all events, including samples. */
  pastEventCount?: number;
}

/** Adds the history of a fed-batch at 37 °C that is still in progress. */
export function addCurrentRun(
  state: ControllerState,
  startedAtMs: number,
  { pastAlarmCount = 3, openAlarmCount = 0, pastEventCount }: HistoryOptions,
): void {
  const runRange = { fromMs: startedAtMs, toMs: state.currentTimeMs };
  const runHours = (runRange.toMs - runRange.fromMs) / HOUR_MS;
  const substrateA = (progress: number): number => calculateFeedRate(progress, runHours);
  const controlLoops = createRunningControlLoops({ stirrer: 400, gasFlow: 1.2, substrateA: 5 });
  controlLoops.substrateA.mode = 'off';
  const run = createRun({ ...state, currentTimeMs: startedAtMs, controlLoops }, 'operator', {});
  state.runs.push(run);
  addPastAlarms(state.alarmLog, runRange, pastAlarmCount, openAlarmCount);
  addRunSamples(state, runRange, { ...CURVES, substrateA });
  if (pastEventCount === undefined) {
    addTimeline(state, run, runRange, TIMELINE);
  } else {
    state.eventLog = [];
    state.runs.forEach((pastRun) => (pastRun.sampleEvents = []));
    addTimeline(state, run, runRange, createNotes(pastEventCount));
  }
}

function createChange(progress: number, parameterKey: ParameterKey, text: string): TimelineEntry {
  return { progress, parameterKey, text: `${getLabel(parameterKey)} ${text}` };
}

function createNotes(noteCount: number): TimelineEntry[] {
  return Array.from({ length: noteCount }, (_, index) => ({
    progress: (index + 1) / (noteCount + 1),
    text: `Sample ${index + 1}`,
    type: 'note',
  }));
}

function calculateStirrerSpeed(progress: number): number {
  if (progress < DO_CONTROL_START_PROGRESS) {
    return 400;
  }
  return progress < SECOND_STIRRER_STEP_PROGRESS ? 650 : 800;
}

/** Falls from 100 to 30 % as the culture grows, and spikes when the batch substrate is used up. */
function calculateDissolvedOxygen(progress: number): number {
  if (progress < DO_CONTROL_START_PROGRESS) {
    return 100 - 70 * (progress / DO_CONTROL_START_PROGRESS) ** 2;
  }
  return progress >= BATCH_END_PROGRESS && progress < FEED_START_PROGRESS ? 85 : 30;
}

/** Rises exponentially to 20 %, so that even a long run does not overfill the vessel. */
function calculateFeedRate(progress: number, runHours: number): number {
  const remainingHours = (1 - progress) * runHours;
  return progress < FEED_START_PROGRESS ? 0 : 20 * Math.exp(-GROWTH_PER_HOUR * remainingHours);
}
