const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Runs `task` for each added id until it resolves, with exponential backoff. The queue starts paused. */
export class RetryQueue {
  private readonly task: (id: string) => Promise<void>;
  private readonly waitingIds = new Set<string>();
  private isPaused = true;
  private delayMs = INITIAL_DELAY_MS;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(task: (id: string) => Promise<void>) {
    this.task = task;
  }

  add(id: string): void {
    this.waitingIds.add(id);
    this.restartBackoff();
  }

  resume(): void {
    this.isPaused = false;
    this.restartBackoff();
  }

  pause(): void {
    this.isPaused = true;
    clearTimeout(this.timer);
  }

  private restartBackoff(): void {
    this.delayMs = INITIAL_DELAY_MS;
    void this.runWaitingTasks();
  }

  private async runWaitingTasks(): Promise<void> {
    if (this.isPaused) return;
    const ids = [...this.waitingIds];
    this.waitingIds.clear();
    await Promise.all(ids.map(id => this.task(id).catch(() => this.waitingIds.add(id))));
    this.scheduleRetry();
  }

  private scheduleRetry(): void {
    clearTimeout(this.timer);
    if (this.isPaused || this.waitingIds.size === 0) return;
    this.timer = setTimeout(() => void this.runWaitingTasks(), this.delayMs);
    this.delayMs = Math.min(2 * this.delayMs, MAX_DELAY_MS);
  }
}
