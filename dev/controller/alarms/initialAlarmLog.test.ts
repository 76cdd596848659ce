import { serializeAlarm } from './alarmRecord';
import { createInitialAlarmLog } from './initialAlarmLog';

const FROM_MS = Date.parse('2027-01-07T08:00:00Z');
const TO_MS = Date.parse('2027-01-07T12:00:00Z');
const RUN_RANGE = { fromMs: FROM_MS, toMs: TO_MS };

test('spaces three different alarms evenly', () => {
  const alarmLog = createInitialAlarmLog(RUN_RANGE, 3, 0);

  const alarms = alarmLog.getHistoryPage({}).records.map(serializeAlarm);

  expect(alarms).toMatchObject([
    { parameterKey: 'temp', type: 'overshoot', raisedAt: '2027-01-07T11:00:00.000Z' },
    { parameterKey: 'DO', type: 'low', raisedAt: '2027-01-07T10:00:00.000Z' },
    { parameterKey: 'foam', type: 'high', raisedAt: '2027-01-07T09:00:00.000Z' },
  ]);
});

test.each([
  [0, []],
  [2, [2, 3]],
])('leaves the newest %d alarms open', (openAlarmCount, expectedIds) => {
  const alarmLog = createInitialAlarmLog(RUN_RANGE, 3, openAlarmCount);

  expect(alarmLog.listOpenAlarms().map(({ id }) => id)).toEqual(expectedIds);
});

test('clears the newest of 50,000 alarms no later than toMs', () => {
  const alarmLog = createInitialAlarmLog(RUN_RANGE, 50_000, 0);

  expect(alarmLog.findAlarm(50_000)?.clearedAtMs).toBeLessThanOrEqual(TO_MS);
});
