/** Runs asynchronous tasks one at a time, in call order. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();
  private taskCount = 0;

  /** `onChange` is called after a task is added and after it ends. */
  constructor(private readonly onChange?: () => void) {}

  get isEmpty(): boolean {
    return this.taskCount === 0;
  }

  enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task).finally(() => {
      this.taskCount -= 1;
      this.onChange?.();
    });
    this.lastTask = Promise.allSettled([result]);
    this.taskCount += 1;
    this.onChange?.();
    return result;
  }

  async waitUntilEmpty(): Promise<void> {
    while (!this.isEmpty) await this.lastTask;
  }
}
