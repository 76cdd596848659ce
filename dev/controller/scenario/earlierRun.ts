import { createRun, readRunRecord } from '../records/runs';
import { getProfileRatePercent } from '../simulation/pumps';
import type { ControllerState } from '../state';
import { formatTimestamp, HOUR_MS, MINUTE_MS } from '../time';
import { createRunningControlLoops } from './initialControlLoops';
import { createProbes } from './initialProbes';
import { addTimeline, type TimelineEntry } from './pastEvents';
import { addRunSamples, type Curves } from './pastSamples';

const RUN_START = { name: 'Expression at 30 °C', startVolumeMl: 1200 };
const SETPOINTS = { temp: 30, stirrer: 600, pH: 6.8, DO: 40, gasFlow: 1.5, substrateA: 0 };
const DURATION_MS = 24 * HOUR_MS;
const UPTIME_AFTER_RUN_MS = MINUTE_MS;
const ALARM_CAUSE = { parameterKey: 'gasFlow', type: 'low', value: 0.8, limit: 1 } as const;
const ALARM_START_MS = 14 * HOUR_MS;
const ALARM_END_MS = ALARM_START_MS + 9 * MINUTE_MS;
const NOTE_TEXT = 'Exhaust filter was wet; replaced it';
const DO_CONTROL_START_PROGRESS = 0.35;
const FEED_STEPS = [
  { atMinute: 0, ratePercent: 0 },
  { atMinute: 600, ratePercent: 4 },
  { atMinute: 900, ratePercent: 7 },
  { atMinute: 1200, ratePercent: 10 },
];
/** What `FEED_STEPS` deliver in `DURATION_MS` with a maximum flow of 100 mL/h. */
const FED_VOLUME_ML = 95;

const CURVES: Curves = {
  DO: (progress) =>
    100 - (100 - SETPOINTS.DO) * Math.min(progress / DO_CONTROL_START_PROGRESS, 1) ** 2,
  substrateA: (progress) => getProfileRatePercent(FEED_STEPS, progress * DURATION_MS),
};

const TIMELINE: TimelineEntry[] = [
  { progress: 0, text: 'Run started' },
  { progress: 0.05, od600: 0.46, dilutionFactor: 1, glucose: 9.9 },
  { progress: 0.25, od600: 0.54, dilutionFactor: 5, glucose: 8 },
  { progress: 0.4, od600: 0.52, dilutionFactor: 20, glucose: 1.5 },
  { progress: ALARM_END_MS / DURATION_MS, text: NOTE_TEXT, type: 'note' },
  { progress: 0.7, od600: 0.52, dilutionFactor: 50, glucose: 0.1 },
  { progress: 0.95, od600: 0.47, dilutionFactor: 100, glucose: 0.2 },
  { progress: 1, text: 'Run ended' },
];

/** Adds an ended fed-batch at 30 °C that followed a feed profile. The controller was then off. */
export function addEarlierRun(state: ControllerState, fromMs: number): void {
  const toMs = fromMs + DURATION_MS;
  const controlLoops = createRunningControlLoops(SETPOINTS);
  const { temp, substrateA } = controlLoops;
  temp.alarmLimit = { ...temp.alarmLimit, low: 29, high: 31 };
  substrateA.mode = 'profile';
  substrateA.pump = { ...substrateA.pump, feedSteps: FEED_STEPS, totalVolumeMl: FED_VOLUME_ML };
  const probes = createProbes(fromMs);
  const pastState = { ...state, bootedAtMs: fromMs, currentTimeMs: fromMs, controlLoops, probes };

  const run = createRun(pastState, 'operator', RUN_START);
  run.record = { ...readRunRecord(pastState, run), endedAt: formatTimestamp(toMs) };
  state.runs.push(run);
  const alarm = state.alarmLog.raiseAlarm(ALARM_CAUSE, fromMs + ALARM_START_MS);
  state.alarmLog.clearAlarm(alarm, fromMs + ALARM_END_MS);
  state.alarmLog.acknowledgeAlarms([alarm], 'operator', fromMs + ALARM_END_MS);
  addTimeline(state, run, { fromMs, toMs }, TIMELINE);
  addRunSamples(pastState, { fromMs, toMs }, CURVES);
  state.history.removeRange({ fromMs: toMs + UPTIME_AFTER_RUN_MS, toMs: state.bootedAtMs });
}
