const STATUS_BY_CODE = {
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

type RefusalCode = keyof typeof STATUS_BY_CODE;

/** Thrown by a route to respond with `{code, message}`. The app can show `message` to its user. */
export class RefusalError extends Error {
  readonly code: RefusalCode;
  readonly status: (typeof STATUS_BY_CODE)[RefusalCode];

  constructor(code: RefusalCode, message: string) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_CODE[code];
  }
}
