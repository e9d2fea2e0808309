/** Two frames. A timer can take another frame to fire, so shorter slices would mostly wait. */
const SLICE_DURATION_MS = 32;

/** Divides one long computation on the JavaScript thread into slices, between which touches and frames are handled. */
export class TimeSlicer {
  private sliceStartMs = Date.now();

  /** Await this every few milliseconds of work. It yields to the event loop only when the current slice is used up. */
  async yieldIfExpired(): Promise<void> {
    if (!this.isExpired) return;
    await new Promise(resolve => setTimeout(resolve, 0));
    this.sliceStartMs = Date.now();
  }

  /** Runs `steps` to its end. Unlike an `await`, a `yield` is cheap enough to follow every small unit of work. */
  async runSteps<Result>(steps: Generator<void, Result>): Promise<Result> {
    for (let step = steps.next(); ; step = steps.next()) {
      if (step.done) return step.value;
      if (this.isExpired) await this.yieldIfExpired();
    }
  }

  private get isExpired(): boolean {
    return Date.now() - this.sliceStartMs >= SLICE_DURATION_MS;
  }
}
