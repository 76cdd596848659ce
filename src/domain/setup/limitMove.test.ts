import { StandInController } from '../../../dev/controller/StandInController';
import type { ParameterKey } from '../parameters/parameter';
import { type LimitMove, planLimitMoves } from './limitMove';

const LIMIT = {
  parameterKey: 'temp',
  low: 36,
  high: 38,
  lowEnabled: true,
  highEnabled: true,
  overshootBand: 0.5,
} as const;

function createParameter(key: ParameterKey, setpoint: number) {
  return { ...new StandInController({ runHours: 0 }).getParameter(key), setpoint };
}

function listNewLimits(moves: LimitMove[]) {
  return moves.map(({ newLimit }) => newLimit);
}

test.each([
  {
    name: 'by the same amount',
    key: 'temp',
    limits: { low: 35, high: 38 },
    from: 37,
    to: 25,
    expected: [23, 26],
  },
  {
    name: 'after a mistyped setpoint',
    key: 'temp',
    limits: {},
    from: 52,
    to: 25,
    expected: [24, 26],
  },
  {
    name: 'for a setpoint that is sent again',
    key: 'temp',
    limits: {},
    from: 25,
    to: 25,
    expected: [24, 26],
  },
  {
    name: 'within the vessel’s range',
    key: 'DO',
    limits: { low: 15, high: 70 },
    from: 30,
    to: 75,
    expected: [60, 87.5],
  },
] as const)('moves the limits $name', ({ key, limits, from, to, expected }) => {
  expect(
    listNewLimits(planLimitMoves(createParameter(key, from), { ...LIMIT, ...limits }, to, [])),
  ).toEqual(expected);
});

test('preserves the distance of a pending move through a second change', () => {
  const [, highMove] = planLimitMoves(createParameter('temp', 37), LIMIT, 30, []);

  const moves = planLimitMoves(createParameter('temp', 30), { ...LIMIT, low: 29 }, 25, [highMove]);

  expect(listNewLimits(moves)).toEqual([24, 26]);
});
