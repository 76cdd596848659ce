import type { AlarmLimit } from '../../../src/domain/alarms/alarmLimit';
import type { ParameterKey } from '../../../src/domain/parameters/parameter';

const ALL_DISABLED = { lowEnabled: false, highEnabled: false, overshootBand: 0 };

/** The usual limits for an E. coli culture in the 2 L microbial vessel. */
export const INITIAL_ALARM_LIMITS: Record<ParameterKey, Omit<AlarmLimit, 'parameterKey'>> = {
  temp: { low: 36, high: 38, lowEnabled: true, highEnabled: true, overshootBand: 0.5 },
  stirrer: { ...ALL_DISABLED, low: 200, high: 1200, lowEnabled: true },
  pH: { low: 6, high: 8, lowEnabled: true, highEnabled: true, overshootBand: 0.2 },
  DO: { ...ALL_DISABLED, low: 15, high: 100, lowEnabled: true },
  gasFlow: { ...ALL_DISABLED, low: 1, high: 4, lowEnabled: true },
  foam: { ...ALL_DISABLED, low: 0, high: 1, highEnabled: true },
  substrateA: { ...ALL_DISABLED, low: 0, high: 100 },
  substrateB: { ...ALL_DISABLED, low: 0, high: 100 },
  level: { ...ALL_DISABLED, low: 0, high: 1, highEnabled: true },
};
