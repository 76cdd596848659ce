import { makeAutoObservable, observableRef } from 'mobx';

/** A value that is fetched from the controller on demand, not by polls. */
export class Resource<Value> {
  /** The last value that loaded. It outlasts a failed reload, so that a form keeps its input. */
  value: Value | null = null;
  /** The failure of the last load; null while loading and after success. */
  error: unknown = null;
  private latestLoadId = 0;

  constructor(private readonly fetchValue: () => Promise<Value>) {
    makeAutoObservable(this, { value: observableRef, error: observableRef });
  }

  /** Never rejects. When loads overlap, the one started last decides. */
  async loadValue(): Promise<void> {
    this.latestLoadId += 1;
    const loadId = this.latestLoadId;
    this.error = null;
    try {
      this.finishLoad(loadId, await this.fetchValue(), null);
    } catch (error) {
      this.finishLoad(loadId, this.value, error);
    }
  }

  private finishLoad(loadId: number, value: Value | null, error: unknown): void {
    if (loadId === this.latestLoadId) {
      this.value = value;
      this.error = error;
    }
  }
}
