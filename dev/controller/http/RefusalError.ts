export const STATUS_BY_CODE = {
  INVALID_REQUEST: 400,
  INVALID_CREDENTIALS: 401,
  SESSION_EXPIRED: 401,
  SESSION_REVOKED: 401,
  UNKNOWN_TOKEN: 401,
  NOT_LICENSED: 403,
  NOT_PERMITTED: 403,
  NOT_FOUND: 404,
  LAST_ADMIN: 409,
  USER_EXISTS: 409,
  LOOPS_RUNNING: 409,
  CALIBRATION_IN_PROGRESS: 409,
  PUMP_RUNNING: 409,
  ALREADY_REPLACED: 409,
  OTHER_VESSEL: 409,
  ACCOUNT_LOCKED: 423,
} as const;

/** Thrown by a route to respond with `{code, message}`. The app can show `message` to its user. */
export class RefusalError extends Error {
  constructor(
    readonly code: keyof typeof STATUS_BY_CODE,
    message: string,
  ) {
    super(message);
  }
}

export function throwNotFound(subject: string): never {
  throw new RefusalError('NOT_FOUND', `This controller has no ${subject}.`);
}
