import type { ParameterKey } from '../../../src/domain/parameter';
import { PARAMETER_MODELS } from '../simulation/parameterModels';
import { RefusalError } from './RefusalError';

export function parseParameterKey(pathSegment: string): ParameterKey {
  if (!isParameterKey(pathSegment)) {
    throw new RefusalError('NOT_FOUND', `This controller has no parameter "${pathSegment}".`);
  }
  return pathSegment;
}

function isParameterKey(text: string): text is ParameterKey {
  return Object.hasOwn(PARAMETER_MODELS, text);
}
