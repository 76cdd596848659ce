import * as v from 'valibot';

import { ApiError, type Refusal } from '../domain/errors/ApiError';
import { nonEmptyStringSchema } from '../domain/schemas';
import { type ApiRequest, formatRoute } from './ApiClient';

export interface RawResponse {
  status: number;
  text: string;
}

const errorBodySchema = v.partial(v.object({ code: v.string(), message: nonEmptyStringSchema }));

/** Returns the validated body of `response`, or throws an `ApiError`. */
export function parseResponse<Result>(request: ApiRequest<Result>, response: RawResponse): Result {
  const summary = `${formatRoute(request)} returned HTTP ${response.status}`;

  if (response.status >= 300) {
    throw new ApiError('refused', summary, parseRefusal(response));
  }
  try {
    return parseBody(response.text, request.responseSchema);
  } catch (error) {
    // The parser's and the validator's messages quote the body, which can contain a token.
    const defect = v.isValiError(error)
      ? `is invalid at "${v.getDotPath(error.issues[0]) ?? ''}"`
      : 'is not JSON';
    throw new ApiError('invalidResponse', `${summary} with a body that ${defect}`);
  }
}

function parseRefusal({ status, text }: RawResponse): Refusal {
  try {
    const { code = null, message = null } = parseBody(text, errorBodySchema);
    return { status, code, message };
  } catch {
    return { status, code: null, message: null };
  }
}

function parseBody<Result>(text: string, schema: v.GenericSchema<unknown, Result>): Result {
  return v.parse(schema, text === '' ? undefined : JSON.parse(text), { abortEarly: true });
}
