import type { ControllerState } from './state';
import { isUserLocked } from './users';

/** Increments `settingsRevision` if a setting differs from the previous call, whatever changed it. */
export function updateSettingsRevision(state: ControllerState): void {
  const { controlLoops, probes, logger, currentVesselId, network, users, runs } = state;
  const loops = Object.values(controlLoops);
  const settingsSnapshot = JSON.stringify([
    loops.map((loop) => [loop.pidSettings, loop.alarmLimit, loop.pump?.feedSteps]),
    Object.values(probes).map((probe) => [probe.saved, probe.inProgress?.userName]),
    [logger.intervalSec, logger.isRunning, logger.files.length],
    currentVesselId,
    network,
    users.map((user) => [user.name, user.role, isUserLocked(user)]),
    runs.map((run) => run.sampleEvents.length),
  ]);
  if (settingsSnapshot !== state.settingsSnapshot) {
    state.settingsSnapshot = settingsSnapshot;
    state.settingsRevision += 1;
  }
}
