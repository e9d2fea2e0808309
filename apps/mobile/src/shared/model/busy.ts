import { create } from 'zustand';

type BusyTask = { label: string };

export const useBusyStore = create<{ tasks: BusyTask[] }>(() => ({ tasks: [] }));

function waitForPaint(): Promise<void> {
  return new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

/** Blocks input and shows `label` until `run` settles. The overlay is painted before `run` starts. */
export async function runWithBusyOverlay<Result>(label: string, run: () => Result | Promise<Result>): Promise<Result> {
  const task = { label };
  useBusyStore.setState(({ tasks }) => ({ tasks: [...tasks, task] }));
  try {
    await waitForPaint();
    return await run();
  } finally {
    useBusyStore.setState(({ tasks }) => ({ tasks: tasks.filter(other => other !== task) }));
  }
}
