/** Runs asynchronous tasks one at a time, and defers synchronous actions while a blocking task is queued. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();
  private blockingTaskCount = 0;
  private readonly deferredActions: (() => void)[] = [];

  /** `onChange` is called when the queue becomes blocked and after each task. */
  constructor(private readonly onChange: () => void) {}

  get isBlocked(): boolean {
    return this.blockingTaskCount > 0;
  }

  enqueue(task: () => Promise<void>): Promise<void> {
    const result = this.lastTask.then(task).finally(() => {
      this.runDeferredActions();
      this.onChange();
    });
    this.lastTask = Promise.allSettled([result]);
    return result;
  }

  enqueueBlocking(task: () => Promise<void>): Promise<void> {
    this.blockingTaskCount += 1;
    this.onChange();
    return this.enqueue(() =>
      task().finally(() => {
        this.blockingTaskCount -= 1;
      }),
    );
  }

  /** Runs `action` before returning, or in call order once no blocking task is left. */
  runWhenUnblocked(action: () => void): void {
    this.deferredActions.push(action);
    this.runDeferredActions();
  }

  async waitUntilEmpty(): Promise<void> {
    const { lastTask } = this;
    await lastTask;
    if (this.lastTask !== lastTask) await this.waitUntilEmpty();
  }

  private runDeferredActions(): void {
    while (!this.isBlocked && this.deferredActions.length > 0) {
      this.deferredActions.shift()?.();
    }
  }
}
