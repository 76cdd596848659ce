import type { ProbeKey } from '../../../src/domain/calibration/calibration';
import type { ParameterKey, PumpKey } from '../../../src/domain/parameters/parameter';
import { PROBE_KEYS } from '../calibration/probe';
import { PARAMETER_KEYS, PUMP_KEYS } from '../simulation/parameterModels';
import { RefusalError } from './RefusalError';

export function parseParameterKey(pathSegment: string): ParameterKey {
  return parsePathKey(pathSegment, PARAMETER_KEYS, 'parameter');
}

export function parseProbeKey(pathSegment: string): ProbeKey {
  return parsePathKey(pathSegment, PROBE_KEYS, 'probe');
}

export function parsePumpKey(pathSegment: string): PumpKey {
  return parsePathKey(pathSegment, PUMP_KEYS, 'substrate pump');
}

function parsePathKey<Key extends string>(
  pathSegment: string,
  keys: readonly Key[],
  resourceName: string,
): Key {
  const key = keys.find((candidate) => candidate === pathSegment);
  if (key === undefined) {
    throw new RefusalError('NOT_FOUND', `This controller has no ${resourceName} "${pathSegment}".`);
  }
  return key;
}
