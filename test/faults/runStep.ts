import { ApiError } from '../../src/domain/errors/ApiError';
import type { FaultEnvironment } from './createFaultEnvironment';
import type { Action, Step } from './sequenceArbitrary';

/** If the session has ended, the operator first tries to sign in again. */
export async function runStep(environment: FaultEnvironment, { fault, action, durationMs }: Step) {
  if (fault) {
    environment.injector.setFault(fault);
  }
  await environment.operator.signIn().catch(ignoreApiError);
  await startAction(environment, action);
  await jest.advanceTimersByTimeAsync(durationMs);
}

async function startAction(
  { clock, controller, device, operator }: FaultEnvironment,
  action: Action,
) {
  switch (action.type) {
    case 'changeSetpoint':
      void operator.changeSetpoint(action.setpoint).catch(ignoreApiError);
      break;
    case 'startDose':
    case 'addNote':
    case 'acknowledgeAlarm':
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
