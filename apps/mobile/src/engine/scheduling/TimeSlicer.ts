/** Two frames. A timer can take another frame to fire, so shorter slices would mostly wait. */
const SLICE_DURATION_MS = 32;

const pendingResumptions = new Set<() => void>();
let isYieldingEnabled = true;

/** Android runs no timer while the app is in the background, where a computation that yields would never finish. */
export function setYieldingEnabled(isEnabled: boolean): void {
  isYieldingEnabled = isEnabled;
  if (!isEnabled) pendingResumptions.forEach(resumeComputation => resumeComputation());
}

function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => {
    function resumeComputation(): void {
      pendingResumptions.delete(resumeComputation);
      resolve();
    }
    pendingResumptions.add(resumeComputation);
    setTimeout(resumeComputation, 0);
  });
}

/** Divides one long computation on the JavaScript thread into slices, between which touches and frames are handled. */
export class TimeSlicer {
  private sliceStartMs = Date.now();

  /** Await this every few milliseconds of work. It yields to the event loop only when the current slice is used up. */
  async yieldIfExpired(): Promise<void> {
    if (!this.isExpired) return;
    await yieldToEventLoop();
    this.sliceStartMs = Date.now();
  }

  /** Runs `steps` to its end. Unlike an `await`, a `yield` is cheap enough to follow every small unit of work. */
  async runSteps(steps: Generator<void, void>): Promise<void> {
    while (!steps.next().done) {
      if (this.isExpired) await this.yieldIfExpired();
    }
  }

  private get isExpired(): boolean {
    return isYieldingEnabled && Date.now() - this.sliceStartMs >= SLICE_DURATION_MS;
  }
}
