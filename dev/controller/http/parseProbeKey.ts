import type { ProbeKey } from '../../../src/domain/calibration';
import { isProbeKey } from '../calibration/probe';
import { RefusalError } from './RefusalError';

export function parseProbeKey(pathSegment: string): ProbeKey {
  if (!isProbeKey(pathSegment)) {
    throw new RefusalError('NOT_FOUND', `This controller has no probe "${pathSegment}".`);
  }
  return pathSegment;
}
