import type { Run } from '@/engine/fill';

type RowRun = Omit<Run, 'y'>;
/** A node of a union-find forest. Only the `strength` of a root is up to date. */
type Component = { parent: Component | null; strength: number };
type LabeledRun = RowRun & { component: Component };

function findRoot(component: Component): Component {
  let root = component;
  while (root.parent !== null) {
    root.parent = root.parent.parent ?? root.parent;
    root = root.parent;
  }
  return root;
}

/** Groups runs of pixels into 8-connected components and adds up the strength of each. */
export class ComponentLabeler {
  private readonly rows: LabeledRun[][] = [];
  private currentRuns: LabeledRun[] = [];
  private runsAbove: LabeledRun[] = [];
  /** The first of `runsAbove` that can touch the next run. */
  private candidateIndex = 0;

  /** Call it for every row from the top, also for one without runs. */
  startRow(): void {
    this.runsAbove = this.currentRuns;
    this.currentRuns = [];
    this.rows.push(this.currentRuns);
    this.candidateIndex = 0;
  }

  /** Adds the next run from the left to the current row. */
  addRun(left: number, right: number, strength: number): void {
    const { runsAbove } = this;
    let component: Component | null = null;
    for (let index = this.candidateIndex; index < runsAbove.length; index++) {
      const above = runsAbove[index]!;
      if (above.left > right) break;
      this.candidateIndex = index;
      if (above.right < left) continue;
      const root = findRoot(above.component);
      if (component === null) {
        component = root;
      } else if (root !== component) {
        root.parent = component;
        component.strength += root.strength;
      }
    }
    component ??= { parent: null, strength: 0 };
    component.strength += strength;
    this.currentRuns.push({ left, right, component });
  }

  /** Returns the runs of row `y` whose component has less than `minStrength`. */
  findWeakRuns(y: number, minStrength: number): RowRun[] {
    return this.rows[y]!.filter(run => findRoot(run.component).strength < minStrength);
  }
}
