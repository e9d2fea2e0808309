import type { TimeSlicer } from '@/engine/scheduling';

import { BitMask, type Run } from './BitMask';
import type { LazyMask } from './LazyMask';
import type { RowRange } from './rowRange';

const RUNS_PER_BATCH = 256;

/** With 8, pixels that share only a corner are connected too. */
type Connectivity = 4 | 8;

/** Collects the connected components of `passable` that contain its seeds. */
export class Flood {
  /** The pixels that were reached so far. */
  readonly mask: BitMask;
  private readonly passable: LazyMask;
  private readonly connectivity: Connectivity;
  private readonly onRun?: (run: Run) => void;
  /** The runs of `mask` whose adjacent rows are still to be searched. */
  private readonly pendingRuns: Run[] = [];

  /** `onRun` receives each run of the components once. */
  constructor(passable: LazyMask, connectivity: Connectivity, onRun?: (run: Run) => void) {
    this.mask = new BitMask(passable.mask);
    this.passable = passable;
    this.connectivity = connectivity;
    this.onRun = onRun;
  }

  /** Row `y` of `passable` must be prepared. A seed that is not passable has no effect. */
  addSeed(x: number, y: number): void {
    this.mask.addOverlappingRuns(this.passable.mask, y, x, x + 1, this.pendingRuns);
  }

  /** Completes the components of all seeds, and prepares the rows of `passable` as it reaches them. */
  async expandSeeds(slicer: TimeSlicer): Promise<void> {
    while (this.pendingRuns.length > 0) {
      const preparedRows = await this.passable.prepareRows(this.mask.getRowsWithin(1), slicer);
      this.expandBatch(preparedRows);
      await slicer.yieldIfExpired();
    }
  }

  /** Stops early at a run that is adjacent to a row outside `preparedRows`. */
  private expandBatch(preparedRows: RowRange): void {
    const { mask, pendingRuns, onRun } = this;
    const { width, height } = mask;
    const passableMask = this.passable.mask;
    const reach = this.connectivity === 8 ? 1 : 0;
    const minY = preparedRows.top === 0 ? 0 : preparedRows.top + 1;
    const maxY = preparedRows.bottom === height ? height - 1 : preparedRows.bottom - 2;
    for (let runCount = 0; runCount < RUNS_PER_BATCH && pendingRuns.length > 0; runCount++) {
      const run = pendingRuns[pendingRuns.length - 1]!;
      const { y } = run;
      if (y < minY || y > maxY) return;
      pendingRuns.pop();
      onRun?.(run);
      const left = run.left > 0 ? run.left - reach : 0;
      const right = run.right < width ? run.right + reach : width;
      if (y > 0) mask.addOverlappingRuns(passableMask, y - 1, left, right, pendingRuns);
      if (y < height - 1) mask.addOverlappingRuns(passableMask, y + 1, left, right, pendingRuns);
    }
  }
}
