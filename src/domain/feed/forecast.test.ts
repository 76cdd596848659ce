import { StandInController } from '../../../dev/controller/StandInController';
import type { Pump } from '../parameters/parameter';
import { HOUR_MS, MINUTE_MS } from '../time';
import {
  calculateDeliveryMs,
  calculateTimeUntilFullMs,
  getOverfillWarning,
  type PumpPlan,
} from './forecast';

/** The pump delivers 100 mL/h at 100 %. */
function createPlan(fields: Partial<Pump>, ratesByMinute: Record<number, number> = {}): PumpPlan {
  const pump = new StandInController({ runHours: 0 }).getParameter('substrateA') as Pump;
  const steps = Object.entries(ratesByMinute).map(([minute, ratePercent]) => ({
    atMinute: Number(minute),
    ratePercent,
  }));
  return { pump: { ...pump, ...fields }, steps };
}

function createFillPlan(volumeMl: number, ...pumpPlans: PumpPlan[]) {
  return { volumeMl, capacityMl: 2000, pumpPlans };
}

const RISING_RATES = { 0: 10, 120: 20, 240: 40 };

describe('a bottle', () => {
  test('of 250 mL lasts 12.5 h at 20 mL/h', () => {
    expect(calculateDeliveryMs([createPlan({ mode: 'auto', setpoint: 20 })], 250)).toBe(
      12.5 * HOUR_MS,
    );
  });

  test('of 200 mL lasts 7.5 h with a rising profile', () => {
    expect(calculateDeliveryMs([createPlan({ mode: 'profile' }, RISING_RATES)], 200)).toBe(
      7.5 * HOUR_MS,
    );
  });

  test('follows a profile from its current time', () => {
    const plan = createPlan({ mode: 'profile', profileElapsedSec: 3 * 3600 }, RISING_RATES);

    expect(calculateDeliveryMs([plan], 100)).toBe(3 * HOUR_MS);
  });

  test('has no forecast while the pump is off', () => {
    expect(calculateDeliveryMs([createPlan({ mode: 'off', setpoint: 20 })], 250)).toBeNull();
  });

  test('has no forecast if the profile ends at 0 first', () => {
    expect(
      calculateDeliveryMs([createPlan({ mode: 'profile' }, { 0: 10, 60: 0 })], 250),
    ).toBeNull();
  });
});

test('two pumps at 20 and 10 mL/h fill the vessel from 1,603 mL in 13 h 14 min', () => {
  const plan = createFillPlan(
    1603,
    createPlan({ mode: 'auto', setpoint: 20 }),
    createPlan({ mode: 'auto', setpoint: 10 }),
  );

  expect(calculateTimeUntilFullMs(plan)).toBe(13 * HOUR_MS + 14 * MINUTE_MS);
});

describe('the overfill warning', () => {
  const IDLE_PLAN = createFillPlan(1000);
  const PUMP_AT_40 = createPlan({ mode: 'auto', setpoint: 40 });

  test.each([
    ['a dose of 2,500 mL', createFillPlan(3500)],
    ['two pumps at 40 %', createFillPlan(1000, PUMP_AT_40, PUMP_AT_40)],
    [
      'a profile that overfills on its second day',
      createFillPlan(1000, createPlan({ mode: 'profile' }, { 0: 20, 1440: 98, 2880: 0 })),
    ],
  ])('is returned for %s', (_name, plan) => {
    expect(getOverfillWarning(IDLE_PLAN, plan)).toMatch(/fills? the vessel/);
  });

  test('is not returned for one pump at 40 %', () => {
    expect(getOverfillWarning(IDLE_PLAN, createFillPlan(1000, PUMP_AT_40))).toBeNull();
  });
});
