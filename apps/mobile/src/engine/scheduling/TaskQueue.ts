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

/** Resolves when all of `queues`, whose tasks can add to each other, are empty at the same time. */
export async function waitUntilAllEmpty(queues: TaskQueue[]): Promise<void> {
  while (queues.some(queue => !queue.isEmpty)) await Promise.all(queues.map(queue => queue.waitUntilEmpty()));
}
