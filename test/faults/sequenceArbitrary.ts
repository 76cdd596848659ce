import * as fc from 'fast-check';

import { CONNECTION_MODES, type ConnectionMode } from '../../dev/controller/state';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { type Fault, FAULT_TYPES } from './FaultInjector';

const MAX_STEP_COUNT = 10;

const WRITE_TYPES = [
  'startDose',
  'addNote',
  'acknowledgeAlarm',
  'confirmAgain',
  'changeAlarmLimit',
  'startAndLeaveCalibration',
] as const;
const SESSION_END_TYPES = ['signOut', 'reboot', 'expireSessions'] as const;
const OTHER_TYPES = [
  'renewSession',
  'toggleBackground',
  'acknowledgeAsSecondUser',
  'doseAsSecondUser',
  'silencePhone',
] as const;

export type Action =
  | { type: (typeof WRITE_TYPES | typeof SESSION_END_TYPES | typeof OTHER_TYPES)[number] }
  | { type: 'changeSetpoint' | 'changeSetpointAsSecondUser'; setpoint: number }
  | { type: 'holdPh'; value: number | null }
  | { type: 'setConnectionMode'; mode: ConnectionMode }
  | { type: 'shiftPhoneClock'; shiftMs: number };

export interface Step {
  /** Null keeps the fault of an earlier step. */
  fault: Fault | null;
  action: Action;
  /** The time until the next step; the action's requests can still be in flight then. */
  durationMs: number;
}

const setpointArbitrary = fc.integer({ min: 350, max: 390 }).map((tenths) => tenths / 10);

const setpointChangeArbitrary = fc.record({
  type: fc.constant('changeSetpoint'),
  setpoint: setpointArbitrary,
});

const secondUserChangeArbitrary = fc.record({
  type: fc.constant('changeSetpointAsSecondUser'),
  setpoint: setpointArbitrary,
});

/** In range, low, high, and a sensor fault. */
const phArbitrary = fc.record({
  type: fc.constant('holdPh'),
  value: fc.constantFrom(7, 5, 9, null),
});

const connectionModeArbitrary = fc.record({
  type: fc.constant('setConnectionMode'),
  mode: fc.constantFrom(...CONNECTION_MODES),
});

const clockShiftArbitrary = fc.record({
  type: fc.constant('shiftPhoneClock'),
  shiftMs: fc.constantFrom(MINUTE_MS, -MINUTE_MS, 9 * HOUR_MS, -9 * HOUR_MS),
});

const actionArbitrary: fc.Arbitrary<Action> = fc.oneof(
  { weight: 3, arbitrary: setpointChangeArbitrary },
  { weight: 9, arbitrary: fc.record({ type: fc.constantFrom(...WRITE_TYPES) }) },
  { weight: 3, arbitrary: phArbitrary },
  { weight: 5, arbitrary: fc.record({ type: fc.constantFrom(...OTHER_TYPES) }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constantFrom(...SESSION_END_TYPES) }) },
  { weight: 1, arbitrary: secondUserChangeArbitrary },
  { weight: 2, arbitrary: connectionModeArbitrary },
  { weight: 1, arbitrary: clockShiftArbitrary },
);

const faultArbitrary: fc.Arbitrary<Fault> = fc.record({
  type: fc.constantFrom(...FAULT_TYPES),
  routePattern: fc.constantFrom(/./, /^GET/, /^(POST|PUT)/, /^GET \/parameters/, /^GET \/alarms/),
  requestCount: fc.constantFrom(1, 2, 3, 9),
  // The last two are just below and above the request timeout.
  delayMs: fc.constantFrom(0, 300, 1500, 4900, 6000),
});

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  fault: fc.option(faultArbitrary, { freq: 2 }),
  action: actionArbitrary,
  durationMs: fc.oneof(
    { weight: 12, arbitrary: fc.constantFrom(0, 100, 400, 1000, 2000, 4500) },
    { weight: 2, arbitrary: fc.constantFrom(40_000, 40_000, 250_000) },
  ),
});

export const sequenceArbitrary = fc.array(stepArbitrary, {
  minLength: 1,
  maxLength: MAX_STEP_COUNT,
});
