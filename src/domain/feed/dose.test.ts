import type { Pump } from '../parameters/parameter';
import { planDose } from './dose';

test('plans 1.5 s for 1.5 mL at 3,600 mL/h', () => {
  expect(planDose(1.5, { maxFlowMlPerHour: 3600 } as Pump)).toEqual({
    durationSec: 1.5,
    volumeMl: 1.5,
  });
});
