import * as fc from 'fast-check';

import { runSequence, type SequenceResult } from './runSequence';
import { sequenceArbitrary } from './sequenceArbitrary';

const RUN_COUNT = Number(process.env.FAULT_RUN_COUNT ?? 60);
const SEED = Number(process.env.FAULT_SEED ?? 1);

const results: SequenceResult[] = [];

beforeAll(
  async () => {
    // The default bias towards small values would spend a short run on trivial sequences.
    for (const steps of fc.sample(sequenceArbitrary, {
      numRuns: RUN_COUNT,
      seed: SEED,
      unbiased: true,
    })) {
      jest.useFakeTimers({ now: new Date('2027-01-07T17:00:00Z') });
      results.push(await runSequence(steps));
    }
  },
  60_000 + RUN_COUNT * 1000,
);

/** Fails if no sequence is relevant, and names the steps of the first that violates the property. */
function checkProperty(
  isRelevant: (result: SequenceResult) => boolean,
  assertResult: (result: SequenceResult) => void,
) {
  const relevantResults = results
    .filter(isRelevant)
    .sort((first, second) => first.steps.length - second.steps.length);
  expect(relevantResults.length).toBeGreaterThan(0);
  for (const result of relevantResults) {
    try {
      assertResult(result);
    } catch (error) {
      throw new Error(`${(error as Error).message}\nSteps: ${fc.stringify(result.steps)}`);
    }
  }
}

test('the displayed setpoint is one that the controller reported', () => {
  checkProperty(
    ({ displayedSetpoint }) => displayedSetpoint !== undefined,
    ({ displayedSetpoint, reportedSetpoints }) =>
      expect(reportedSetpoints).toContain(displayedSetpoint),
  );
});

test('a setpoint change is confirmed only after the controller has reported it', () => {
  checkProperty(
    ({ confirmations }) => confirmations.length > 0,
    ({ confirmations }) =>
      confirmations.forEach(({ setpoint, reportedSetpoints }) =>
        expect(reportedSetpoints).toContain(setpoint),
      ),
  );
});

test('no write is sent while the data is stale', () => {
  checkProperty(
    ({ writeCount }) => writeCount > 0,
    ({ staleWriteRoutes }) => expect(staleWriteRoutes).toEqual([]),
  );
});

test('no dose or note is applied twice', () => {
  checkProperty(
    ({ additionTexts }) => additionTexts.length > 0,
    ({ additionTexts }) => expect(additionTexts).toEqual([...new Set(additionTexts)]),
  );
});

test('a note whose outcome is known is stored exactly if it is reported as applied', () => {
  checkProperty(
    ({ notes }) => notes.length > 0,
    ({ notes, additionTexts }) =>
      notes
        .filter(({ status }) => status !== 'unknown')
        .forEach(({ text, status }) =>
          expect(additionTexts.includes(text)).toBe(['applied', 'appliedEarlier'].includes(status)),
        ),
  );
});

test('a calibration that was left is cancelled after the reconnect', () => {
  checkProperty(
    ({ hasLeftCalibration }) => hasLeftCalibration,
    ({ isCalibrationInProgress }) => expect(isCalibrationInProgress).toBe(false),
  );
});

test('the open alarms equal the controller’s after the reconnect', () => {
  checkProperty(
    ({ expectedAlarms }) => expectedAlarms.length > 0,
    ({ openAlarms, expectedAlarms }) =>
      expect(new Set(openAlarms)).toEqual(new Set(expectedAlarms)),
  );
});

test('a critical alarm of a reachable controller rings within 35 s unless it is silenced', () => {
  checkProperty(
    ({ alarmRingSamples }) => alarmRingSamples.length > 0,
    ({ alarmRingSamples }) => expect(alarmRingSamples).not.toContain(false),
  );
});

test('a loss of monitoring rings within 4 min unless it is silenced', () => {
  checkProperty(
    ({ lossRingSamples }) => lossRingSamples.length > 0,
    ({ lossRingSamples }) => expect(lossRingSamples).not.toContain(false),
  );
});

test('no token or password reaches storage', () => {
  checkProperty(
    ({ storedText }) => storedText !== '',
    ({ secrets, storedText }) =>
      secrets.forEach((secret) => expect(storedText).not.toContain(secret)),
  );
});

test.each([
  ['request', { remainingRoutes: [] }],
  ['timer', { timerCount: 0 }],
  ['notification', { remainingTitles: [] }],
  ['ringing', { isRingingAfterSignOut: false }],
])('no %s outlives sign-out', (_, expected) => {
  checkProperty(
    () => true,
    (result) => expect(result).toMatchObject(expected),
  );
});
