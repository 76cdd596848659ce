import { createRunRecord } from '../records/runRecord';
import type { ControllerState } from '../state';
import { HOUR_MS } from '../time';
import { createRunningControlLoops } from './initialControlLoops';
import { convertProgressToTimeMs, OPERATOR_CHANGE, OPERATOR_NOTE, type PastRun } from './pastRun';

const DO_CONTROL_START_PROGRESS = 0.3;
const GAS_FLOW_STEP_PROGRESS = 0.35;
const BATCH_END_PROGRESS = 0.4;
const FEED_START_PROGRESS = 0.42;
const SECOND_STIRRER_STEP_PROGRESS = 0.75;
const PH_CYCLE_COUNT = 10;
const NOTE_AGE_MS = 2 * HOUR_MS;

/** Each curve ends at the initial value of its control loop. */
const CURVES: PastRun['curves'] = {
  temp: () => 37,
  stirrer: calculateStirrerSpeed,
  pH: (progress) => 7 + 0.02 * Math.sin(2 * Math.PI * PH_CYCLE_COUNT * progress),
  DO: calculateDissolvedOxygen,
  gasFlow: (progress) => (progress < GAS_FLOW_STEP_PROGRESS ? 1.2 : 2),
  foam: () => 0,
  substrateA: calculateFeedRate,
  substrateB: () => 0,
  level: () => 0,
};

const CULTURE_SAMPLES = [
  { progress: 0.05, od600: 0.48, dilutionFactor: 1, glucose: 9.8 },
  { progress: 0.2, od600: 0.39, dilutionFactor: 5, glucose: 8.6 },
  { progress: 0.375, od600: 0.51, dilutionFactor: 20, glucose: 1.7 },
  { progress: 0.65, od600: 0.5, dilutionFactor: 50, glucose: 0.1 },
  { progress: 0.85, od600: 0.4, dilutionFactor: 100, glucose: 0.1 },
];

/** Describes a fed-batch at 37 °C that is still in progress. */
export function createCurrentRun(state: ControllerState, startedAtMs: number): PastRun {
  const range = { fromMs: startedAtMs, toMs: state.currentTimeMs };
  const controlLoops = createRunningControlLoops();
  controlLoops.stirrer.setpoint = CURVES.stirrer(0);
  controlLoops.gasFlow.setpoint = CURVES.gasFlow(0);
  controlLoops.substrateA.setpoint = CURVES.substrateA(FEED_START_PROGRESS);
  controlLoops.substrateA.mode = 'off';
  return {
    record: createRunRecord({ ...state, currentTimeMs: startedAtMs, controlLoops }, 'operator'),
    range,
    curves: CURVES,
    cultureSamples: CULTURE_SAMPLES,
    events: [
      { ...OPERATOR_CHANGE, timeMs: startedAtMs, text: 'Run started' },
      {
        ...OPERATOR_CHANGE,
        timeMs: convertProgressToTimeMs(range, FEED_START_PROGRESS),
        parameterKey: 'substrateA',
        text: 'Substrate A mode changed from Off to Auto',
      },
      { ...OPERATOR_NOTE, timeMs: range.toMs - NOTE_AGE_MS, text: 'Refilled the base bottle' },
    ],
  };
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

/** Rises exponentially from 5 to 20 %. */
function calculateFeedRate(progress: number): number {
  const feedProgress = (progress - FEED_START_PROGRESS) / (1 - FEED_START_PROGRESS);
  return feedProgress < 0 ? 0 : 5 * 4 ** feedProgress;
}
