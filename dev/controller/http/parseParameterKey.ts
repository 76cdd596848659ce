import type { ParameterKey } from '../../../src/domain/parameter';
import { isParameterKey } from '../simulation/parameterModels';
import { RefusalError } from './RefusalError';

export function parseParameterKey(pathSegment: string): ParameterKey {
  if (!isParameterKey(pathSegment)) {
    throw new RefusalError('NOT_FOUND', `This controller has no parameter "${pathSegment}".`);
  }
  return pathSegment;
}
