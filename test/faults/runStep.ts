import type { StandInController } from '../../dev/controller/StandInController';
import { ApiError } from '../../src/domain/errors/ApiError';
import { sendAsAdmin } from '../controllerRequests';
import type { FaultEnvironment } from './createFaultEnvironment';
import type { Action, Step } from './sequenceArbitrary';

const SAMPLE_INTERVAL_MS = 1000;

/** If the session has ended, the operator first tries to sign in again. */
export async function runStep(environment: FaultEnvironment, { fault, action, durationMs }: Step) {
  if (fault) {
    environment.injector.setFault(fault);
  }
  await environment.operator.signIn().catch(ignoreApiError);
  await startAction(environment, action);
  environment.ringMonitor.takeSample();
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= SAMPLE_INTERVAL_MS) {
    await jest.advanceTimersByTimeAsync(Math.min(remainingMs, SAMPLE_INTERVAL_MS));
    environment.ringMonitor.takeSample();
  }
}

async function startAction(
  { clock, controller, device, operator, ringMonitor }: FaultEnvironment,
  action: Action,
) {
  switch (action.type) {
    case 'changeSetpoint':
      operator.changeSetpoint(action.setpoint);
      break;
    case 'startDose':
    case 'addNote':
    case 'acknowledgeAlarm':
    case 'confirmAgain':
      operator[action.type]();
      break;
    case 'silencePhone':
      ringMonitor.silencePhone();
      break;
    case 'doseAsSecondUser': {
      const server = {
        fetch: (url: string, init?: RequestInit) =>
          clock.runAtControllerTime(() => controller.fetch(url, init)),
      } as StandInController;
      // The controller refuses it during another dose, and is unreachable in some connection modes.
      void Promise.allSettled([
        sendAsAdmin(server, 'POST /parameters/substrateB/dose', { durationSec: 15 }),
      ]);
      break;
    }
    case 'changeAlarmLimit':
    case 'startAndLeaveCalibration':
    case 'renewSession':
      void operator[action.type]().catch(ignoreApiError);
      break;
    case 'signOut':
      await operator.signOut();
      break;
    case 'toggleBackground':
      device.setAppState(device.getAppState() === 'active' ? 'background' : 'active');
      break;
    case 'shiftPhoneClock':
      clock.shiftTime(action.shiftMs);
      break;
    case 'changeSetpointAsSecondUser':
      clock.runAtControllerTime(() =>
        controller.changeParameter('temp', { setpoint: action.setpoint }),
      );
      break;
    case 'acknowledgeAsSecondUser':
      clock.runAtControllerTime(() => controller.acknowledgeAlarms('admin'));
      break;
    case 'holdPh':
      clock.runAtControllerTime(() => controller.holdValue('pH', action.value));
      break;
    case 'reboot':
      clock.runAtControllerTime(() => controller.reboot());
      break;
    case 'expireSessions':
      clock.runAtControllerTime(() => controller.expireSessions());
      break;
    case 'setConnectionMode':
      controller.setConnectionMode(action.mode);
      break;
  }
}

/** A screen would show an `ApiError`; any other error is a defect. */
function ignoreApiError(error: unknown) {
  if (!(error instanceof ApiError)) {
    throw error;
  }
}
