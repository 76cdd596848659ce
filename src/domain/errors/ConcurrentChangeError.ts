/** A write was not sent, because the state that its confirmation displayed has changed. */
export class ConcurrentChangeError extends Error {
  override readonly name = 'ConcurrentChangeError';

  constructor(setting: string) {
    super(`The controller's state of "${setting}" has changed since it was displayed`);
  }
}
