import type { Role } from '../src/domain/users/role';
import { sendAsAdmin } from './controllerRequests';
import { createTestEnvironment } from './createTestEnvironment';
import { renderSignedInApp } from './renderApp';
import { pressControl } from './userActions';

/** `path` leads from MAIN to the screen that has the write's `controls`. */
export const OPERATOR_WRITES = [
  { write: 'a setpoint', path: [/^Stirrer/], controls: ['Setpoint', 'Apply'] },
  { write: 'a mode', path: [/^Substrate A/], controls: ['Off', 'Auto', 'Manual', 'Profile'] },
  { write: 'a manual output', path: [/^Stirrer/], controls: ['Manual output', 'Apply output'] },
  { write: 'a dose time', path: [/^Foam/], controls: ['Dose time', 'Apply'] },
  {
    write: 'alarm limits',
    path: [/^pH/, /^Alarm limits/],
    controls: ['Low alarm', 'High alarm', 'Low limit', 'High limit', 'Overshoot band'],
  },
  { write: 'a dose', path: [/^Substrate B/, /^Dose/], controls: ['Volume', 'Dose'] },
  { write: 'the end of a dose', path: [/^Substrate A/], controls: ['Stop the pump'] },
  {
    write: 'a feed profile',
    path: [/^Substrate B/, /^Feed profile/],
    controls: ['Generate steps', 'Add step', 'Minute of step 1', 'Rate of step 1', 'Delete step 1'],
  },
  {
    write: 'a calibration',
    path: ['Calibrate'],
    controls: ['Calibrate pH', 'Correct pH', 'Calibrate Substrate A'],
  },
  {
    write: 'a bottle’s volume',
    path: [/^Substrate B/],
    controls: ['In the bottle now', 'Set the bottle’s volume'],
  },
  { write: 'the run state', path: [/^Run of/], controls: ['End run'] },
  { write: 'a note', path: [/^Run of/], controls: ['Note', 'Add note'] },
  { write: 'an acknowledgement', path: ['ALARM'], controls: ['Acknowledge'] },
];

export const ADMIN_WRITES = [
  {
    write: 'the logger interval',
    path: ['SETTINGS', /^Data logger/],
    controls: ['Interval', 'Apply'],
  },
  { write: 'the logger state', path: ['SETTINGS', /^Data logger/], controls: ['Stop logging'] },
  { write: 'the vessel', path: ['SETTINGS', /^Culture vessel/], controls: ['1 L cell culture'] },
];

export const PID_WRITE = {
  write: 'PID',
  path: [/^pH/, /^PID/],
  controls: ['P', 'I', 'D', 'Deadband'],
};

export const HIDDEN_ADMIN_WRITES = [
  {
    write: 'a new user',
    path: ['SETTINGS', /^Users/, 'Add user', /^Operator/],
    controls: ['Save'],
  },
  {
    write: 'a user',
    path: ['SETTINGS', /^Users/, /^viewer/],
    controls: [/^Operator/, 'Reset password', 'Delete user'],
  },
  { write: 'the network', path: ['SETTINGS', /^Network/, 'Static'], controls: ['Save'] },
];

export async function openScreen(role: Role, path: (string | RegExp)[]) {
  const environment = createTestEnvironment();
  const { controller } = environment;
  controller.holdValue('DO', 14);
  controller.changeParameter('stirrer', { mode: 'manual' });
  controller.changeParameter('substrateA', { mode: 'off' });
  await sendAsAdmin(controller, 'POST /parameters/substrateA/dose', { durationSec: 60 });
  await sendAsAdmin(controller, 'PUT /feed-profiles/substrateB', {
    pumpKey: 'substrateB',
    steps: [{ atMinute: 0, ratePercent: 1 }],
  });
  await renderSignedInApp({ role, environment });
  for (const name of path) {
    await pressControl(name);
  }
}
