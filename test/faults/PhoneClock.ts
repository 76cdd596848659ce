/** Lets the phone's clock jump while the controller's does not, although both read `Date.now()`. */
export class PhoneClock {
  private offsetMs = 0;

  get controllerTimeMs() {
    return Date.now() - this.offsetMs;
  }

  shiftTime(shiftMs: number) {
    this.offsetMs += shiftMs;
    jest.setSystemTime(Date.now() + shiftMs);
  }

  /** Covers only the synchronous part of `callback`, which is where the stand-in reads the time. */
  runAtControllerTime<Result>(callback: () => Result) {
    const { offsetMs } = this;
    this.shiftTime(-offsetMs);
    const result = callback();
    this.shiftTime(offsetMs);
    return result;
  }
}
