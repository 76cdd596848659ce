import type { PumpKey } from '../../../src/domain/parameter';
import { isPumpKey } from '../simulation/parameterModels';
import { RefusalError } from './RefusalError';

export function parsePumpKey(pathSegment: string): PumpKey {
  if (!isPumpKey(pathSegment)) {
    throw new RefusalError('NOT_FOUND', `This controller has no substrate pump "${pathSegment}".`);
  }
  return pathSegment;
}
