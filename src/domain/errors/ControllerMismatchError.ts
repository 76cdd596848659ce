import type { Controller, ControllerInfo } from '../connection/controller';

/** A known controller's address is served by a controller with another `id`. */
export class ControllerMismatchError extends Error {
  override readonly name = 'ControllerMismatchError';

  constructor(
    readonly expected: Controller,
    readonly actual: ControllerInfo,
  ) {
    super(`Expected controller id ${expected.id} at host ${expected.host}, got ${actual.id}`);
  }
}
