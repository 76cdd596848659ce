/** Runs asynchronous operations one at a time, in the order in which they were enqueued. */
export class SerialQueue {
  private lastOperation: Promise<void> = Promise.resolve();

  /** A rejection of `operation` reaches the caller and does not affect later operations. */
  enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => undefined);
    return result;
  }
}
