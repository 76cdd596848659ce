import { makeAutoObservable, observableRef } from 'mobx';

/** A value that is fetched from the controller on demand, not by polls. */
export class Resource<Value> {
  /** The last value that loaded. It outlasts a failed reload, so that a form keeps its input. */
  value: Value | null = null;
  /** The failure of the last load, or null. */
  error: unknown = null;
  private pendingLoad: Promise<Value> | null = null;

  constructor(private readonly fetchValue: () => Promise<Value>) {
    makeAutoObservable(this, { value: observableRef, error: observableRef });
  }

  get isLoading(): boolean {
    return this.pendingLoad !== null;
  }

  /** Like `refreshValue`, but removes the error first, so that the user sees a new attempt. */
  loadValue(): Promise<void> {
    this.error = null;
    return this.refreshValue();
  }

  /** Supersedes a load in flight. Never rejects. */
  async refreshValue(): Promise<void> {
    const load = this.fetchValue();
    this.pendingLoad = load;
    const [result] = await Promise.allSettled([load]);
    if (this.pendingLoad !== load) {
      return;
    }
    if (result.status === 'fulfilled') {
      this.setValue(result.value);
    } else {
      this.setError(result.reason);
    }
  }

  /** Resolves once `value` is the response to a request that was sent after this call. */
  async requireCurrentValue(): Promise<void> {
    this.setValue(await this.fetchValue());
  }

  /** Supersedes a load in flight, which may predate `value`. */
  setValue(value: Value): void {
    this.value = value;
    this.setError(null);
  }

  private setError(error: unknown): void {
    this.error = error;
    this.pendingLoad = null;
  }
}
