import { StandInController } from '../dev/controller/StandInController';
import { createTestEnvironment } from './createTestEnvironment';
import { renderSignedInApp } from './renderApp';
import { fillField, pressControl } from './userActions';

interface WriteKind {
  name: string;
  route: string;
  /** From MAIN to the last press: a control's name, or a field's label with its text. */
  steps: (string | RegExp | [string, string])[];
  buttonName?: string;
  /** Another user's write to the same setting. */
  concurrentWrite?: [string, object];
}

const TEMPERATURE_LIMIT = {
  parameterKey: 'temp',
  low: 36,
  high: 39,
  lowEnabled: true,
  highEnabled: true,
  overshootBand: 0.5,
};

export const WRITE_KINDS: WriteKind[] = [
  {
    name: 'a setpoint',
    route: 'PUT /parameters/temp',
    steps: [/^Temperature/, ['Setpoint', '37.2'], 'Apply'],
    concurrentWrite: ['PUT /parameters/temp', { setpoint: 36.8 }],
  },
  {
    name: 'a mode',
    route: 'PUT /parameters/level',
    steps: [/^Level/, 'Auto'],
    concurrentWrite: ['PUT /parameters/level', { mode: 'auto' }],
  },
  {
    name: 'a dose',
    route: 'POST /parameters/substrateB/dose',
    steps: [/^Substrate B/, /^Dose/, ['Volume', '0.1'], 'Dose'],
    concurrentWrite: ['POST /parameters/substrateB/dose', { durationSec: 1 }],
  },
  {
    name: 'a feed profile',
    route: 'PUT /feed-profiles/substrateB',
    steps: [
      /^Substrate B/,
      /^Feed profile/,
      'Add step',
      ['Minute of step 1', '0'],
      ['Rate of step 1', '5'],
      'Save',
    ],
    concurrentWrite: [
      'PUT /feed-profiles/substrateB',
      { pumpKey: 'substrateB', steps: [{ atMinute: 60, ratePercent: 0 }] },
    ],
  },
  {
    name: 'an alarm limit',
    route: 'PUT /alarm-limits/temp',
    steps: [/^Temperature/, /^Alarm limits/, ['Low limit', '35'], 'Save'],
    concurrentWrite: ['PUT /alarm-limits/temp', TEMPERATURE_LIMIT],
  },
  {
    name: 'PID',
    route: 'PUT /pid/pH',
    steps: [/^pH/, /^PID/, ['P', '30'], 'Save'],
    concurrentWrite: ['PUT /pid/pH', { parameterKey: 'pH', p: 25, i: 300, d: 0, deadband: 0 }],
  },
  {
    name: 'a pH correction',
    route: 'PUT /calibration/pH',
    steps: ['Calibrate', 'Correct pH', 'Sample taken', ['Sample pH', '7.1'], 'Next', 'Save'],
    concurrentWrite: [
      'PUT /calibration/pH',
      { status: 'saved', type: 'pH1pt', points: [{ ref: 7, raw: 0 }], slope: 98.5, zero: 0 },
    ],
  },
  {
    name: 'the logger',
    route: 'PUT /logger',
    steps: ['SETTINGS', /^Data logger/, 'Stop logging'],
    concurrentWrite: ['PUT /logger', { intervalSec: 20 }],
  },
  {
    name: 'the vessel',
    route: 'PUT /vessel',
    steps: ['SETTINGS', /^Culture vessel/, '5 L microbial', /^Stop Temperature/],
    concurrentWrite: ['PUT /vessel', { currentVesselId: 'microbial-1l', stopLoops: true }],
  },
  {
    name: 'a role',
    route: 'PUT /users/viewer',
    steps: ['SETTINGS', /^Users/, /^viewer/, /^Operator/],
    concurrentWrite: ['PUT /users/viewer', { role: 'admin' }],
  },
  {
    name: 'the network',
    route: 'PUT /network',
    steps: ['SETTINGS', /^Network/, 'Remote access', 'Save'],
    concurrentWrite: [
      'PUT /network',
      {
        mode: 'static',
        ip: '10.0.0.42',
        mask: '255.255.255.0',
        gateway: '10.0.0.1',
        remoteEnabled: false,
      },
    ],
  },
  {
    name: 'a new user',
    route: 'POST /users',
    steps: [
      'SETTINGS',
      /^Users/,
      'Add user',
      ['Name', 'trainee'],
      ['Password', 'secret1'],
      ['Repeat the password', 'secret1'],
      'Save',
    ],
  },
  {
    name: 'a deletion',
    route: 'DELETE /users/viewer',
    steps: ['SETTINGS', /^Users/, /^viewer/, 'Delete user'],
    concurrentWrite: ['PUT /users/viewer', { role: 'admin' }],
  },
  { name: 'the end of the run', route: 'PUT /run', steps: [/^Run of/, 'End run'] },
  {
    name: 'a note',
    route: 'POST /events',
    steps: [/^Run of/, ['Note', 'Induced']],
    buttonName: 'Add note',
  },
  {
    name: 'a sample',
    route: 'POST /events',
    steps: [/^Run of/, 'Add sample', ['OD600', '50']],
    buttonName: 'Save',
  },
  {
    name: 'a bottle’s volume',
    route: 'PUT /setup',
    steps: [/^Substrate A/, ['In the bottle now', '500'], 'Set the bottle’s volume'],
  },
  {
    name: 'a setpoint with its alarm limit',
    route: 'PUT /setup',
    steps: [/^Temperature/, ['Setpoint', '30'], 'Apply', /^Also move/],
    concurrentWrite: ['PUT /alarm-limits/temp', TEMPERATURE_LIMIT],
  },
  {
    name: 'an acknowledgement',
    route: 'POST /alarms/3/ack',
    steps: ['ALARM'],
    buttonName: 'Acknowledge',
  },
];

/** Ends before the press that sends the write. */
export async function prepareWriteKind({ steps }: Pick<WriteKind, 'steps'>) {
  const environment = createTestEnvironment(new StandInController({ openAlarmCount: 1 }));
  environment.controller.setWriteDelayMs(0);
  await renderSignedInApp({ role: 'admin', environment });
  await followSteps(steps);
  return environment;
}

export async function followSteps(steps: WriteKind['steps']) {
  for (const step of steps) {
    await (Array.isArray(step) ? fillField(...step) : pressControl(step));
  }
}

export function getWriteKind(name: string) {
  return WRITE_KINDS.find((kind) => kind.name === name)!;
}
