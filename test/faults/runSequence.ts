import { fetchEvents } from '../../src/api/eventsApi';
import type { Alarm } from '../../src/domain/alarms/alarm';
import { HOUR_MS } from '../../src/domain/time';
import { createFaultEnvironment, type FaultEnvironment } from './createFaultEnvironment';
import { CREDENTIALS } from './Operator';
import { runStep } from './runStep';
import type { Step } from './sequenceArbitrary';

/** Runs `steps`, lets the app recover, signs out, and returns what was observed at each stage. */
export async function runSequence(steps: Step[]) {
  const environment = await createFaultEnvironment();
  for (const step of steps) {
    await runStep(environment, step);
  }
  return {
    steps,
    ...observeFaults(environment),
    ...(await observeRecovery(environment)),
    ...(await observeSignOut(environment)),
  };
}

export type SequenceResult = Awaited<ReturnType<typeof runSequence>>;

function observeFaults({ authenticationStore, monitor, operator, ringMonitor }: FaultEnvironment) {
  const parameter = authenticationStore.sessionStores?.parameterStore.findParameter('temp');
  return {
    displayedSetpoint: parameter?.setpoint,
    reportedSetpoints: [...new Set(monitor.reportedSetpoints)],
    confirmations: operator.confirmations,
    writeCount: operator.writes.length,
    staleWriteRoutes: monitor.staleWriteRoutes,
    alarmRingSamples: ringMonitor.alarmSamples,
    lossRingSamples: ringMonitor.lossSamples,
  };
}

/** New requests succeed again, while those in flight keep their fault. */
async function observeRecovery({
  authenticationStore,
  controller,
  device,
  injector,
  operator,
}: FaultEnvironment) {
  injector.setFault(null);
  controller.setConnectionMode('online');
  if (device.getAppState() !== 'active') {
    device.setAppState('active');
  }
  await jest.advanceTimersByTimeAsync(16_000);
  await operator.signIn();
  const { sessionStores, monitoringStores } = authenticationStore;
  const { alarmLog, probes } = controller.state;
  // Behind a low or high alarm, an overshoot changes no alarm state, so its changes take up to 10 s.
  const isDue = ({ id, type }: Alarm) => {
    const { raisedAt, clearedAt } = alarmLog.alarms[Number(id)];
    return (
      type !== 'overshoot' ||
      Date.parse(clearedAt ?? raisedAt) < controller.state.currentTimeMs - 10_000
    );
  };
  const alarms = {
    openAlarms: sessionStores!.alarmStore.openAlarms.filter(isDue),
    expectedAlarms: alarmLog
      .listOpenAlarms()
      .filter(isDue)
      .map((alarm) => ({ ...alarm })),
  };

  const { items: events } = await fetchEvents(monitoringStores!.client, {});
  return {
    ...alarms,
    additionTexts: events
      .filter(({ text, userName }) => userName === 'operator' && /dose of|^Note/.test(text))
      .map(({ text }) => text),
    notes: operator.writes
      .filter(({ operation }) => operation.setting === 'Note')
      .map(({ operation, status }) => ({ text: operation.value as string, status })),
    hasLeftCalibration: operator.calibrationSession === sessionStores,
    isCalibrationInProgress: probes.level.inProgress !== undefined,
  };
}

async function observeSignOut({
  http,
  notifications,
  operator,
  ringer,
  storage,
}: FaultEnvironment) {
  await operator.signOut();
  const tokens = http.requests.flatMap(
    ({ options }) => options.headers.Authorization?.replace('Bearer ', '') ?? [],
  );
  const timerCount = jest.getTimerCount();
  // The client aborts the signal of every request that has ended.
  const openRequests = http.requests.filter(({ options }) => !options.signal.aborted);
  http.clearRequests();
  await jest.advanceTimersByTimeAsync(24 * HOUR_MS);
  return {
    secrets: [...new Set([CREDENTIALS.password, ...tokens])],
    storedText: [...storage.items].join(),
    timerCount,
    remainingRoutes: [...openRequests, ...http.requests].map(({ route }) => route),
    remainingTitles: notifications.getDisplayedTitles(),
    isRingingAfterSignOut: ringer.isRinging,
  };
}
