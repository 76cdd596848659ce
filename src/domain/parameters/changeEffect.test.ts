import { StandInController } from '../../../dev/controller/StandInController';
import { describeChangeEffect } from './changeEffect';

test.each([
  ['auto', 'setpoint'],
  ['manual', 'output'],
] as const)('gives the rate of a pump in %s mode from its new %s', (mode, field) => {
  const pump = { ...new StandInController().getParameter('substrateA'), mode };

  expect(describeChangeEffect(pump, { field, value: 40 }, [])).toBe(
    'The pump will run at 40.0\u00A0% (40.0\u00A0mL/h).',
  );
});
